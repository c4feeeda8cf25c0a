import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** A question and the link that answers it, at the foot of a form. */
export function FormFooter({ prompt, label, onPress }) {
  return (
    <View style={styles.footer}>
      {prompt ? (
        <AppText variant="bodySmall" color="textSecondary">
          {prompt}
        </AppText>
      ) : null}
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});

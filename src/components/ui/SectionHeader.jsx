import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

/** A heading followed by a text button for `action` ({label, onPress}), or by `children`. */
export function SectionHeader({ title, action, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.barInset,
  },
  title: { flex: 1 },
});

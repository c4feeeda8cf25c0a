import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

/** @param {{title: string, action?: {label: string, onPress: () => void}}} props */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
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
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  action: { marginRight: -spacing.sm },
});

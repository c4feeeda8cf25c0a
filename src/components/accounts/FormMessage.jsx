import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Check, CircleAlert } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TONES = {
  error: { icon: CircleAlert, color: 'error' },
  info: { icon: CircleAlert, color: 'textPrimary' },
  success: { icon: Check, color: 'success' },
};

/** A message about the whole form, which screen readers announce. Renders nothing without `message`. */
export function FormMessage({ message, tone = 'error' }) {
  const { colors } = useTheme();
  const { icon, color } = TONES[tone];

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Icon icon={icon} size={sizes.smallIcon} color={color} />
      <AppText role="alert" variant="chip" color={color} style={styles.text}>
        {message}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    padding: spacing.md,
  },
  text: { flex: 1 },
});

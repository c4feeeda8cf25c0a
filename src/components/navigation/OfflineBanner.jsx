import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingChangeCount } from '../../hooks/usePendingChangeCount';
import { commonStrings } from '../../strings/common';
import { CloudOff } from '../../theme/icons';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function OfflineBanner() {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const pendingChangeCount = usePendingChangeCount();
  if (isOnline) {
    return null;
  }

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.textPrimary }]}
    >
      <Icon icon={CloudOff} size={sizes.smallIcon} color="background" />
      <AppText
        variant="bodySmall"
        maxFontSizeMultiplier={maxFontScales.bar}
        color="background"
        style={styles.message}
      >
        {commonStrings.offlineBanner(pendingChangeCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export function RadioRow({ label, description, isSelected, onPress, style }) {
  const { colors } = useTheme();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={onPress}
      style={[styles.row, description && styles.describedRow, style]}
    >
      <View
        style={[
          styles.indicator,
          isSelected && styles.selectedIndicator,
          { borderColor: isSelected ? colors.accent : colors.textSecondary },
        ]}
      />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  describedRow: { paddingVertical: spacing.sm },
  indicator: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 1.5,
  },
  selectedIndicator: { borderWidth: 7 },
  text: { flex: 1 },
});

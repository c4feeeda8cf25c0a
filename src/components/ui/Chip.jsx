import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { radii, sizes, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PressableScale } from './PressableScale';

/** One option of a single-choice group. Paper's chip is under 44 dp high, so the wrapper takes the touch. */
export function Chip({
  label,
  isSelected = false,
  onPress,
  ...pressableProps
}) {
  const { colors } = useTheme();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <View aria-hidden style={styles.content}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          style={[
            styles.chip,
            {
              backgroundColor: isSelected ? colors.accent : colors.surface,
              borderColor: isSelected ? colors.accent : colors.border,
            },
          ]}
          textStyle={[
            typography.chip,
            { color: isSelected ? colors.onAccent : colors.textPrimary },
          ]}
        >
          {label}
        </PaperChip>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  content: { pointerEvents: 'none' },
  chip: { borderRadius: radii.round },
});

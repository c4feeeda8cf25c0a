import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { WIDE_PRESSED_SCALE, standardTiming } from '../../theme/motion';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({ label, description, value, onValueChange, style }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, standardTiming) },
    ],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.accent : colors.outline },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.onAccent },
            thumbStyle,
          ]}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="bodySmall">{label}</AppText>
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
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
  text: { flexShrink: 1 },
});

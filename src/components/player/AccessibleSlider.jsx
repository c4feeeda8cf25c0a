import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/tokens';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Without a step, Android divides the range into only 128 positions.
const SLIDER_STEP = 0.001;

/**
 * A slider over the range 0 to 1. The native slider reports a screen reader's adjustment without
 * onSlidingComplete and announces only a percentage, so this wrapper is the accessible element.
 * Other props go to the native slider.
 *
 * @param {object} props
 * @param {string} props.valueText Announced instead of `value`.
 * @param {(direction: 1|-1) => void} props.onAdjust Called for a screen reader's increment or decrement.
 * @param {import('react').ReactNode} [props.children] Drawn behind the native slider.
 */
export function AccessibleSlider({
  label,
  value,
  valueText,
  onAdjust,
  onLayout,
  style,
  sliderStyle,
  children,
  ...sliderProps
}) {
  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait, so VoiceOver could not change the value.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={onLayout}
      style={[styles.touchTarget, style]}
    >
      {children}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Slider
          tapToSeek
          step={SLIDER_STEP}
          value={value}
          style={[styles.touchTarget, sliderStyle]}
          {...sliderProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: sizes.touchTarget },
});

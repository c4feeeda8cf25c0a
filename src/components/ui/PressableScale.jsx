import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from './usePressScale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A Pressable that shrinks while pressed. The animation owns `opacity` and `transform` of `style`. */
export function PressableScale({
  pressedScale,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}) {
  const { pressStyle, animatePressIn, animatePressOut } =
    usePressScale(pressedScale);

  return (
    <AnimatedPressable
      role="button"
      style={[style, pressStyle]}
      onPressIn={event => {
        animatePressIn();
        onPressIn?.(event);
      }}
      onPressOut={event => {
        animatePressOut();
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}

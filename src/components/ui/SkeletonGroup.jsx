import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { commonStrings } from '../../strings/common';

const PULSE_TIMING = { duration: 900 };
// Finite, so that a skeleton left on a hidden screen stops animating. Even, so that it ends opaque.
const PULSE_REPETITION_COUNT = 30;

export function SkeletonGroup({ style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, PULSE_TIMING), PULSE_REPETITION_COUNT, true),
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

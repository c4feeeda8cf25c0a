import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { PRESSED_SCALE, pressTiming } from '../../theme/motion';

const PRESSED_OPACITY = 0.8;

/** The opacity change keeps a press visible on wide controls, which barely scale. */
export function usePressScale(pressedScale = PRESSED_SCALE) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return {
    pressStyle,
    animatePressIn: () => pressProgress.set(withTiming(1, pressTiming)),
    animatePressOut: () => pressProgress.set(withTiming(0, pressTiming)),
  };
}

import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playerSpring, standardTiming } from '../../theme/motion';
import { radii } from '../../theme/tokens';

const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 140;
// A release counts the distance that its velocity would cover in this time.
const VELOCITY_PROJECTION_SEC = 0.15;

/**
 * Moves its children with a downward drag, and calls `onDismiss` once they have left the screen.
 * @param {{dragAreaHeight?: number}} props With `dragAreaHeight`, a drag starts only that close to the top.
 */
export function DragToDismiss({ dragAreaHeight, onDismiss, children }) {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    borderRadius: Math.min(radii.bar, Math.max(0, offsetY.get())),
    transform: [{ translateY: Math.max(0, offsetY.get()) }],
  }));

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('dismiss-gesture')
        .hitSlop({ top: 0, height: dragAreaHeight ?? windowHeight })
        .activeOffsetY(ACTIVATION_DISTANCE)
        .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(event => offsetY.set(event.translationY))
        .onEnd((event, isCompleted) => {
          const projectedY =
            event.translationY + event.velocityY * VELOCITY_PROJECTION_SEC;
          if (isCompleted && projectedY > DISMISS_DISTANCE) {
            offsetY.set(
              withTiming(windowHeight, standardTiming, isFinished => {
                if (isFinished) {
                  scheduleOnRN(onDismiss);
                }
              }),
            );
          } else {
            offsetY.set(withSpring(0, playerSpring));
          }
        }),
    [dragAreaHeight, offsetY, onDismiss, windowHeight],
  );

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[styles.container, dragStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});

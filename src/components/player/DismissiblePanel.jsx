import { useCallback, useEffect, useMemo } from 'react';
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
 * A full-screen panel that springs up from the bottom edge and follows a downward drag.
 *
 * @param {object} props
 * @param {number} [props.dragAreaHeight] A drag starts only this close to the top.
 * @param {() => void} props.onDismiss Called once the panel has left the screen.
 * @param {(dismissPanel: () => void) => import('react').ReactNode} props.children
 */
export function DismissiblePanel({ dragAreaHeight, onDismiss, children }) {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);
  const dragStyle = useAnimatedStyle(() => ({
    borderRadius: Math.min(radii.bar, Math.max(0, offsetY.get())),
    transform: [{ translateY: Math.max(0, offsetY.get()) }],
  }));

  useEffect(() => {
    offsetY.set(withSpring(0, playerSpring));
  }, [offsetY]);

  const dismissPanel = useCallback(() => {
    offsetY.set(
      withTiming(windowHeight, standardTiming, isFinished => {
        if (isFinished) {
          scheduleOnRN(onDismiss);
        }
      }),
    );
  }, [offsetY, onDismiss, windowHeight]);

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
            scheduleOnRN(dismissPanel);
          } else {
            offsetY.set(withSpring(0, playerSpring));
          }
        }),
    [dismissPanel, dragAreaHeight, offsetY, windowHeight],
  );

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        onAccessibilityEscape={dismissPanel}
        style={[styles.container, dragStyle]}
      >
        {children(dismissPanel)}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});

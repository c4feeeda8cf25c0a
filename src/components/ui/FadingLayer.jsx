import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { standardTiming } from '../../theme/motion';

/** Fills its parent with decorative `children`, which fade out while `isHidden`. */
export function FadingLayer({ isHidden, children }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1, standardTiming),
  }));
  return (
    <Animated.View style={[styles.layer, fadeStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});

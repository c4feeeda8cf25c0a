import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { artworkColors, authGradients } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { buildPetalRingPath } from '../ui/petalPath';

const PETAL_RING_PATHS = [
  { petalCount: 16, innerRadius: 42, outerRadius: 112, curveWidth: 26 },
  { petalCount: 22, innerRadius: 102, outerRadius: 178, curveWidth: 30 },
  { petalCount: 28, innerRadius: 168, outerRadius: 250, curveWidth: 32 },
].map(buildPetalRingPath);

/** The gradient and rising mandala behind the account forms. */
export const AuthBackdrop = memo(function AuthBackdropView() {
  const { isDark } = useTheme();
  const gradientId = useId();
  const [topColor, bottomColor] = authGradients[isDark ? 'dark' : 'light'];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.mandala}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-195 -260 390 260"
          opacity={isDark ? 0.55 : 1}
        >
          {PETAL_RING_PATHS.map(path => (
            <Path
              key={path}
              d={path}
              fill={artworkColors.motif}
              fillOpacity={0.2}
              stroke={artworkColors.motif}
              strokeOpacity={0.7}
              strokeWidth={1.4}
            />
          ))}
          <Circle r={40} fill={artworkColors.motif} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  mandala: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    aspectRatio: 390 / 260,
  },
});

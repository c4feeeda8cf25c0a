import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useVisibleProgress } from '../../hooks/useVisibleProgress';
import { useTheme } from '../../theme/useTheme';
import { getProgressFraction } from './progressFraction';

const STROKE_WIDTH = 2;

/** Draws the played fraction clockwise from the top, along the edge of its parent. */
export function ProgressRing({ size }) {
  const { colors } = useTheme();
  const { positionSec, durationSec } = useVisibleProgress();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const playedLength =
    circumference * getProgressFraction(positionSec, durationSec);
  const circle = { cx: size / 2, cy: size / 2, r: radius };

  return (
    <Svg
      width={size}
      height={size}
      fill="none"
      strokeWidth={STROKE_WIDTH}
      style={styles.ring}
    >
      <Circle {...circle} stroke={colors.border} />
      <Circle
        {...circle}
        stroke={colors.accent}
        strokeDasharray={[playedLength, circumference]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

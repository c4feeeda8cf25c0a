import { useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { buildWavePath, getWavePoint } from './waveGeometry';

/** Room on each side of the wave for the thumb and its halo. */
export const WAVE_INSET = 14;
const AMPLITUDE = 7;

/** Draws the seek bar's track, buffered range, played range and thumb. Fractions run from 0 to 1. */
export function SeekWave({
  width,
  playedFraction,
  bufferedFraction,
  isScrubbing,
}) {
  const { colors } = useTheme();
  const bounds = useMemo(
    () => ({
      left: WAVE_INSET,
      width: width - 2 * WAVE_INSET,
      centerY: sizes.touchTarget / 2,
      amplitude: AMPLITUDE,
    }),
    [width],
  );
  const trackPath = useMemo(() => buildWavePath(bounds, 1), [bounds]);
  const thumb = getWavePoint(bounds, playedFraction);

  return (
    <Svg
      width={width}
      height={sizes.touchTarget}
      fill="none"
      strokeLinecap="round"
    >
      <Path
        d={trackPath}
        stroke={colors.textPrimary}
        strokeOpacity={0.2}
        strokeWidth={2}
      />
      <Path
        testID="buffered-range"
        d={buildWavePath(bounds, bufferedFraction)}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path
        d={buildWavePath(bounds, playedFraction)}
        stroke={colors.accent}
        strokeWidth={3}
      />
      <Circle
        cx={thumb.x}
        cy={thumb.y}
        r={isScrubbing ? WAVE_INSET : 12}
        fill={colors.accent}
        fillOpacity={0.18}
      />
      <Circle
        cx={thumb.x}
        cy={thumb.y}
        r={isScrubbing ? 8 : 6}
        fill={colors.accent}
      />
    </Svg>
  );
}

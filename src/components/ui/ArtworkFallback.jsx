import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { artworkColors, artworkGradients } from '../../theme/colors';
import { ROSETTE_PATH } from './petalPath';

function selectGradient(id) {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return artworkGradients[checksum % artworkGradients.length];
}

/** Fills its parent with the gradient that belongs to `id`. */
export const ArtworkFallback = memo(function ArtworkFallback({
  id,
  hasRosette = true,
}) {
  const gradientId = useId();
  const [startColor, endColor] = selectGradient(id);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-100 -100 200 200"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-100}
        y={-100}
        width={200}
        height={200}
        fill={`url(#${gradientId})`}
      />
      {hasRosette && (
        <Path d={ROSETTE_PATH} fill={artworkColors.motif} fillOpacity={0.85} />
      )}
    </Svg>
  );
});

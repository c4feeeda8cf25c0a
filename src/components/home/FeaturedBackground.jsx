import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { artworkColors } from '../../theme/colors';
import { buildPetalRingPath } from '../ui/petalPath';

const MOTIF_SIZE = 300;
const MOTIF_PATH = [
  { petalCount: 20, innerRadius: 52, outerRadius: 104, curveWidth: 19 },
  { petalCount: 32, innerRadius: 104, outerRadius: 148, curveWidth: 15 },
]
  .map(buildPetalRingPath)
  .join('');

/** A gradient with rings of petals whose centre is `motifInset` dp from the right edge. */
export function FeaturedBackground({ motifInset }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.6">
            <Stop offset="0" stopColor={artworkColors.featuredStart} />
            <Stop offset="1" stopColor={artworkColors.featuredEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={{ marginRight: motifInset - MOTIF_SIZE / 2 }}>
        <Svg width={MOTIF_SIZE} height={MOTIF_SIZE} viewBox="-150 -150 300 300">
          <Path
            d={MOTIF_PATH}
            fill={artworkColors.motif}
            fillOpacity={0.08}
            stroke={artworkColors.motif}
            strokeOpacity={0.22}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

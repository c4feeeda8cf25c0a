import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { ArtworkFallback } from './ArtworkFallback';
import { ArtworkImage } from './ArtworkImage';

const BLUR_RADIUS = 50;

/** Blurred artwork, positioned behind the top of its parent, that fades into the background over `height`. */
export function ArtworkBackdrop({ id, url, height = '100%' }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <ArtworkFallback id={id} hasRosette={false} />
      <ArtworkImage url={url} size="list" blurRadius={BLUR_RADIUS} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.58} />
            <Stop
              offset="0.45"
              stopColor={colors.background}
              stopOpacity={0.84}
            />
            <Stop offset="0.95" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

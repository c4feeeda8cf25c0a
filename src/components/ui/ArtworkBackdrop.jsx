import { StyleSheet, View } from 'react-native';

import { backdropFadeStops } from '../../theme/colors';
import { ArtworkFallback } from './ArtworkFallback';
import { ArtworkImage } from './ArtworkImage';
import { BackgroundFade } from './BackgroundFade';

const BLUR_RADIUS = 50;

/** Blurred artwork, positioned behind the top of its parent, that fades into the background over `height`. */
export function ArtworkBackdrop({ id, url, height = '100%' }) {
  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      {url ? (
        <View style={styles.image}>
          <ArtworkImage url={url} size="list" blurRadius={BLUR_RADIUS} />
        </View>
      ) : (
        <ArtworkFallback id={id} hasRosette={false} />
      )}
      <BackgroundFade stops={backdropFadeStops} />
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
  // The image overflows the backdrop so that its blurred edges are cropped.
  image: { position: 'absolute', inset: -BLUR_RADIUS },
});

import { StyleSheet, View } from 'react-native';

import { opacities, radii, sizes } from '../../theme/tokens';
import { ArtworkFallback } from './ArtworkFallback';
import { ArtworkImage } from './ArtworkImage';

/**
 * Square artwork over a fallback that shows while the image is missing, loading or failed.
 *
 * @param {object} props
 * @param {string} props.id Selects the fallback's gradient.
 * @param {string|null} props.url Server-relative artwork URL.
 * @param {'list'|'card'|'player'} [props.size] `list` is 48 dp wide; the others fill the width unless `style` sets one.
 * @param {boolean} [props.isUnavailable] Greys the artwork out.
 */
export function Artwork({
  id,
  url,
  size = 'list',
  isUnavailable = false,
  style,
}) {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        styles[size],
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      <ArtworkFallback id={id} />
      <ArtworkImage url={url} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden' },
  list: { width: sizes.rowArtwork, borderRadius: radii.artwork },
  card: { width: '100%', borderRadius: radii.card },
  player: { width: '100%', borderRadius: radii.largeCard },
  unavailable: { opacity: opacities.disabled, filter: 'grayscale(1)' },
});

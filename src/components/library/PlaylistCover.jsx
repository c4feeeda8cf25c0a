import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/tokens';
import { ArtworkFallback } from '../ui/ArtworkFallback';
import { ArtworkImage } from '../ui/ArtworkImage';

const THUMBNAIL_SIZE = 56;
// Indexes into the artwork URLs, by their count. No two equal tiles share an edge.
const TILE_INDEXES = { 2: [0, 1, 1, 0], 3: [0, 1, 2, 0], 4: [0, 1, 2, 3] };

/** A square of the first songs' artwork that fills its parent's width, unless it is a row's thumbnail. */
export function PlaylistCover({ playlist, isThumbnail = false }) {
  const { id, artworkUrls } = playlist;
  const tileIndexes = TILE_INDEXES[artworkUrls.length];

  return (
    <View aria-hidden style={[styles.cover, isThumbnail && styles.thumbnail]}>
      <ArtworkFallback id={id} />
      {tileIndexes ? (
        tileIndexes.map((urlIndex, tileIndex) => (
          <View key={tileIndex} style={styles.tile}>
            <ArtworkImage url={artworkUrls[urlIndex]} size="list" />
          </View>
        ))
      ) : (
        <ArtworkImage
          url={artworkUrls[0]}
          size={isThumbnail ? 'list' : 'card'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: radii.artwork },
  tile: { width: '50%', height: '50%' },
});

import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { catalogueStrings } from '../../strings/catalogue';
import { commonStrings } from '../../strings/common';
import { spacing } from '../../theme/tokens';
import { getCollectionArtworkUrl } from '../../utils/collections';
import { joinDetails } from '../../utils/joinDetails';
import { getLanguageName } from '../../utils/languages';
import { getDistinctNativeTitle } from '../../utils/songs';
import { PlayAllButton } from '../songs/PlayAllButton';
import { Button } from '../ui/Button';
import { CollectionReactions } from './CollectionReactions';
import { DetailHeader } from './DetailHeader';

const strings = catalogueStrings.collection;

export function CollectionHeader({ kind, collection, songs, selectedSongs }) {
  const { overlays } = useServices();

  return (
    <View>
      <DetailHeader
        id={collection.id}
        artworkUrl={getCollectionArtworkUrl(collection)}
        kindLabel={catalogueStrings.kinds[kind]}
        title={collection.title}
        nativeTitle={getDistinctNativeTitle(collection)}
        details={joinDetails(
          collection.year,
          getLanguageName(collection.language),
          commonStrings.songCount(songs.length),
        )}
      />
      <View style={[styles.buttonRow, styles.spaceBetween]}>
        <PlayAllButton songs={songs} sourceTitle={collection.title} />
        <CollectionReactions kind={kind} collection={collection} />
      </View>
      <View style={styles.buttonRow}>
        <PlayAllButton
          songs={selectedSongs}
          sourceTitle={collection.title}
          variant="outlined"
          size="compact"
          icon={null}
          label={strings.playSelected(selectedSongs.length)}
          style={styles.selectionButton}
        />
        <Button
          variant="outlined"
          size="compact"
          label={strings.addSelectedToPlaylist}
          disabled={selectedSongs.length === 0}
          onPress={() =>
            overlays.open('addToPlaylist', { songs: selectedSongs })
          }
          style={styles.selectionButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 10,
  },
  spaceBetween: { justifyContent: 'space-between' },
  selectionButton: { flexGrow: 1 },
});

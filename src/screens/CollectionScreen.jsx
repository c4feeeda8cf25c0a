import { CatalogueEmptyState } from '../components/browse/CatalogueEmptyState';
import { CollectionHeader } from '../components/collection/CollectionHeader';
import { DetailHeaderSkeleton } from '../components/collection/DetailHeader';
import { TrackRow } from '../components/collection/TrackRow';
import { PlayAllButton } from '../components/songs/PlayAllButton';
import { SongListLayout } from '../components/songs/SongListLayout';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { useCollectionQuery } from '../hooks/useCatalogueQueries';
import { useSongSelection } from '../hooks/useSongSelection';
import { catalogueStrings } from '../strings/catalogue';
import { sizes } from '../theme/tokens';
import {
  getCollectionArtworkUrl,
  isFirstTrackOfDisc,
} from '../utils/collections';

const strings = catalogueStrings.collection;

export function CollectionScreen({ route }) {
  const { kind, id } = route.params;
  const query = useCollectionQuery(kind, id);
  const { collection, songs } = query.data ?? {};
  const { selectedSongs, toggleSelection } = useSongSelection(songs ?? []);

  const renderRow = ({ song, onPress }, index) => (
    <TrackRow
      song={song}
      startsDisc={kind === 'album' && isFirstTrackOfDisc(songs, index)}
      isChecked={selectedSongs.includes(song)}
      onToggle={toggleSelection}
      onPress={onPress}
    />
  );

  const header = collection ? (
    <CollectionHeader
      kind={kind}
      collection={collection}
      songs={songs}
      selectedSongs={selectedSongs}
    />
  ) : (
    query.isLoading && <DetailHeaderSkeleton />
  );

  return (
    <SongListLayout
      title={collection?.title}
      backdrop={
        collection && (
          <ArtworkBackdrop
            id={id}
            url={getCollectionArtworkUrl(collection)}
            height={sizes.detailBackdrop}
          />
        )
      }
      scrolledAction={
        selectedSongs.length > 0 && (
          <PlayAllButton
            songs={selectedSongs}
            sourceTitle={collection.title}
            icon={null}
            label={strings.playSelected(selectedSongs.length)}
          />
        )
      }
      query={{ ...query, data: songs }}
      header={header || null}
      renderRow={renderRow}
      errorTitle={strings.errorTitles[kind]}
      empty={
        <CatalogueEmptyState
          title={strings.emptyTitle}
          onRefresh={query.refetch}
        />
      }
    />
  );
}

import { useMemo } from 'react';

import { CatalogueEmptyState } from '../components/browse/CatalogueEmptyState';
import { DetailHeader } from '../components/collection/DetailHeader';
import { PlayAllButton } from '../components/songs/PlayAllButton';
import { SongListLayout } from '../components/songs/SongListLayout';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { useSongsQuery } from '../hooks/useCatalogueQueries';
import { usePlayPagedSongs } from '../hooks/usePlayPagedSongs';
import { catalogueStrings } from '../strings/catalogue';
import { MicVocal } from '../theme/icons';
import { sizes } from '../theme/tokens';

const strings = catalogueStrings.singer;

export function SingerScreen({ route }) {
  const { name } = route.params;
  const filter = useMemo(() => ({ singer: name }), [name]);
  const query = useSongsQuery(filter);
  const playSongs = usePlayPagedSongs(filter, query, name);

  return (
    <SongListLayout
      title={name}
      backdrop={
        <ArtworkBackdrop id={name} url={null} height={sizes.detailBackdrop} />
      }
      query={query}
      onPlaySong={playSongs}
      errorTitle={strings.errorTitle}
      header={
        <DetailHeader
          id={name}
          artworkUrl={null}
          kindLabel={strings.kind}
          title={name}
        >
          <PlayAllButton songs={query.data} onPress={() => playSongs()} />
        </DetailHeader>
      }
      empty={<CatalogueEmptyState icon={MicVocal} onRefresh={query.refetch} />}
    />
  );
}

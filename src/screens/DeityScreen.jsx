import { useMemo } from 'react';

import { LanguageEmptyState } from '../components/browse/LanguageEmptyState';
import { LanguageFilter } from '../components/browse/LanguageFilter';
import {
  DetailHeader,
  DetailHeaderSkeleton,
} from '../components/collection/DetailHeader';
import { PlayAllButton } from '../components/songs/PlayAllButton';
import { SongListLayout } from '../components/songs/SongListLayout';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { useDeityQuery, useSongsQuery } from '../hooks/useCatalogueQueries';
import { usePlayPagedSongs } from '../hooks/usePlayPagedSongs';
import { usePreference } from '../hooks/usePreference';
import { catalogueStrings } from '../strings/catalogue';
import { sizes } from '../theme/tokens';

export function DeityScreen({ route }) {
  const { id } = route.params;
  const deityQuery = useDeityQuery(id);
  const language = usePreference('language');
  const filter = useMemo(() => ({ deityId: id, language }), [id, language]);
  const songsQuery = useSongsQuery(filter);
  const deity = deityQuery.data;
  const playSongs = usePlayPagedSongs(filter, songsQuery, deity?.name ?? null);

  function refetchQueries() {
    deityQuery.refetch();
    songsQuery.refetch();
  }

  return (
    <SongListLayout
      title={deity?.name}
      backdrop={
        deity && (
          <ArtworkBackdrop
            id={id}
            url={deity.artworkUrl}
            height={sizes.detailBackdrop}
          />
        )
      }
      query={{ ...songsQuery, refetch: refetchQueries }}
      onPlaySong={playSongs}
      errorTitle={catalogueStrings.deity.errorTitle}
      empty={<LanguageEmptyState onRefresh={refetchQueries} />}
      header={
        <>
          {deityQuery.isLoading && <DetailHeaderSkeleton />}
          {deity && (
            <DetailHeader
              id={id}
              artworkUrl={deity.artworkUrl}
              title={deity.name}
              nativeTitle={deity.nativeName}
            >
              <PlayAllButton
                songs={songsQuery.data}
                onPress={() => playSongs()}
              />
            </DetailHeader>
          )}
          <LanguageFilter />
        </>
      }
    />
  );
}

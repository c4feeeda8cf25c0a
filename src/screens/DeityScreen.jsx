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
import { usePreference } from '../hooks/usePreference';
import { catalogueStrings } from '../strings/catalogue';
import { sizes } from '../theme/tokens';

export function DeityScreen({ route }) {
  const { id } = route.params;
  const deityQuery = useDeityQuery(id);
  const songsQuery = useSongsQuery({
    deityId: id,
    language: usePreference('language'),
  });
  const deity = deityQuery.data;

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
                sourceTitle={deity.name}
                label={catalogueStrings.play}
              />
            </DetailHeader>
          )}
          <LanguageFilter />
        </>
      }
    />
  );
}

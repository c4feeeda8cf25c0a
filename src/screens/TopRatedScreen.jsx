import { LanguageEmptyState } from '../components/browse/LanguageEmptyState';
import { LanguageFilter } from '../components/browse/LanguageFilter';
import { PlayAllButton } from '../components/songs/PlayAllButton';
import { RatedSongRow } from '../components/songs/RatedSongRow';
import { SongListLayout } from '../components/songs/SongListLayout';
import { PageTitle } from '../components/ui/PageTitle';
import {
  TOP_RATED_COUNT,
  useTopRatedSongsQuery,
} from '../hooks/useCatalogueQueries';
import { usePreference } from '../hooks/usePreference';
import { catalogueStrings } from '../strings/catalogue';
import { Star } from '../theme/icons';

const strings = catalogueStrings.topRated;

const renderRow = rowProps => <RatedSongRow {...rowProps} />;

export function TopRatedScreen() {
  const query = useTopRatedSongsQuery(
    usePreference('language'),
    TOP_RATED_COUNT,
  );

  return (
    <SongListLayout
      title={strings.title}
      query={query}
      renderRow={renderRow}
      errorTitle={strings.errorTitle}
      header={
        <>
          <PageTitle
            title={strings.title}
            trailing={
              <PlayAllButton songs={query.data} sourceTitle={strings.title} />
            }
          />
          <LanguageFilter />
        </>
      }
      empty={
        <LanguageEmptyState
          icon={Star}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          onRefresh={query.refetch}
        />
      }
    />
  );
}

import { PlayAllButton } from '../components/songs/PlayAllButton';
import { SongListLayout } from '../components/songs/SongListLayout';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { useFavourites } from '../hooks/useFavourites';
import { useFindSongAction } from '../hooks/useFindSongAction';
import { libraryStrings } from '../strings/library';
import { Heart } from '../theme/icons';
import { formatSongListSummary } from '../utils/songs';

const strings = libraryStrings.favourites;

export function FavouritesScreen() {
  const query = useFavourites();
  const findSongAction = useFindSongAction();
  const songs = query.data;
  const hasSongs = songs?.length > 0;

  return (
    <SongListLayout
      title={strings.title}
      query={query}
      errorTitle={strings.errorTitle}
      header={
        <PageTitle
          title={strings.title}
          subtitle={hasSongs && formatSongListSummary(songs)}
          trailing={
            hasSongs && (
              <PlayAllButton songs={songs} sourceTitle={strings.title} />
            )
          }
        />
      }
      empty={
        <EmptyState
          icon={Heart}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={findSongAction}
        />
      }
    />
  );
}

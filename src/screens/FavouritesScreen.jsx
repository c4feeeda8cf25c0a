import { DetailHeader } from '../components/collection/DetailHeader';
import { FavouritesCover } from '../components/library/FavouritesCover';
import { PlayAllButton } from '../components/songs/PlayAllButton';
import { SongListLayout } from '../components/songs/SongListLayout';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { useFavourites } from '../hooks/useFavourites';
import { useFindSongAction } from '../hooks/useFindSongAction';
import { libraryStrings } from '../strings/library';
import { Heart } from '../theme/icons';
import { sizes } from '../theme/tokens';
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
      backdrop={
        hasSongs && (
          <ArtworkBackdrop
            id={songs[0].id}
            url={songs[0].artworkUrl}
            height={sizes.detailBackdrop}
          />
        )
      }
      query={query}
      errorTitle={strings.errorTitle}
      header={
        songs?.length === 0 ? (
          <PageTitle title={strings.title} />
        ) : (
          <DetailHeader
            artwork={
              <FavouritesCover size={sizes.detailArtwork} hasSongs={hasSongs} />
            }
            title={strings.title}
            details={hasSongs && formatSongListSummary(songs)}
          >
            {hasSongs && (
              <PlayAllButton songs={songs} sourceTitle={strings.title} />
            )}
          </DetailHeader>
        )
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

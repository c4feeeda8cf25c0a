import { ModalScrollView } from '../components/player/ModalScrollView';
import {
  SharedSong,
  SharedSongSkeleton,
} from '../components/player/SharedSong';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryStateView } from '../components/ui/QueryStateView';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useFindSongAction } from '../hooks/useFindSongAction';
import { useSongQuery } from '../hooks/useSongQuery';
import { playerStrings } from '../strings/player';

const strings = playerStrings.songLink;

export function SongLinkScreen({ route }) {
  const query = useSongQuery(route.params.songId);
  const findSongAction = useFindSongAction();
  const song = query.data;

  return (
    <Screen
      backdrop={song && <ArtworkBackdrop id={song.id} url={song.artworkUrl} />}
    >
      <ScreenHeader isModal title={strings.title} />
      <ModalScrollView>
        <QueryStateView
          query={query}
          skeleton={<SharedSongSkeleton />}
          errorTitle={strings.error}
        >
          {() =>
            song ? (
              <SharedSong song={song} />
            ) : (
              <EmptyState
                title={strings.notFoundTitle}
                message={strings.notFoundMessage}
                action={findSongAction}
              />
            )
          }
        </QueryStateView>
      </ModalScrollView>
    </Screen>
  );
}

import { DetailHeaderSkeleton } from '../components/collection/DetailHeader';
import { PlaylistSongs } from '../components/library/PlaylistSongs';
import { OfflineBanner } from '../components/navigation/OfflineBanner';
import { SongListSkeleton } from '../components/songs/SongListSkeleton';
import { ArtworkBackdrop } from '../components/ui/ArtworkBackdrop';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { QueryStateView } from '../components/ui/QueryStateView';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useIsScrolled } from '../hooks/useIsScrolled';
import { usePlaylist } from '../hooks/usePlaylist';
import { useServices } from '../hooks/useServices';
import { libraryStrings } from '../strings/library';
import { Ellipsis, ListMusic } from '../theme/icons';
import { sizes } from '../theme/tokens';

const strings = libraryStrings.playlist;

export function PlaylistScreen({ navigation, route }) {
  const { overlays } = useServices();
  const query = usePlaylist(route.params.id);
  const playlist = query.data;
  const { isScrolled, trackOffset } = useIsScrolled();
  const goBack = () => navigation.goBack();

  return (
    <Screen
      isScrolled={isScrolled}
      backdrop={
        playlist && (
          <ArtworkBackdrop
            id={playlist.id}
            url={playlist.artworkUrls[0]}
            height={sizes.detailBackdrop}
          />
        )
      }
    >
      <ScreenHeader
        title={isScrolled ? playlist?.name : null}
        trailing={
          playlist && (
            <IconButton
              variant="surface"
              icon={Ellipsis}
              label={strings.actions(playlist.name)}
              onPress={() =>
                overlays.open('playlistActions', {
                  playlist,
                  onDeleted: goBack,
                })
              }
            />
          )
        }
      />
      <OfflineBanner />
      {playlist === null ? (
        <EmptyState
          icon={ListMusic}
          title={strings.missingTitle}
          message={strings.missingMessage}
          action={{ label: strings.backToLibrary, onPress: goBack }}
        />
      ) : (
        <QueryStateView
          query={query}
          errorTitle={strings.errorTitle}
          skeleton={
            <>
              <DetailHeaderSkeleton />
              <SongListSkeleton />
            </>
          }
        >
          {() => (
            <PlaylistSongs
              playlist={playlist}
              onScrollOffsetChange={trackOffset}
            />
          )}
        </QueryStateView>
      )}
    </Screen>
  );
}

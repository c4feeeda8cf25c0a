import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaylistRow } from '../components/library/PlaylistRow';
import { SongListSkeleton } from '../components/songs/SongListSkeleton';
import { Button } from '../components/ui/Button';
import { QueryStateView } from '../components/ui/QueryStateView';
import { Sheet } from '../components/ui/Sheet';
import { usePlaylists } from '../hooks/usePlaylists';
import { useServices } from '../hooks/useServices';
import { commonStrings } from '../strings/common';
import { libraryStrings } from '../strings/library';
import { Plus } from '../theme/icons';
import { spacing } from '../theme/tokens';

const strings = libraryStrings.addToPlaylist;
// A sheet's content is not virtualised, and each row loads up to four images.
const PAGE_SIZE = 20;

export function AddToPlaylistSheet({ songs, onClose }) {
  const { library, overlays } = useServices();
  const query = usePlaylists();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function addSongs(playlist) {
    const { error } = library.addSongsToPlaylist(playlist.id, songs);
    if (!error) {
      onClose();
    }
  }

  return (
    <Sheet
      title={strings.title}
      subtitle={
        songs.length === 1
          ? songs[0].title
          : commonStrings.songCount(songs.length)
      }
      onClose={onClose}
    >
      <Button
        variant="tonal"
        size="large"
        icon={Plus}
        label={libraryStrings.newPlaylist}
        onPress={() => overlays.open('playlistName', { songs })}
        style={styles.createButton}
      />
      <QueryStateView
        query={query}
        errorTitle={libraryStrings.errorTitle}
        skeleton={
          <View style={styles.skeleton}>
            <SongListSkeleton rowCount={3} />
          </View>
        }
      >
        {playlists =>
          playlists
            .slice(0, visibleCount)
            .map(playlist => (
              <PlaylistRow
                key={playlist.id}
                playlist={playlist}
                onPress={() => addSongs(playlist)}
              />
            ))
        }
      </QueryStateView>
      {query.data?.length > visibleCount && (
        <Button
          variant="text"
          label={strings.showMore}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  createButton: { marginBottom: spacing.sm },
  skeleton: { marginHorizontal: -spacing.gutter },
});

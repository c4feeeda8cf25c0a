import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFavourites } from '../../hooks/useFavourites';
import { usePlaylist } from '../../hooks/usePlaylist';
import { usePlaylists } from '../../hooks/usePlaylists';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { Heart, ListMusic } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { formatSongListSummary } from '../../utils/songs';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { InlineError } from '../ui/InlineError';
import { AddSongList } from './AddSongList';

const strings = playerStrings.addSongs;

function LibrarySongList({ query, empty }) {
  const { playback } = useServices();
  const songs = query.data;

  return (
    <AddSongList
      query={query}
      errorTitle={strings.libraryError}
      empty={<EmptyState {...empty} />}
      header={
        songs?.length > 0 ? (
          <View style={styles.summary}>
            <AppText
              variant="bodySmall"
              color="textSecondary"
              style={styles.summaryText}
            >
              {formatSongListSummary(songs)}
            </AppText>
            <Button
              variant="text"
              label={strings.addAll}
              onPress={() => playback.addToQueue(songs)}
            />
          </View>
        ) : null
      }
    />
  );
}

function FavouriteSongs() {
  return (
    <LibrarySongList
      query={useFavourites()}
      empty={{
        icon: Heart,
        title: strings.noFavouritesTitle,
        message: strings.noFavouritesMessage,
      }}
    />
  );
}

function PlaylistSongs({ playlistId }) {
  const query = usePlaylist(playlistId);
  return (
    <LibrarySongList
      query={{ ...query, data: query.data?.songs }}
      empty={{
        icon: ListMusic,
        title: strings.emptyPlaylistTitle,
        message: strings.emptyPlaylistMessage,
      }}
    />
  );
}

export function AddFromLibrary() {
  const playlistsQuery = usePlaylists();
  const playlists = playlistsQuery.data ?? [];
  const [selectedId, setSelectedId] = useState(null);
  // Another device can delete the selected playlist.
  const playlist = playlists.find(({ id }) => id === selectedId);

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={strings.lists}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={strings.favourites}
          isSelected={!playlist}
          onPress={() => setSelectedId(null)}
        />
        {playlists.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ScrollView>
      {playlistsQuery.isError && (
        <InlineError
          message={strings.playlistsError}
          onRetry={playlistsQuery.refetch}
        />
      )}
      {playlist ? (
        <PlaylistSongs key={playlist.id} playlistId={playlist.id} />
      ) : (
        <FavouriteSongs />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, flexShrink: 0, marginTop: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  summaryText: { flex: 1 },
});

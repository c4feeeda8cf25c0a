import { useMemo } from 'react';

import { useFindSongAction } from '../../hooks/useFindSongAction';
import { usePlaySongList } from '../../hooks/usePlaySongList';
import { useServices } from '../../hooks/useServices';
import { libraryStrings } from '../../strings/library';
import { ListMusic } from '../../theme/icons';
import { formatSongTotals } from '../../utils/songs';
import { DetailHeader } from '../collection/DetailHeader';
import { useBottomBarInset } from '../navigation/useBottomBarInset';
import { PlayAllButton } from '../songs/PlayAllButton';
import { ReorderableSongList } from '../songs/ReorderableSongList';
import { EmptyState } from '../ui/EmptyState';
import { PlaylistCover } from './PlaylistCover';

const strings = libraryStrings.playlist;

export function PlaylistSongs({ playlist, onScrollOffsetChange }) {
  const { id, name, songs } = playlist;
  const { library } = useServices();
  const playFromSong = usePlaySongList(songs, name);
  const findSongAction = useFindSongAction();
  const bottomInset = useBottomBarInset();
  const entries = useMemo(
    () => songs.map(song => ({ id: song.id, song })),
    [songs],
  );

  return (
    <ReorderableSongList
      entries={entries}
      removeLabel={strings.removeSong}
      onPressEntry={entry => playFromSong(entry.song)}
      onMoveEntry={(entry, toIndex) =>
        library.movePlaylistSong(id, entry.id, toIndex)
      }
      onRemoveEntry={entry => library.removeSongFromPlaylist(id, entry.id)}
      onScrollOffsetChange={onScrollOffsetChange}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        <DetailHeader
          artwork={<PlaylistCover playlist={playlist} />}
          kindLabel={strings.kind}
          title={name}
          details={formatSongTotals(playlist)}
        >
          {songs.length > 0 && (
            <PlayAllButton songs={songs} sourceTitle={name} />
          )}
        </DetailHeader>
      }
      ListEmptyComponent={
        <EmptyState
          icon={ListMusic}
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={findSongAction}
        />
      }
    />
  );
}

import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { playerStrings } from '../../strings/player';
import { Check, Plus } from '../../theme/icons';
import { sizes } from '../../theme/tokens';
import { isSongPlayable } from '../../utils/songs';
import { SongListSkeleton } from '../songs/SongListSkeleton';
import { SongRow } from '../songs/SongRow';
import { IconButton } from '../ui/IconButton';
import { QueryList } from '../ui/QueryList';

const strings = playerStrings.addSongs;

function AddSongRow({ song }) {
  const { playback } = useServices();
  const isQueued = usePlayback(state =>
    state.entries.some(entry => entry.song.id === song.id),
  );
  const addSong = () => playback.addToQueue([song]);

  return (
    <SongRow
      song={song}
      isCurrent={false}
      accessibilityHint={strings.addHint}
      onPress={addSong}
      trailing={
        isSongPlayable(song) && (
          <IconButton
            variant={isQueued ? 'primary' : 'tonal'}
            icon={isQueued ? Check : Plus}
            size={34}
            iconSize={sizes.smallIcon}
            label={(isQueued ? strings.addAgain : strings.add)(song.title)}
            onPress={addSong}
          />
        )
      }
    />
  );
}

const renderSong = ({ item }) => <AddSongRow song={item} />;

/** A QueryList of songs that a press appends to the queue. */
export function AddSongList(listProps) {
  return (
    <QueryList
      skeleton={<SongListSkeleton />}
      renderItem={renderSong}
      {...listProps}
    />
  );
}

import { useFindSongAction } from '../../hooks/useFindSongAction';
import { playerStrings } from '../../strings/player';
import { EmptyState } from '../ui/EmptyState';

export function NothingPlaying({ style }) {
  return (
    <EmptyState
      title={playerStrings.emptyTitle}
      message={playerStrings.emptyMessage}
      action={useFindSongAction()}
      style={style}
    />
  );
}

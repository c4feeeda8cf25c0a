import { PlaylistCover } from '../components/library/PlaylistCover';
import { Sheet } from '../components/ui/Sheet';
import { SheetAction } from '../components/ui/SheetAction';
import { usePlaylistActions } from '../hooks/usePlaylistActions';
import { formatSongTotals } from '../utils/songs';

/** Each action opens another overlay, which replaces this one. */
export function PlaylistActionsSheet({ playlist, onDeleted, onClose }) {
  const actions = usePlaylistActions(playlist, onDeleted);

  return (
    <Sheet
      title={playlist.name}
      subtitle={formatSongTotals(playlist)}
      leading={<PlaylistCover playlist={playlist} isThumbnail />}
      onClose={onClose}
    >
      {actions.map(action => (
        <SheetAction key={action.label} {...action} />
      ))}
    </Sheet>
  );
}

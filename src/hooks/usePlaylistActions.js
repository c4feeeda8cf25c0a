import { libraryStrings } from '../strings/library';
import { Pencil, Trash } from '../theme/icons';
import { useServices } from './useServices';

const strings = libraryStrings.playlist;

/** Returns the rename and delete actions. Deletion asks first, then calls `onDeleted`. */
export function usePlaylistActions(playlist, onDeleted) {
  const { library, overlays, toasts } = useServices();

  function deletePlaylist() {
    library.deletePlaylist(playlist.id);
    toasts.show({ message: strings.deleted });
    onDeleted?.();
  }

  return [
    {
      icon: Pencil,
      label: strings.rename,
      onPress: () => overlays.open('playlistName', { playlist }),
    },
    {
      icon: Trash,
      label: strings.delete,
      isDestructive: true,
      onPress: () =>
        overlays.open('confirm', {
          title: strings.deleteTitle(playlist.name),
          message: strings.deleteMessage,
          confirmLabel: strings.deleteConfirm,
          isDestructive: true,
          onConfirm: deletePlaylist,
        }),
    },
  ];
}

import { PlaylistNameForm } from '../components/library/PlaylistNameForm';
import { Sheet } from '../components/ui/Sheet';
import { useServices } from '../hooks/useServices';
import { libraryStrings } from '../strings/library';

const strings = libraryStrings.nameForm;

/** Renames `playlist` or, without one, creates a playlist that holds `songs`. */
export function PlaylistNameSheet({ playlist, songs, onClose }) {
  const { library } = useServices();
  const createLabel = songs ? strings.createAndAdd : strings.create;

  function saveName(name) {
    const { playlistId, error } = playlist
      ? library.renamePlaylist(playlist.id, name)
      : library.createPlaylist(name);
    if (error) {
      return error;
    }
    if (songs) {
      library.addSongsToPlaylist(playlistId, songs);
    }
    onClose();
    return null;
  }

  return (
    <Sheet
      title={playlist ? strings.renameTitle : libraryStrings.newPlaylist}
      onClose={onClose}
    >
      <PlaylistNameForm
        initialName={playlist?.name}
        submitLabel={playlist ? strings.save : createLabel}
        onSubmit={saveName}
      />
    </Sheet>
  );
}

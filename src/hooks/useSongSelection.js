import { useCallback, useState } from 'react';

import { isSongPlayable } from '../utils/songs';

/** `selectedSongs` keeps the order of `songs`, and omits a song that was withdrawn after it was checked. */
export function useSongSelection(songs) {
  const [selectedIds, setSelectedIds] = useState([]);

  const toggleSelection = useCallback(
    ({ id }) =>
      setSelectedIds(ids =>
        ids.includes(id)
          ? ids.filter(selectedId => selectedId !== id)
          : [...ids, id],
      ),
    [],
  );

  const selectedSongs = songs.filter(
    song => selectedIds.includes(song.id) && isSongPlayable(song),
  );
  return { selectedSongs, toggleSelection };
}

import { useCallback } from 'react';

import { useServices } from './useServices';

/** Returns a function that replaces the queue with `songs` and starts at the song passed to it. */
export function usePlaySongList(songs, sourceTitle) {
  const { playback } = useServices();
  return useCallback(
    song => {
      const startIndex = songs.findIndex(({ id }) => id === song.id);
      playback.playSongs(songs, { startIndex, sourceTitle });
    },
    [playback, songs, sourceTitle],
  );
}

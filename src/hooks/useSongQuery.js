import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

// 422 means that songId is not a UUID, as in a truncated link.
const UNKNOWN_SONG_STATUSES = [404, 422];

/** `data` is the song, or null if no song has this id. */
export function useSongQuery(songId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['catalogue', 'song', songId],
    queryFn: () =>
      api.songDetails.getSong(songId).catch(error => {
        if (UNKNOWN_SONG_STATUSES.includes(error.status)) {
          return null;
        }
        throw error;
      }),
  });
}

import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

const NO_LYRICS = { isTimed: false, lines: [] };

/** `data.lines` is empty for a song without lyrics. */
export function useLyricsQuery(song) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['catalogue', 'lyrics', song.id],
    queryFn: () =>
      api.songDetails.getLyrics(song.id).catch(error => {
        if (error.status === 404) {
          return NO_LYRICS;
        }
        throw error;
      }),
    // The queue's copy of a song can predate its lyrics, so the request is sent either way.
    placeholderData: song.hasLyrics ? undefined : NO_LYRICS,
  });
}

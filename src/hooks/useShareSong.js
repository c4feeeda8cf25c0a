import { useCallback } from 'react';

import { resolveUrl } from '../api/urls';
import { playerStrings } from '../strings/player';
import { useServices } from './useServices';

/** Returns a function that opens the system share sheet for a song. */
export function useShareSong() {
  const { apiBaseUrl, platform, toasts } = useServices();

  return useCallback(
    async song => {
      const url = resolveUrl(apiBaseUrl, `/share/songs/${song.id}`);
      const message = playerStrings.share.message(
        song.title,
        song.albumTitle ?? song.movieTitle,
        url,
      );
      try {
        await platform.shareSheet.share({ title: song.title, message });
      } catch {
        toasts.show({ message: playerStrings.share.failed });
      }
    },
    [apiBaseUrl, platform, toasts],
  );
}

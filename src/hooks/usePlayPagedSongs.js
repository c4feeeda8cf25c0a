import { useCallback } from 'react';

import { MAX_QUEUE_LENGTH } from '../playback/queue';
import { catalogueStrings } from '../strings/catalogue';
import { useServices } from './useServices';

// Leaves room in the queue for the listener's own additions.
export const MAX_LIST_SONG_COUNT = MAX_QUEUE_LENGTH - 100;

/** Appends the songs that match `filter` and are not among `loadedSongs`, unless the queue is replaced meanwhile. */
async function queueRemainingSongs(services, filter, loadedSongs) {
  const { api, playback, toasts } = services;
  const { queueId } = playback.store.getState();
  const page = await api.catalogue
    .listSongs({ ...filter, limit: MAX_LIST_SONG_COUNT })
    .catch(() => null);
  const state = playback.store.getState();
  if (state.queueId !== queueId) {
    return;
  }
  if (page === null) {
    toasts.show({ message: catalogueStrings.remainingSongsFailed });
    return;
  }
  const knownSongs = [...loadedSongs, ...state.entries.map(({ song }) => song)];
  const knownIds = new Set(knownSongs.map(({ id }) => id));
  playback.addToQueue(page.items.filter(({ id }) => !knownIds.has(id)));
}

/**
 * Returns a function that plays the loaded pages of `query` at once, from the song passed to it if any,
 * and then queues the rest of the list, up to MAX_LIST_SONG_COUNT songs.
 *
 * @param {object} filter The argument of the `useSongsQuery` call that returned `query`.
 */
export function usePlayPagedSongs(filter, query, sourceTitle) {
  const services = useServices();
  const { data: songs, hasNextPage } = query;

  return useCallback(
    async startSong => {
      const { playback } = services;
      const startIndex = startSong && songs.indexOf(startSong);
      await playback.playSongs(songs, { startIndex, sourceTitle });
      const isSameSource =
        playback.store.getState().sourceTitle === sourceTitle;
      if (hasNextPage && isSameSource) {
        await queueRemainingSongs(services, filter, songs);
      }
    },
    [services, filter, songs, hasNextPage, sourceTitle],
  );
}

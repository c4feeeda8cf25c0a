import { buildQueryResult, useLibraryQuery } from './useLibraryQuery';
import { useLibraryStore } from './useLibraryStore';

/** `data` is `{id, name, songCount, durationSec, artworkUrls}[]`, newest playlist first. */
export function usePlaylists() {
  const playlists = useLibraryStore(state => state.playlists);
  return buildQueryResult(playlists, useLibraryQuery('playlists'));
}

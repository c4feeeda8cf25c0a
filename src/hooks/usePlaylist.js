import { useMemo } from 'react';
import { calculateTotals } from '../sync/playlistRules';
import { isCreationPending, projectSongs } from '../sync/projection';
import { buildQueryResult, useLibraryQuery } from './useLibraryQuery';
import { useLibraryStore } from './useLibraryStore';

/** `data` is the playlist's summary plus `songs`, or null once the playlist is deleted. */
export function usePlaylist(playlistId) {
  const changes = useLibraryStore(state => state.changes);
  const playlists = useLibraryStore(state => state.playlists);
  const summary = playlists?.find(playlist => playlist.id === playlistId);
  const isDeleted = playlists !== undefined && !summary;
  const isOnServer = !isDeleted && !isCreationPending(playlistId, changes);
  const query = useLibraryQuery('playlists', playlistId, isOnServer);
  const detail = query.data;

  const data = useMemo(() => {
    if (isDeleted) {
      return null;
    }
    const songs = projectSongs(playlistId, detail?.songs, changes);
    return songs && { ...detail, ...summary, ...calculateTotals(songs), songs };
  }, [playlistId, isDeleted, summary, detail, changes]);

  return buildQueryResult(data, query);
}

import { matchQuery, QueryObserver } from '@tanstack/react-query';
import { buildLibraryQueryKey } from './libraryQueries';
import {
  applyChange,
  applyChangeToSongs,
  getResource,
  RESOURCES,
} from './projection';

const getPlaylistId = query => query.queryKey[3];

/**
 * One user's server-confirmed library, held in the query cache. Query persistence must stay
 * synchronous, so that an acknowledged change is on disk before it leaves the outbox.
 */
export function createLibraryCache({
  userId,
  queryClient,
  buildQueryOptions,
  onUpdate,
}) {
  const buildKey = (...path) => buildLibraryQueryKey(userId, ...path);
  const read = (...path) => queryClient.getQueryData(buildKey(...path));
  let subscriptions = [];

  function removeDeletedPlaylists() {
    const playlistIds = new Set(read('playlists').map(({ id }) => id));
    queryClient.removeQueries({
      queryKey: buildKey('playlists'),
      type: 'inactive',
      predicate: query =>
        getPlaylistId(query) !== undefined &&
        !playlistIds.has(getPlaylistId(query)),
    });
  }

  function handleCacheEvent({ type, action, query }) {
    const hasNewData = type === 'updated' && action.type === 'success';
    if (!hasNewData || !matchQuery({ queryKey: ['library', userId] }, query)) {
      return;
    }
    if (matchQuery({ queryKey: buildKey('playlists'), exact: true }, query)) {
      removeDeletedPlaylists();
    }
    onUpdate();
  }

  /** Returns the playlist's cached detail, unless its summary shows that it is out of date. */
  function readCurrentPlaylist(playlistId) {
    const detail = read('playlists', playlistId);
    const summary = read('playlists')?.find(({ id }) => id === playlistId);
    return detail?.updatedAt === summary?.updatedAt ? detail : undefined;
  }

  function applyToPlaylistDetail(change) {
    const { playlistId, summary } = change.payload;
    const detail =
      read('playlists', playlistId) ??
      (change.kind === 'createPlaylist' ? { ...summary, songs: [] } : null);
    if (detail) {
      queryClient.setQueryData(buildKey('playlists', playlistId), {
        ...detail,
        ...(readCurrentPlaylist(playlistId) && summary),
        songs: applyChangeToSongs(detail.songs, change),
      });
    }
  }

  return {
    read,
    readCurrentPlaylist,

    start() {
      // Restored data may predate another device's change, however recently it was fetched.
      queryClient.invalidateQueries({ queryKey: ['library', userId] });
      const observers = RESOURCES.map(
        resource =>
          new QueryObserver(queryClient, buildQueryOptions(userId, resource)),
      );
      subscriptions = [
        queryClient.getQueryCache().subscribe(handleCacheEvent),
        // An observer keeps its query active, so invalidation refetches it without any screen.
        ...observers.map(observer => observer.subscribe(() => {})),
      ];
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
    },

    hasFailedFetch: () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: ['library', userId] })
        .some(query => query.state.status === 'error'),

    ensureLoaded: resource =>
      queryClient.query({
        ...buildQueryOptions(userId, resource),
        staleTime: 'static',
      }),

    /** Cancels the fetches that could overwrite `change` with data from before it. */
    cancelFetches: change =>
      queryClient.cancelQueries({
        queryKey: buildKey(getResource(change)),
        predicate: query =>
          [undefined, change.payload.playlistId].includes(getPlaylistId(query)),
      }),

    applyConfirmedChange(change) {
      if (change.payload.summary) {
        applyToPlaylistDetail(change);
      }
      queryClient.setQueryData(buildKey(getResource(change)), data =>
        applyChange(data, change),
      );
    },

    /** Refetches `resource`. For playlists this includes the songs of any that are on screen. */
    async refreshResource(resource) {
      const queryKey = buildKey(resource);
      // Invalidation restarts a refetch but joins a first fetch, whose data may be too old.
      await queryClient.refetchQueries({
        queryKey,
        fetchStatus: 'fetching',
        predicate: query => query.state.data === undefined,
      });
      await queryClient.invalidateQueries({ queryKey });
    },

    /** Refetches a playlist's songs if they are cached and were invalidated off screen. */
    refreshPlaylist(playlistId) {
      if (read('playlists', playlistId)) {
        // After a failure the query stays stale, so its screen fetches it again.
        queryClient
          .query(buildQueryOptions(userId, 'playlists', playlistId))
          .catch(() => {});
      }
    },
  };
}

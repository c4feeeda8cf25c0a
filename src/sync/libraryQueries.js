import { mergeReactions } from './feedbackRules';

/** The key of a resource's query, or, with `playlistId`, of that playlist's songs. */
export function buildLibraryQueryKey(userId, resource, playlistId) {
  return ['library', userId, resource, ...(playlistId ? [playlistId] : [])];
}

/** Returns a function from `(userId, resource, playlistId?)` to query options. */
export function createQueryOptionsBuilder(api) {
  const fetchers = {
    playlists: ({ signal, queryKey: [, , , playlistId] }) =>
      playlistId
        ? api.library.getPlaylist(playlistId, { signal })
        : api.library.listPlaylists({ signal }),
    favourites: ({ signal }) => api.library.listFavourites({ signal }),
    async ratings({ signal }) {
      const ratings = await api.library.listRatings({ signal });
      return Object.fromEntries(ratings.map(rating => [rating.songId, rating]));
    },
    async reactions({ signal, client, queryKey }) {
      const reactions = await api.library.listReactions({ signal });
      const cachedReactions = client.getQueryData(queryKey) ?? {};
      return mergeReactions(cachedReactions, reactions, Date.now());
    },
  };

  return (userId, resource, playlistId) => ({
    queryKey: buildLibraryQueryKey(userId, resource, playlistId),
    queryFn: fetchers[resource],
    // The library service decides when to revalidate, also when no React tree is mounted.
    networkMode: 'always',
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

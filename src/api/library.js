/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {{idempotencyKey?: string, signal?: AbortSignal}} RequestOptions
 */

const PAGE_SIZE = 500;

/**
 * The signed-in user's playlists, favourites, ratings and reactions. Every method takes
 * {@link RequestOptions} last.
 *
 * @param {import('axios').AxiosInstance} http
 */
export function createLibraryApi(http) {
  async function sendRequest(request, { idempotencyKey, signal } = {}) {
    const headers = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {};
    const response = await http.request({ ...request, headers, signal });
    return response.data;
  }

  async function fetchAllPages(url, options) {
    const items = [];
    let cursor;
    do {
      const params = { limit: PAGE_SIZE, cursor };
      const page = await sendRequest({ method: 'get', url, params }, options);
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  const createWrite = buildRequest => (payload, options) =>
    sendRequest(buildRequest(payload), options);

  return {
    /** @returns {Promise<Schemas['PlaylistSummary'][]>} */
    listPlaylists: options => fetchAllPages('/me/playlists', options),
    /** @returns {Promise<Schemas['PlaylistDetail']>} */
    getPlaylist: (playlistId, options) =>
      sendRequest(
        { method: 'get', url: `/me/playlists/${playlistId}` },
        options,
      ),
    /** @returns {Promise<Schemas['Song'][]>} */
    listFavourites: options => fetchAllPages('/me/favourites', options),
    /** @returns {Promise<Schemas['Rating'][]>} */
    listRatings: options => fetchAllPages('/me/ratings', options),
    /** @returns {Promise<Schemas['Reaction'][]>} */
    listReactions: options => fetchAllPages('/me/reactions', options),

    createPlaylist: createWrite(({ playlistId, name }) => ({
      method: 'post',
      url: '/me/playlists',
      data: { id: playlistId, name, renameIfTaken: true },
    })),
    renamePlaylist: createWrite(({ playlistId, name, version }) => ({
      method: 'patch',
      url: `/me/playlists/${playlistId}`,
      data: { name, version },
    })),
    deletePlaylist: createWrite(({ playlistId }) => ({
      method: 'delete',
      url: `/me/playlists/${playlistId}`,
    })),
    addSongs: createWrite(({ playlistId, songs, index }) => ({
      method: 'post',
      url: `/me/playlists/${playlistId}/songs`,
      data: { songIds: songs.map(song => song.id), index },
    })),
    removeSong: createWrite(({ playlistId, songId }) => ({
      method: 'delete',
      url: `/me/playlists/${playlistId}/songs/${songId}`,
    })),
    moveSong: createWrite(({ playlistId, songId, index, version }) => ({
      method: 'patch',
      url: `/me/playlists/${playlistId}/songs/${songId}`,
      data: { index, version },
    })),
    setFavourite: createWrite(({ song, isFavourite }) => ({
      method: isFavourite ? 'put' : 'delete',
      url: `/me/favourites/${song.id}`,
    })),
    rateSong: createWrite(({ rating, previousValue }) => ({
      method: 'put',
      url: `/me/ratings/${rating.songId}`,
      data: { stars: rating.stars, previousValue },
    })),
    setReaction: createWrite(({ reaction, previousValue }) => {
      const { targetType, targetId, value } = reaction;
      const url = `/me/reactions/${targetType}/${targetId}`;
      return value === null
        ? { method: 'delete', url, params: { previousValue } }
        : { method: 'put', url, data: { value, previousValue } };
    }),
  };
}

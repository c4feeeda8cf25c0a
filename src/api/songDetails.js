/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {import('axios').AxiosInstance} http */
export function createSongDetailsApi(http) {
  async function getJson(path, params) {
    const response = await http.get(path, { params });
    return response.data;
  }

  // songId can come from a deep link, so it must stay one path segment.
  const buildSongPath = songId => `/songs/${encodeURIComponent(songId)}`;

  return {
    /** @returns {Promise<Schemas['Song']>} Resolves for withdrawn songs too. */
    getSong: songId => getJson(buildSongPath(songId)),

    /** @returns {Promise<Schemas['Lyrics']>} Rejects with 404 if there are none. */
    getLyrics: songId => getJson(`${buildSongPath(songId)}/lyrics`),

    /** @returns {Promise<Schemas['Page_Video_']>} */
    listVideos: (songId, { cursor } = {}) =>
      getJson(`${buildSongPath(songId)}/videos`, { cursor }),
  };
}

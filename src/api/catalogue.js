/** @typedef {import('./schema').components['schemas']['Song']} Song */
/** @typedef {'album'|'movie'} CollectionKind */

const COLLECTION_PATHS = { album: '/albums', movie: '/movies' };

function buildCollectionPath(kind, id) {
  return `${COLLECTION_PATHS[kind]}/${encodeURIComponent(id)}`;
}

/** List methods resolve to a page, `{ items, nextCursor }`. Axios omits null parameters. */
export function createCatalogueApi(http) {
  async function fetchJson(path, params, signal) {
    const response = await http.get(path, { params, signal });
    return response.data;
  }

  return {
    listSongs: ({ language, singer, deityId, limit, cursor }) =>
      fetchJson('/songs', {
        lang: language,
        sort: 'added',
        singer,
        deityId,
        limit,
        cursor,
      }),

    listTopRatedSongs: ({ language, limit }) =>
      fetchJson('/songs/top', { lang: language, limit }),

    /** @param {CollectionKind} kind */
    listCollections: (kind, { language, sort, limit, cursor }) =>
      fetchJson(COLLECTION_PATHS[kind], {
        lang: language,
        sort,
        limit,
        cursor,
      }),

    getCollection: (kind, id) => fetchJson(buildCollectionPath(kind, id)),

    /** @returns {Promise<Song[]>} Every page of the collection, in album order. */
    async getCollectionSongs(kind, id) {
      const songs = [];
      let cursor = null;
      do {
        const page = await fetchJson(`${buildCollectionPath(kind, id)}/songs`, {
          cursor,
        });
        songs.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return songs;
    },

    listDeities: ({ language, cursor }) =>
      fetchJson('/deities', { lang: language, cursor }),

    getDeity: id => fetchJson(`/deities/${encodeURIComponent(id)}`),

    /** @param {{date: string, language: string|null}} options `date` is the phone's local date, YYYY-MM-DD. */
    getFeatured: ({ date, language }) =>
      fetchJson('/featured', { date, lang: language }),

    searchCatalogue: (query, { signal } = {}) =>
      fetchJson('/search', { q: query }, signal),
  };
}

import { respond, respondWithError, respondWithPage } from '../responses';

const MIN_TOP_RATED_RATING_COUNT = 5;

const isActive = song => song.status === 'active';
const filterByLanguage = (items, { lang }) =>
  items.filter(item => !lang || item.language === lang);

function respondWithItem(items, id) {
  const item = items.find(candidate => candidate.id === id);
  return item ? respond(item) : respondWithError(404, 'not_found');
}

function listSongs({ state, query }) {
  const songs = filterByLanguage(state.songs, query).filter(
    song =>
      isActive(song) &&
      (!query.singer || song.singer === query.singer) &&
      (!query.deityId || state.deityIdsBySongId[song.id] === query.deityId),
  );
  return respondWithPage(songs, query);
}

function listTopRatedSongs({ state, query }) {
  const songs = filterByLanguage(state.songs, query)
    .filter(
      song => isActive(song) && song.ratingCount >= MIN_TOP_RATED_RATING_COUNT,
    )
    .sort((first, second) => second.averageRating - first.averageRating);
  return respondWithPage(songs, query);
}

function searchCatalogue({ state, query }) {
  const findMatches = items =>
    items.filter(({ title }) =>
      title.toLowerCase().includes(query.q.toLowerCase()),
    );
  return respond({
    songs: findMatches(state.songs),
    albums: findMatches(state.albums),
    movies: findMatches(state.movies),
  });
}

function buildCollectionRoutes(resourceName, foreignKey) {
  return [
    {
      path: `/${resourceName}`,
      handle: ({ state, query }) =>
        respondWithPage(filterByLanguage(state[resourceName], query), query),
    },
    {
      path: `/${resourceName}/{id}`,
      handle: ({ state, params }) =>
        respondWithItem(state[resourceName], params.id),
    },
    {
      path: `/${resourceName}/{id}/songs`,
      handle: ({ state, params, query }) =>
        respondWithPage(
          state.songs.filter(song => song[foreignKey] === params.id),
          query,
        ),
    },
  ];
}

/** Lists keep the order of the state's arrays, and search matches substrings of titles. */
export const catalogueResource = {
  createState: () => ({
    songs: [],
    albums: [],
    movies: [],
    deities: [],
    deityIdsBySongId: {},
    featured: null,
  }),
  routes: [
    { path: '/songs', handle: listSongs },
    { path: '/songs/top', handle: listTopRatedSongs },
    { path: '/search', handle: searchCatalogue },
    {
      path: '/featured',
      handle: ({ state }) => respond({ featured: state.featured }),
    },
    {
      path: '/deities',
      handle: ({ state, query }) => respondWithPage(state.deities, query),
    },
    {
      path: '/deities/{id}',
      handle: ({ state, params }) => respondWithItem(state.deities, params.id),
    },
    ...buildCollectionRoutes('albums', 'albumId'),
    ...buildCollectionRoutes('movies', 'movieId'),
  ].map(route => ({ method: 'GET', ...route })),
};

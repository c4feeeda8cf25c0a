import { calculateAverageRating } from '../../../src/sync/feedbackRules';
import {
  respond,
  respondWithError,
  respondWithNoContent,
  respondWithPage,
} from '../responses';
import { createLibraryRoute, findById } from './libraryState';
import { playlistRoutes } from './playlists';

const findTarget = (state, targetType, targetId) =>
  findById(state[`${targetType}s`], targetId);

const hasConflict = (storedValue, previousValue, newValue) =>
  previousValue !== undefined &&
  ![previousValue, newValue].includes(storedValue);

function buildRating(state, [songId, stars]) {
  const { ratingSum, ratingCount } = findById(state.songs, songId);
  return { songId, stars, ratingSum, ratingCount };
}

function buildReaction(state, [key, value]) {
  const [targetType, targetId] = key.split('/');
  const { likeCount, dislikeCount } = findTarget(state, targetType, targetId);
  return { targetType, targetId, value, likeCount, dislikeCount };
}

function addFavourite({ state, library, params: { songId } }) {
  if (!findById(state.songs, songId)) {
    return respondWithError(404, 'not_found');
  }
  if (!library.favouriteIds.includes(songId)) {
    library.favouriteIds.unshift(songId);
  }
  return respondWithNoContent();
}

function removeFavourite({ library, params: { songId } }) {
  library.favouriteIds = library.favouriteIds.filter(id => id !== songId);
  return respondWithNoContent();
}

function rateSong({ state, library, params: { songId }, body }) {
  const song = findById(state.songs, songId);
  const storedStars = library.ratings[songId] ?? null;
  if (!song) {
    return respondWithError(404, 'not_found');
  }
  if (hasConflict(storedStars, body.previousValue, body.stars)) {
    return respondWithError(409, 'version_conflict');
  }
  library.ratings[songId] = body.stars;
  song.ratingSum += body.stars - (storedStars ?? 0);
  song.ratingCount += storedStars === null ? 1 : 0;
  song.averageRating = calculateAverageRating(song);
  return respond(buildRating(state, [songId, body.stars]));
}

function setReaction({ state, library, params, body, query }) {
  const value = body?.value ?? null;
  // A query string cannot carry null.
  const previousValue = body
    ? body.previousValue
    : (query.previousValue ?? undefined);
  const target = findTarget(state, params.targetType, params.targetId);
  const key = `${params.targetType}/${params.targetId}`;
  const storedValue = library.reactions[key] ?? null;
  if (!target) {
    return respondWithError(404, 'not_found');
  }
  if (hasConflict(storedValue, previousValue, value)) {
    return respondWithError(409, 'version_conflict');
  }
  if (storedValue) {
    target[`${storedValue}Count`] -= 1;
    delete library.reactions[key];
  }
  if (value) {
    target[`${value}Count`] += 1;
    library.reactions[key] = value;
  }
  return respond(buildReaction(state, [key, value]));
}

const createListRoute = (path, getEntries, buildItem) =>
  createLibraryRoute('GET', path, ({ state, library, query }) =>
    respondWithPage(
      getEntries(library).map(entry => buildItem(state, entry)),
      query,
    ),
  );

const REACTION_PATH = '/me/reactions/{targetType}/{targetId}';

/** A song, album or movie must be in the catalogue's state before a write can refer to it. */
export const libraryResource = {
  createState: () => ({ libraries: {} }),
  routes: [
    ...playlistRoutes,
    createListRoute(
      '/me/favourites',
      library => library.favouriteIds,
      (state, songId) => findById(state.songs, songId),
    ),
    createLibraryRoute('PUT', '/me/favourites/{songId}', addFavourite),
    createLibraryRoute('DELETE', '/me/favourites/{songId}', removeFavourite),
    createListRoute(
      '/me/ratings',
      library => Object.entries(library.ratings),
      buildRating,
    ),
    createLibraryRoute('PUT', '/me/ratings/{songId}', rateSong),
    createListRoute(
      '/me/reactions',
      library => Object.entries(library.reactions),
      buildReaction,
    ),
    createLibraryRoute('PUT', REACTION_PATH, setReaction),
    createLibraryRoute('DELETE', REACTION_PATH, setReaction),
  ],
};

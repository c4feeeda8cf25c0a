import { buildReactionKey } from './feedbackRules';

// After a lost acknowledgement, fetched data can include a change that is still pending. Applying
// a change twice must therefore equal applying it once: payloads hold results, never increments.

const RESOURCE_BY_KIND = {
  createPlaylist: 'playlists',
  renamePlaylist: 'playlists',
  deletePlaylist: 'playlists',
  addSongs: 'playlists',
  removeSong: 'playlists',
  moveSong: 'playlists',
  setFavourite: 'favourites',
  rateSong: 'ratings',
  setReaction: 'reactions',
};

const EMPTY_DATA = {
  playlists: [],
  favourites: [],
  ratings: {},
  reactions: {},
};

export const RESOURCES = Object.keys(EMPTY_DATA);

/** @param {import('./outbox').PendingChange} change */
export function getResource(change) {
  return RESOURCE_BY_KIND[change.kind];
}

const removeById = (items, id) => items.filter(item => item.id !== id);

const prependIfAbsent = (items, newItem) =>
  items.some(item => item.id === newItem.id) ? items : [newItem, ...items];

const insertAt = (items, index, newItems) => [
  ...items.slice(0, index),
  ...newItems,
  ...items.slice(index),
];

const updateSummary = (playlists, playlistId, summary) =>
  playlists.map(playlist =>
    playlist.id === playlistId ? { ...playlist, ...summary } : playlist,
  );

/** Returns the data of the change's resource with the change applied. */
export function applyChange(data, { kind, payload }) {
  switch (kind) {
    case 'createPlaylist':
      return updateSummary(
        prependIfAbsent(data, payload.summary),
        payload.playlistId,
        payload.summary,
      );
    case 'deletePlaylist':
      return removeById(data, payload.playlistId);
    case 'setFavourite':
      return payload.isFavourite
        ? prependIfAbsent(data, payload.song)
        : removeById(data, payload.song.id);
    case 'rateSong':
      return { ...data, [payload.rating.songId]: payload.rating };
    case 'setReaction':
      return {
        ...data,
        [buildReactionKey(payload.reaction)]: payload.reaction,
      };
    default:
      return updateSummary(data, payload.playlistId, payload.summary);
  }
}

/** Returns the songs of the change's playlist with the change applied. */
export function applyChangeToSongs(songs, { kind, payload }) {
  switch (kind) {
    case 'addSongs':
      return insertAt(
        songs,
        payload.index ?? songs.length,
        excludeSongs(payload.songs, songs),
      );
    case 'removeSong':
      return removeById(songs, payload.songId);
    case 'moveSong':
      return insertAt(
        removeById(songs, payload.songId),
        payload.index,
        songs.filter(song => song.id === payload.songId),
      );
    default:
      return songs;
  }
}

export function excludeSongs(songs, excludedSongs) {
  const excludedIds = new Set(excludedSongs.map(song => song.id));
  return songs.filter(song => !excludedIds.has(song.id));
}

/** Returns `confirmedData` with pending changes applied; undefined if there is neither. */
export function projectResource(resource, confirmedData, changes) {
  return changes
    .filter(change => getResource(change) === resource)
    .reduce(
      (data, change) => applyChange(data ?? EMPTY_DATA[resource], change),
      confirmedData,
    );
}

export function isCreationPending(playlistId, changes) {
  return changes.some(
    ({ kind, payload }) =>
      kind === 'createPlaylist' && payload.playlistId === playlistId,
  );
}

/** Returns a playlist's songs with pending changes applied; undefined if they are unknown. */
export function projectSongs(playlistId, confirmedSongs, changes) {
  if (!confirmedSongs && !isCreationPending(playlistId, changes)) {
    return undefined;
  }
  return changes
    .filter(change => change.payload.playlistId === playlistId)
    .reduce(applyChangeToSongs, confirmedSongs ?? []);
}

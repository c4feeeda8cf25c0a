import {
  calculateTotals,
  MAX_PLAYLIST_COUNT,
  MAX_PLAYLIST_SONG_COUNT,
} from '../../../src/sync/playlistRules';
import {
  respond,
  respondWithError,
  respondWithNoContent,
  respondWithPage,
} from '../responses';
import { createLibraryRoute, findById } from './libraryState';

const getSongs = (state, playlist) =>
  playlist.songIds.map(songId => findById(state.songs, songId));

function buildSummary(state, playlist) {
  const { id, name, version, createdAt, updatedAt } = playlist;
  const totals = calculateTotals(getSongs(state, playlist));
  return { id, name, version, createdAt, updatedAt, ...totals };
}

function recordUpdate(state, playlist) {
  // A millisecond clock would give two quick writes the same timestamp.
  playlist.updatedAt = new Date(Date.parse(playlist.updatedAt) + 1).toJSON();
  return buildSummary(state, playlist);
}

const findByName = (library, name) =>
  library.playlists.find(
    playlist => playlist.name.toLowerCase() === name.toLowerCase(),
  );

const hasVersionConflict = (playlist, { version }) =>
  version !== undefined && version !== playlist.version;

/** Stores a playlist, as another device would have. */
export function addPlaylist(library, { id, name, songIds = [] }) {
  const createdAt = new Date().toJSON();
  const playlist = { id, name, songIds, version: 1, createdAt };
  library.playlists.unshift({ ...playlist, updatedAt: createdAt });
  return library.playlists[0];
}

function createPlaylist({ state, library, body }) {
  if (library.playlists.length >= MAX_PLAYLIST_COUNT) {
    return respondWithError(409, 'playlist_limit');
  }
  let name = body.name;
  for (let number = 2; findByName(library, name); number += 1) {
    name = `${body.name} (${number})`;
  }
  if (name !== body.name && !body.renameIfTaken) {
    return respondWithError(409, 'duplicate_name');
  }
  const playlist = addPlaylist(library, { id: body.id, name });
  return respond(buildSummary(state, playlist), 201);
}

function renamePlaylist({ state, library, playlist, body }) {
  if (hasVersionConflict(playlist, body)) {
    return respondWithError(409, 'version_conflict');
  }
  if ((findByName(library, body.name) ?? playlist) !== playlist) {
    return respondWithError(409, 'duplicate_name');
  }
  playlist.name = body.name;
  playlist.version += 1;
  return respond(recordUpdate(state, playlist));
}

function deletePlaylist({ library, playlist }) {
  library.playlists = library.playlists.filter(item => item !== playlist);
  return respondWithNoContent();
}

function addSongs({ state, playlist, body }) {
  const { songIds } = playlist;
  const newIds = body.songIds.filter(songId => !songIds.includes(songId));
  if (newIds.some(songId => !findById(state.songs, songId))) {
    return respondWithError(404, 'not_found');
  }
  if (newIds.length === 0) {
    return respondWithError(409, 'duplicate_song');
  }
  if (songIds.length + newIds.length > MAX_PLAYLIST_SONG_COUNT) {
    return respondWithError(409, 'playlist_full');
  }
  songIds.splice(body.index ?? songIds.length, 0, ...newIds);
  return respond({
    playlist: recordUpdate(state, playlist),
    addedCount: newIds.length,
    duplicateCount: body.songIds.length - newIds.length,
  });
}

function moveSong({ state, playlist, params, body }) {
  const fromIndex = playlist.songIds.indexOf(params.songId);
  if (fromIndex === -1) {
    return respondWithError(404, 'not_found');
  }
  if (hasVersionConflict(playlist, body)) {
    return respondWithError(409, 'version_conflict');
  }
  playlist.songIds.splice(fromIndex, 1);
  playlist.songIds.splice(body.index, 0, params.songId);
  playlist.version += 1;
  return respond(recordUpdate(state, playlist));
}

function removeSong({ state, playlist, params }) {
  playlist.songIds = playlist.songIds.filter(id => id !== params.songId);
  return respond(recordUpdate(state, playlist));
}

const createPlaylistRoute = (method, pathSuffix, handle) =>
  createLibraryRoute(
    method,
    `/me/playlists/{playlistId}${pathSuffix}`,
    request => {
      const { library, params } = request;
      const playlist = findById(library.playlists, params.playlistId);
      return playlist
        ? handle({ ...request, playlist })
        : respondWithError(404, 'not_found');
    },
  );

export const playlistRoutes = [
  createLibraryRoute('GET', '/me/playlists', ({ state, library, query }) =>
    respondWithPage(
      library.playlists.map(playlist => buildSummary(state, playlist)),
      query,
    ),
  ),
  createLibraryRoute('POST', '/me/playlists', createPlaylist),
  createPlaylistRoute('GET', '', ({ state, playlist }) =>
    respond({
      ...buildSummary(state, playlist),
      songs: getSongs(state, playlist),
    }),
  ),
  createPlaylistRoute('PATCH', '', renamePlaylist),
  createPlaylistRoute('DELETE', '', deletePlaylist),
  createPlaylistRoute('POST', '/songs', addSongs),
  createPlaylistRoute('PATCH', '/songs/{songId}', moveSong),
  createPlaylistRoute('DELETE', '/songs/{songId}', removeSong),
];

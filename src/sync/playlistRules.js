import { syncStrings } from '../strings/sync';

export const MAX_PLAYLIST_COUNT = 200;
export const MAX_PLAYLIST_SONG_COUNT = 500;
export const MAX_PLAYLIST_NAME_LENGTH = 60;
export const INITIAL_PLAYLIST_VERSION = 1;

// The server builds covers with the same two limits.
const MAX_COVER_ARTWORK_COUNT = 4;
const COVER_SONG_COUNT = 20;

/** Returns `name` as the server stores it: NFC, trimmed, with single spaces. */
export function normalisePlaylistName(name) {
  return name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

// Upper-casing first folds the letters that have two lower-case forms, such as σ and ς.
function buildNameKey(name) {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}

/**
 * @param {string} name A normalised name.
 * @param {{name: string}[]} otherPlaylists
 * @returns {string | null} The message to show beside the field, or null if `name` is valid.
 */
export function validatePlaylistName(name, otherPlaylists) {
  if (name === '') {
    return syncStrings.emptyName;
  }
  if ([...name].length > MAX_PLAYLIST_NAME_LENGTH) {
    return syncStrings.nameTooLong(MAX_PLAYLIST_NAME_LENGTH);
  }
  const nameKey = buildNameKey(name);
  const duplicate = otherPlaylists.find(
    playlist => buildNameKey(playlist.name) === nameKey,
  );
  return duplicate ? syncStrings.duplicateName(duplicate.name) : null;
}

/** Returns the `totals` fields of a playlist summary after `songs` are appended to it. */
export function addToTotals(totals, songs) {
  const coverSongs = songs.slice(
    0,
    Math.max(0, COVER_SONG_COUNT - totals.songCount),
  );
  const artworkUrls = new Set([
    ...totals.artworkUrls,
    ...coverSongs.map(song => song.artworkUrl).filter(Boolean),
  ]);
  return {
    songCount: totals.songCount + songs.length,
    durationSec: songs.reduce(
      (sum, song) => sum + song.durationSec,
      totals.durationSec,
    ),
    artworkUrls: [...artworkUrls].slice(0, MAX_COVER_ARTWORK_COUNT),
  };
}

export function calculateTotals(songs) {
  return addToTotals({ songCount: 0, durationSec: 0, artworkUrls: [] }, songs);
}

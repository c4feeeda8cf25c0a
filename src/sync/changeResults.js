import { syncStrings } from '../strings/sync';
import { MAX_PLAYLIST_COUNT, MAX_PLAYLIST_SONG_COUNT } from './playlistRules';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True if the server refused the change itself, so that a retry cannot succeed. */
export function isRejection({ status }) {
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

/** Returns `change` with the device's prediction replaced by the server's `response`. */
export function confirmChange(change, response) {
  const replacePayload = fields => ({
    ...change,
    payload: { ...change.payload, ...fields },
  });
  switch (change.kind) {
    case 'deletePlaylist':
    case 'setFavourite':
      return change;
    case 'rateSong':
      return replacePayload({ rating: response });
    case 'setReaction':
      return replacePayload({ reaction: response });
    case 'addSongs':
      return replacePayload({ summary: response.playlist });
    default:
      return replacePayload({ summary: response });
  }
}

/** Returns a message if an accepted change ended differently than shown, otherwise null. */
export function getAcceptanceMessage({ kind, payload }, response) {
  if (kind === 'createPlaylist' && response.name !== payload.name) {
    return syncStrings.playlistRenamed(payload.name, response.name);
  }
  if (kind === 'addSongs' && response.duplicateCount > 0) {
    const { playlist, addedCount, duplicateCount } = response;
    return syncStrings.songsAdded({
      playlistName: playlist.name,
      addedCount,
      duplicateCount,
    });
  }
  return null;
}

export function getRejectionMessage({ payload }, error) {
  switch (error.code) {
    case 'version_conflict':
      return syncStrings.conflict;
    case 'not_found':
      // Songs are only ever withdrawn, so for a playlist change another device deleted the playlist.
      return payload.playlistId
        ? syncStrings.conflict
        : syncStrings.changeRejected;
    case 'duplicate_song':
      return syncStrings.duplicateSong;
    case 'duplicate_name':
      return syncStrings.duplicateName(payload.name);
    case 'playlist_limit':
      return syncStrings.playlistLimit(MAX_PLAYLIST_COUNT);
    case 'playlist_full':
      return syncStrings.playlistFull(MAX_PLAYLIST_SONG_COUNT);
    default:
      return syncStrings.changeRejected;
  }
}

import { syncStrings } from '../strings/sync';
import {
  addToTotals,
  calculateTotals,
  INITIAL_PLAYLIST_VERSION,
  MAX_PLAYLIST_COUNT,
  MAX_PLAYLIST_SONG_COUNT,
  normalisePlaylistName,
  validatePlaylistName,
} from './playlistRules';
import { applyChangeToSongs, excludeSongs, projectSongs } from './projection';

/** @typedef {import('../api/schema').components['schemas']['Song']} Song */

/**
 * Every command is synchronous, works offline and shows in the hooks at once. `error` is a
 * message for the user, or null.
 */
export function createPlaylistCommands({
  store,
  toasts,
  createUuid,
  getCache,
  submitChange,
}) {
  const getPlaylists = () => store.getState().playlists ?? [];
  const findPlaylist = id => getPlaylists().find(item => item.id === id);

  const projectDetail = (playlistId, detail) =>
    projectSongs(playlistId, detail?.songs, store.getState().changes);

  /** Returns the songs that the playlist's screen shows. */
  const getShownSongs = playlistId =>
    projectDetail(playlistId, getCache()?.read('playlists', playlistId)) ?? [];

  function submitSongChange(kind, payload, songs) {
    const nextSongs = applyChangeToSongs(songs, { kind, payload });
    submitChange(kind, { ...payload, summary: calculateTotals(nextSongs) });
  }

  function insertSongs(playlistId, songs, index) {
    const refuse = (error, duplicateCount = 0) => ({
      addedCount: 0,
      duplicateCount,
      error,
    });
    const playlist = findPlaylist(playlistId);
    if (!playlist) {
      return refuse(syncStrings.playlistMissing);
    }
    // Without a current copy only the pending songs are known, and the server finds the rest.
    const currentSongs = projectDetail(
      playlistId,
      getCache().readCurrentPlaylist(playlistId),
    );
    const knownSongs = currentSongs ?? projectDetail(playlistId, { songs: [] });
    const uniqueSongs = [
      ...new Map(songs.map(song => [song.id, song])).values(),
    ];
    const newSongs = excludeSongs(uniqueSongs, knownSongs);
    const duplicateCount = uniqueSongs.length - newSongs.length;
    if (newSongs.length === 0) {
      return refuse(syncStrings.duplicateSong, duplicateCount);
    }
    if (playlist.songCount + newSongs.length > MAX_PLAYLIST_SONG_COUNT) {
      const error = syncStrings.playlistFull(MAX_PLAYLIST_SONG_COUNT);
      return refuse(error, duplicateCount);
    }
    const payload = { playlistId, songs: newSongs, index };
    if (currentSongs) {
      submitSongChange('addSongs', payload, currentSongs);
    } else {
      const unseenSongs = excludeSongs(newSongs, getShownSongs(playlistId));
      const summary = addToTotals(playlist, unseenSongs);
      submitChange('addSongs', { ...payload, summary });
    }
    return { addedCount: newSongs.length, duplicateCount, error: null };
  }

  return {
    /**
     * Shows no toast: the caller puts `error` beside the name field.
     *
     * @param {string} enteredName
     * @returns {{playlistId: string | null, error: string | null}}
     */
    createPlaylist(enteredName) {
      const name = normalisePlaylistName(enteredName);
      const error =
        getPlaylists().length >= MAX_PLAYLIST_COUNT
          ? syncStrings.playlistLimit(MAX_PLAYLIST_COUNT)
          : validatePlaylistName(name, getPlaylists());
      if (error) {
        return { playlistId: null, error };
      }
      const playlistId = createUuid();
      const createdAt = new Date().toISOString();
      const summary = {
        id: playlistId,
        name,
        version: INITIAL_PLAYLIST_VERSION,
        createdAt,
        updatedAt: createdAt,
        ...calculateTotals([]),
      };
      submitChange('createPlaylist', { playlistId, name, summary });
      return { playlistId, error: null };
    },

    /**
     * Shows no toast: the caller puts `error` beside the name field.
     *
     * @returns {{error: string | null}}
     */
    renamePlaylist(playlistId, enteredName) {
      const playlist = findPlaylist(playlistId);
      if (!playlist) {
        return { error: syncStrings.playlistMissing };
      }
      const name = normalisePlaylistName(enteredName);
      const otherPlaylists = getPlaylists().filter(item => item !== playlist);
      const error = validatePlaylistName(name, otherPlaylists);
      if (!error && name !== playlist.name) {
        const { version } = playlist;
        const summary = { name };
        submitChange('renamePlaylist', { playlistId, name, version, summary });
      }
      return { error };
    },

    /** Cannot be undone: the caller asks first. */
    deletePlaylist(playlistId) {
      submitChange('deletePlaylist', { playlistId });
    },

    /**
     * Appends the songs that the playlist lacks and shows the outcome in a toast. If they do not
     * all fit, adds none. Duplicates that only the server can see get a second toast on sync.
     *
     * @param {string} playlistId
     * @param {Song[]} songs
     * @returns {{addedCount: number, duplicateCount: number, error: string | null}}
     */
    addSongsToPlaylist(playlistId, songs) {
      const result = insertSongs(playlistId, songs);
      const playlistName = findPlaylist(playlistId)?.name;
      toasts.show({
        message:
          result.error ?? syncStrings.songsAdded({ playlistName, ...result }),
      });
      return result;
    },

    /** Shows a toast whose Undo restores the song at its former index. */
    removeSongFromPlaylist(playlistId, songId) {
      const songs = getShownSongs(playlistId);
      const index = songs.findIndex(song => song.id === songId);
      if (index === -1) {
        return;
      }
      submitSongChange('removeSong', { playlistId, songId }, songs);
      const restoreSong = () => {
        const { error } = insertSongs(playlistId, [songs[index]], index);
        if (error) {
          toasts.show({ message: error });
        }
      };
      toasts.show({
        message: syncStrings.songRemoved(songs[index].title),
        action: { label: syncStrings.undo, onPress: restoreSong },
      });
    },

    /** @param {number} toIndex The song's index after the move; clamped to the playlist. */
    movePlaylistSong(playlistId, songId, toIndex) {
      const playlist = findPlaylist(playlistId);
      const songs = getShownSongs(playlistId);
      const fromIndex = songs.findIndex(song => song.id === songId);
      const index = Math.max(0, Math.min(toIndex, songs.length - 1));
      if (playlist && fromIndex !== -1 && fromIndex !== index) {
        const payload = {
          playlistId,
          songId,
          index,
          version: playlist.version,
        };
        submitSongChange('moveSong', payload, songs);
      }
    },
  };
}

import { commonStrings } from '../strings/common';
import { formatTotalDuration } from './formatDuration';
import { joinDetails } from './joinDetails';
import { getLanguageName } from './languages';

export function isSongPlayable(song) {
  return song.status === 'active';
}

/** Returns the native title, or null when it would only repeat the title. */
export function getDistinctNativeTitle({ title, nativeTitle }) {
  return nativeTitle === title ? null : nativeTitle;
}

export function formatSongSubtitle(song) {
  return joinDetails(
    getDistinctNativeTitle(song) ?? song.singer,
    getLanguageName(song.language),
  );
}

/** Adds the singer, which tells recordings of the same song apart in search results. */
export function formatRecordingSubtitle(song) {
  return joinDetails(
    getDistinctNativeTitle(song),
    getLanguageName(song.language),
    song.singer,
  );
}

/** Formats a song list's size as "7 songs · 41 min". */
export function formatSongTotals({ songCount, durationSec }) {
  return joinDetails(
    commonStrings.songCount(songCount),
    durationSec > 0 && formatTotalDuration(durationSec),
  );
}

export function formatSongListSummary(songs) {
  const durationSec = songs.reduce((sum, song) => sum + song.durationSec, 0);
  return formatSongTotals({ songCount: songs.length, durationSec });
}

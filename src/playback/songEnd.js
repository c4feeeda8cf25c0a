import { getCurrentEntry, getNextEntry } from './queue';

/**
 * Decides what follows the current play when it reaches its end.
 * `shouldStop` means that `entry` is selected but stays paused.
 */
export function planSongEnd(state) {
  const { repeatCount, repeatMode, sleepTimer } = state;
  const currentEntry = getCurrentEntry(state);
  const isSleepDue = sleepTimer?.kind === 'endOfSong';

  if (repeatCount && repeatCount.currentPlay < repeatCount.totalPlays) {
    return {
      entry: currentEntry,
      repeatCount: { ...repeatCount, currentPlay: repeatCount.currentPlay + 1 },
      shouldStop: isSleepDue,
    };
  }
  const nextEntry =
    repeatMode === 'one' && !repeatCount ? currentEntry : getNextEntry(state);
  return {
    entry: nextEntry ?? currentEntry,
    repeatCount: null,
    shouldStop: !nextEntry || isSleepDue || Boolean(repeatCount?.stopsAfter),
  };
}

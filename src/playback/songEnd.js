import { getCurrentEntry, getNextEntry } from './queue';

/** A seek to within this distance of the end skips the rest of a play. */
const END_MARGIN_SEC = 1;

const hasPlaysLeft = repeatCount =>
  repeatCount !== null && repeatCount.currentPlay < repeatCount.totalPlays;

/** A seek to the very end would add to the repeat count, so it restarts the same play instead. */
export function resolveSeekTarget(positionSec, { durationSec, repeatCount }) {
  const isAtEnd = positionSec > durationSec - END_MARGIN_SEC;
  return isAtEnd && hasPlaysLeft(repeatCount)
    ? 0
    : Math.min(Math.max(positionSec, 0), durationSec);
}

/**
 * Decides what follows the current play when it reaches its end.
 * `shouldStop` means that `entry` is selected but stays paused.
 */
export function planSongEnd(state) {
  const { repeatCount, repeatMode, sleepTimer } = state;
  const currentEntry = getCurrentEntry(state);
  const isSleepDue = sleepTimer?.kind === 'endOfSong';

  if (hasPlaysLeft(repeatCount)) {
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

import { STORAGE_KEYS } from '../storage/keys';

const MIN_RESUMABLE_DURATION_SEC = 20 * 60;
/** A position this close to either end counts as not started or as finished. */
const EDGE_MARGIN_SEC = 15;
const MAX_POSITION_COUNT = 100;

/** Where each long recording was left, most recent first. */
export function createResumePositions({ userStorage }) {
  const readPositions = () =>
    userStorage.read(STORAGE_KEYS.resumePositions) ?? [];
  const isResumable = song => song.durationSec > MIN_RESUMABLE_DURATION_SEC;
  const isWithinSong = (song, positionSec) =>
    positionSec > EDGE_MARGIN_SEC &&
    positionSec < song.durationSec - EDGE_MARGIN_SEC;

  return {
    getPosition(song) {
      const saved =
        isResumable(song) &&
        readPositions().find(({ songId }) => songId === song.id);
      return saved && isWithinSong(song, saved.positionSec)
        ? saved.positionSec
        : 0;
    },

    savePosition(song, positionSec) {
      if (!isResumable(song)) {
        return;
      }
      const positions = readPositions().filter(
        ({ songId }) => songId !== song.id,
      );
      if (isWithinSong(song, positionSec)) {
        positions.unshift({ songId: song.id, positionSec });
      }
      userStorage.write(
        STORAGE_KEYS.resumePositions,
        positions.slice(0, MAX_POSITION_COUNT),
      );
    },
  };
}

import { playbackStrings } from '../strings/playback';
import {
  findEntry,
  getCurrentEntry,
  getNextEntry,
  getPreviousEntry,
  isPlayable,
} from './queue';
import { planSongEnd } from './songEnd';

/** Past this position, "previous" restarts the song. */
const RESTART_THRESHOLD_SEC = 3;

/** Every change of the current entry, by the listener or at the end of a song. */
export function createNavigation({
  store,
  progressStore,
  driver,
  transport,
  resumePositions,
  toasts,
}) {
  function saveResumePosition() {
    const entry = getCurrentEntry(store.getState());
    if (entry) {
      resumePositions.savePosition(
        entry.song,
        progressStore.getState().positionSec,
      );
    }
  }

  function setCurrentEntry({ id, song }, stateChanges) {
    const positionSec = resumePositions.getPosition(song);
    progressStore.setState({
      positionSec,
      bufferedSec: 0,
      durationSec: song.durationSec,
    });
    store.setState({ repeatCount: null, ...stateChanges, currentEntryId: id });
    return positionSec;
  }

  /** `stateChanges` are applied in the same update as the new current entry. */
  function selectEntry(entry, { shouldPlay, stateChanges }) {
    saveResumePosition();
    setCurrentEntry(entry, stateChanges);
    return transport.loadSelectedEntry({ shouldPlay });
  }

  const skipTo = entry => selectEntry(entry, { shouldPlay: true });

  /** `activatedTrack` is the queued track that the player moved on to, if any. */
  function handleSongEnd(activatedTrack) {
    const state = store.getState();
    const { entry, repeatCount, shouldStop } = planSongEnd(state);
    const canAdopt = !shouldStop && activatedTrack?.entryId === entry.id;
    const canRewind =
      shouldStop && !activatedTrack && entry.id === state.currentEntryId;

    if (shouldStop) {
      transport.pause();
    }
    resumePositions.savePosition(getCurrentEntry(state).song, 0);
    if (canAdopt) {
      driver.adoptTrack(activatedTrack);
    }
    const startSec = setCurrentEntry(entry, {
      repeatCount,
      sleepTimer: shouldStop ? null : state.sleepTimer,
    });

    if (!canAdopt && !canRewind) {
      transport.load();
    } else if (canRewind || startSec > 0) {
      transport.seekTo(startSec);
    }
    transport.syncNextTrack();
  }

  return {
    selectEntry,
    handleSongEnd,
    saveResumePosition,

    async playEntry(entryId) {
      const entry = findEntry(store.getState(), entryId);
      if (!entry) {
        return;
      }
      if (!isPlayable(entry.song)) {
        toasts.show({
          message: playbackStrings.songWithdrawn(entry.song.title),
        });
      } else if (entryId === store.getState().currentEntryId) {
        await transport.play();
      } else {
        await skipTo(entry);
      }
    },

    async skipToNext() {
      const entry = getNextEntry(store.getState());
      if (entry) {
        await skipTo(entry);
      }
    },

    async skipToPrevious() {
      const entry = getPreviousEntry(store.getState());
      const { positionSec } = progressStore.getState();
      await (entry && positionSec <= RESTART_THRESHOLD_SEC
        ? skipTo(entry)
        : transport.seekTo(0));
    },
  };
}

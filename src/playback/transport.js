import { playbackStrings } from '../strings/playback';
import { getCurrentEntry } from './queue';
import { planSongEnd, resolveSeekTarget } from './songEnd';
import { INITIAL_PROGRESS } from './stores';

/** iOS can report its own pause this long before the interruption or failure that caused it. */
const PAUSE_CAUSE_DELAY_MS = 1000;

/** Play, pause, seek and load for the current entry, and the `status` they produce. */
export function createTransport({
  store,
  progressStore,
  networkStore,
  driver,
  toasts,
}) {
  let playWhenReady = false;
  let pauseReason = null;
  let pausedAt = 0;
  let isBuffering = true;
  let isSuppressed = false;
  let isServerUnreachable = false;
  let hasShownOfflineToast = false;
  let pendingSeekCount = 0;

  function deriveStatus() {
    if (store.getState().currentEntryId === null) {
      return 'idle';
    }
    if (!playWhenReady) {
      return 'paused';
    }
    if (!isBuffering) {
      return isSuppressed ? 'paused' : 'playing';
    }
    const isOffline = isServerUnreachable || !networkStore.getState().isOnline;
    return isOffline ? 'offline' : 'loading';
  }

  function updateStatus() {
    const status = deriveStatus();
    if (status !== store.getState().status) {
      store.setState({ status });
    }
    if (status === 'offline' && !hasShownOfflineToast) {
      hasShownOfflineToast = true;
      toasts.show({ message: playbackStrings.noConnection });
    } else if (status === 'playing' && networkStore.getState().isOnline) {
      hasShownOfflineToast = false;
    }
  }

  function syncNextTrack() {
    const state = store.getState();
    if (state.currentEntryId === driver.getActiveTrack()?.entryId) {
      const { entry, shouldStop } = planSongEnd(state);
      driver.setNextEntry(shouldStop ? null : entry, {
        // Offline, the connection type is unknown.
        canChangeBitrate: networkStore.getState().isOnline,
      });
    }
  }

  /** Loads the current entry at the current position. */
  async function load() {
    isBuffering = true;
    isServerUnreachable = false;
    const loading = driver.loadEntry(getCurrentEntry(store.getState()), () => ({
      startSec: progressStore.getState().positionSec,
      playWhenReady,
    }));
    updateStatus();
    await loading;
    syncNextTrack();
  }

  function play() {
    const { currentEntryId, status } = store.getState();
    if (currentEntryId === null) {
      return Promise.resolve();
    }
    playWhenReady = true;
    isSuppressed = false;
    hasShownOfflineToast = false;
    if (!driver.hasTrack() || status === 'offline') {
      return load();
    }
    updateStatus();
    return driver.play();
  }

  /** @param {'command' | 'system' | 'interruption'} reason */
  function pause(reason = 'command') {
    playWhenReady = false;
    pauseReason = reason;
    pausedAt = Date.now();
    const pausing = driver.pause();
    updateStatus();
    return pausing;
  }

  async function seekTo(requestedSec) {
    if (!Number.isFinite(requestedSec)) {
      throw new RangeError(`positionSec must be finite, got ${requestedSec}`);
    }
    const positionSec = resolveSeekTarget(requestedSec, {
      durationSec: progressStore.getState().durationSec,
      repeatCount: store.getState().repeatCount,
    });
    progressStore.setState({ positionSec });
    pendingSeekCount += 1;
    await driver.seekTo(positionSec);
    pendingSeekCount -= 1;
  }

  return {
    play,
    pause,
    seekTo,
    load,
    updateStatus,
    syncNextTrack,
    getPlayWhenReady: () => playWhenReady,
    getPauseReason: () => (playWhenReady ? null : pauseReason),
    /** Call for an event that explains a pause by the system just before it. Does not start the player. */
    revertRecentSystemPause() {
      playWhenReady ||=
        pauseReason === 'system' &&
        Date.now() - pausedAt < PAUSE_CAUSE_DELAY_MS;
    },
    /** False while the player may still report a position from before a seek or load. */
    isProgressReliable: () => !isBuffering && pendingSeekCount === 0,
    /** Loads a newly selected entry. If it stays paused and no track is loaded, `play` loads it. */
    loadSelectedEntry({ shouldPlay }) {
      playWhenReady = shouldPlay;
      hasShownOfflineToast = false;
      return shouldPlay || driver.hasTrack()
        ? load()
        : Promise.resolve(updateStatus());
    },
    setBuffering(value) {
      isBuffering = value;
      isSuppressed = false;
      updateStatus();
    },
    setSuppressed(value) {
      isSuppressed = value;
      updateStatus();
    },
    markServerUnreachable() {
      isServerUnreachable = true;
      updateStatus();
    },
    reset() {
      playWhenReady = false;
      pauseReason = null;
      const resetting = driver.reset();
      progressStore.setState(INITIAL_PROGRESS);
      updateStatus();
      return resetting;
    },
  };
}

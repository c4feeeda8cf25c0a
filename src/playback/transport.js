import { playbackStrings } from '../strings/playback';
import { getCurrentEntry } from './queue';
import { planSongEnd } from './songEnd';
import { INITIAL_PROGRESS } from './stores';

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
  let isBuffering = true;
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
      return 'playing';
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
    const pausing = driver.pause();
    updateStatus();
    return pausing;
  }

  async function seekTo(requestedSec) {
    if (!Number.isFinite(requestedSec)) {
      throw new RangeError(`positionSec must be finite, got ${requestedSec}`);
    }
    const { durationSec } = progressStore.getState();
    const positionSec = Math.min(Math.max(requestedSec, 0), durationSec);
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

export const FADE_DURATION_SEC = 8;
/** A timeout can fire slightly before the wall clock reaches its deadline. */
const EXPIRY_TOLERANCE_SEC = 0.1;
const MS_PER_MINUTE = 60_000;

/**
 * The sleep timer, and the player's volume, which its fade scales. JavaScript
 * timers stall with the screen off, so progress events call `update`.
 */
export function createSleepTimer({ store, progressStore, driver, transport }) {
  let expiryTimeoutId;

  function getRemainingSec() {
    const { sleepTimer } = store.getState();
    if (sleepTimer === null) {
      return Infinity;
    }
    if (sleepTimer.kind === 'duration') {
      return (sleepTimer.endsAt - Date.now()) / 1000;
    }
    const { positionSec, durationSec } = progressStore.getState();
    return durationSec - positionSec;
  }

  function applyVolume() {
    const gain = Math.min(
      Math.max(getRemainingSec() / FADE_DURATION_SEC, 0),
      1,
    );
    driver.setVolume(store.getState().volume * gain);
  }

  function update() {
    const hasExpired =
      store.getState().sleepTimer?.kind === 'duration' &&
      getRemainingSec() <= EXPIRY_TOLERANCE_SEC;
    if (hasExpired) {
      // The pause is queued first, so the restored volume is never heard.
      transport.pause();
      store.setState({ sleepTimer: null });
    }
    applyVolume();
  }

  function buildTimer({ minutes, endOfSong }) {
    if (endOfSong) {
      return { kind: 'endOfSong' };
    }
    if (!Number.isFinite(minutes) || minutes <= 0) {
      throw new RangeError(`minutes must be a positive number, got ${minutes}`);
    }
    const endsAt = Date.now() + minutes * MS_PER_MINUTE;
    return { kind: 'duration', minutes, endsAt };
  }

  store.subscribe(({ sleepTimer }, previousState) => {
    if (sleepTimer !== previousState.sleepTimer) {
      // Clears the timer from the screen when it expires during a pause.
      clearTimeout(expiryTimeoutId);
      if (sleepTimer?.kind === 'duration') {
        expiryTimeoutId = setTimeout(update, sleepTimer.endsAt - Date.now());
      }
    }
    applyVolume();
  });

  return {
    update,
    setSleepTimer: options =>
      store.setState({ sleepTimer: options && buildTimer(options) }),
    setVolume(volume) {
      if (!Number.isFinite(volume)) {
        throw new RangeError(`volume must be finite, got ${volume}`);
      }
      store.setState({ volume: Math.min(Math.max(volume, 0), 1) });
    },
  };
}

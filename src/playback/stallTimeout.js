export const STALL_CHECK_INTERVAL_MS = 20_000;

/**
 * Fails a track that is still loading at two checks in a row. A half-open
 * connection can keep a player waiting without ever raising an error.
 */
export function startStallTimeout({ store, driver, recovery }) {
  let intervalId;
  let stalledTrack = null;

  function checkStall() {
    const track = driver.getActiveTrack();
    if (track !== null && track === stalledTrack) {
      recovery.handleFailure();
    }
    stalledTrack = track;
  }

  store.subscribe(({ status }, previousState) => {
    if (status !== previousState.status) {
      clearInterval(intervalId);
      stalledTrack = null;
      if (status === 'loading') {
        intervalId = setInterval(checkStall, STALL_CHECK_INTERVAL_MS);
      }
    }
  });
}

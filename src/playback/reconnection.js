/** After this long offline, sound that starts by itself would be a surprise. */
export const MAX_AUTO_RESUME_DELAY_MS = 15 * 60_000;
export const REACHABILITY_POLL_INTERVAL_MS = 3000;

/**
 * Resumes playback that stopped for lack of a connection. Network events
 * arrive with the screen off; the poll covers a network that the system
 * reports as connected but that does not reach the server.
 */
export function startReconnection({
  store,
  networkStore,
  appState,
  transport,
  sleepTimer,
  api,
}) {
  let offlineSince = null;
  let pollTimeoutId;

  const isWaiting = () => store.getState().status === 'offline';
  const isOnline = () => networkStore.getState().isOnline;

  /** Pauses instead if the sleep timer or the wait itself has expired. */
  function keepWaiting() {
    if (isWaiting() && Date.now() - offlineSince > MAX_AUTO_RESUME_DELAY_MS) {
      transport.pause();
    }
    sleepTimer.update();
    return isWaiting();
  }

  function schedulePoll() {
    clearTimeout(pollTimeoutId);
    if (isWaiting() && isOnline()) {
      pollTimeoutId = setTimeout(pollServer, REACHABILITY_POLL_INTERVAL_MS);
    }
  }

  async function pollServer() {
    const isReachable = await api.streams.isServerReachable();
    if (keepWaiting() && isReachable) {
      transport.load();
    }
    schedulePoll();
  }

  store.subscribe((state, previousState) => {
    if (state.status !== previousState.status) {
      offlineSince = isWaiting() ? Date.now() : null;
      schedulePoll();
    }
  });

  networkStore.subscribe(() => {
    if (isOnline() && keepWaiting()) {
      transport.load();
    }
    transport.updateStatus();
    transport.syncNextTrack();
    schedulePoll();
  });

  appState.subscribe(() => {
    if (appState.isActive() && isWaiting() && isOnline()) {
      pollServer();
    }
  });
}

import { INITIAL_STATE } from './stores';

/** Ties playback to signing in and out, and to the app's visibility. */
export function startLifecycle({
  store,
  progressStore,
  session,
  appState,
  userStorage,
  driver,
  transport,
  persistence,
  sleepTimer,
}) {
  let restoredUserId = null;
  let resumeProgressUpdates = null;

  function setUpPlayer() {
    // Android refuses to start the player while the app is in the background.
    if (restoredUserId !== null && appState.isActive()) {
      driver.setUp();
    }
  }

  function handleSessionChange() {
    const userId = userStorage.getUserId();
    if (userId !== null && userId !== restoredUserId) {
      restoredUserId = userId;
      setUpPlayer();
      persistence.restoreState();
      transport.updateStatus();
    }
    // The user's stream quality may have changed.
    transport.syncNextTrack();
  }

  function handleAppStateChange() {
    if (appState.isActive()) {
      resumeProgressUpdates?.();
      resumeProgressUpdates = null;
      setUpPlayer();
      sleepTimer.update();
    } else {
      resumeProgressUpdates ??= progressStore.suspendNotifications();
      persistence.savePosition();
    }
  }

  // The session removes the stored records.
  session.onSignOut(() => {
    restoredUserId = null;
    driver.pause();
    store.setState(INITIAL_STATE);
    transport.reset();
  });
  session.store.subscribe(handleSessionChange);
  appState.subscribe(handleAppStateChange);
  handleSessionChange();
  handleAppStateChange();
}

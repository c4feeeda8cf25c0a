import { startLifecycle } from './lifecycle';
import { createNavigation } from './navigation';
import { createPersistence } from './persistence';
import { createPlayerDriver } from './playerDriver';
import { createQueueCommands } from './queueCommands';
import { startReconnection } from './reconnection';
import { createRecovery } from './recovery';
import { createRepeatCommands } from './repeatCommands';
import { createResumePositions } from './resumePositions';
import { createSleepTimer } from './sleepTimer';
import { startStallTimeout } from './stallTimeout';
import {
  createSuspendableStore,
  INITIAL_PROGRESS,
  INITIAL_STATE,
} from './stores';
import { createSystemEventHandler } from './systemEvents';
import { createTrackBuilder } from './trackBuilder';
import { createTrackEventHandler } from './trackEvents';
import { createTransport } from './transport';
import { createUserStorage } from './userStorage';

/** Each module takes what it needs from the dependencies and the modules before it. */
function createModules(dependencies) {
  const modules = {
    ...dependencies,
    store: createSuspendableStore(INITIAL_STATE),
    progressStore: createSuspendableStore(INITIAL_PROGRESS),
    userStorage: createUserStorage(dependencies),
    trackBuilder: createTrackBuilder(dependencies),
  };
  modules.driver = createPlayerDriver({
    ...modules,
    onError: () => modules.recovery.handleFailure(),
  });
  modules.resumePositions = createResumePositions(modules);
  modules.transport = createTransport(modules);
  modules.navigation = createNavigation(modules);
  modules.sleepTimer = createSleepTimer(modules);
  modules.recovery = createRecovery(modules);
  modules.persistence = createPersistence(modules);
  return modules;
}

function createCommands(modules) {
  const { store, transport, navigation, sleepTimer, persistence } = modules;
  const queueCommands = createQueueCommands(modules);

  /** A timer that expired during a pause must not stop what the listener starts now. */
  const withExpiredTimerCleared =
    command =>
    (...args) => {
      sleepTimer.update();
      return command(...args);
    };

  const play = withExpiredTimerCleared(transport.play);
  const pause = () => transport.pause();

  return {
    ...queueCommands,
    ...createRepeatCommands(modules),
    play,
    pause,
    playSongs: withExpiredTimerCleared(queueCommands.playSongs),
    playEntry: withExpiredTimerCleared(navigation.playEntry),
    skipToNext: withExpiredTimerCleared(navigation.skipToNext),
    skipToPrevious: withExpiredTimerCleared(navigation.skipToPrevious),
    togglePlayback: () =>
      ['playing', 'loading'].includes(store.getState().status)
        ? pause()
        : play(),
    async seekTo(positionSec) {
      await transport.seekTo(positionSec);
      persistence.savePosition();
    },
    setVolume: sleepTimer.setVolume,
    setSleepTimer: sleepTimer.setSleepTimer,
  };
}

/**
 * Owns the queue and every playback rule, and needs no React tree. A command
 * updates the stores at once; its promise resolves when the player has it.
 *
 * @param {{audioPlayer: import('./audioPlayer').AudioPlayer}} dependencies Also
 *   `session`, `networkStore`, `appState`, `storage`, `api`, `apiBaseUrl`,
 *   `toasts` and `overlays`.
 */
export function createPlaybackController(dependencies) {
  const modules = createModules(dependencies);
  const { audioPlayer, store, progressStore, transport } = modules;
  const commands = createCommands(modules);

  audioPlayer.subscribe(createTrackEventHandler(modules));
  audioPlayer.subscribe(createSystemEventHandler({ ...modules, commands }));
  store.subscribe(transport.syncNextTrack);
  startReconnection(modules);
  startStallTimeout(modules);
  startLifecycle(modules);

  return { store, progressStore, ...commands };
}

import { SystemEvent } from './audioPlayer';

/** Returns the listener for `SystemEvent`s. Remote buttons run the app's own commands. */
export function createSystemEventHandler({ commands, transport, sleepTimer }) {
  function handleSystemPause() {
    if (transport.getPlayWhenReady()) {
      transport.pause('system');
    }
  }

  function handleInterruptionBegan() {
    transport.revertRecentSystemPause();
    if (transport.getPlayWhenReady()) {
      transport.pause('interruption');
    }
  }

  /** A pause by the listener or the sleep timer in the meantime replaces the reason. */
  function handleInterruptionEnded({ shouldResume }) {
    sleepTimer.update();
    if (transport.getPauseReason() !== 'interruption') {
      return;
    }
    if (shouldResume) {
      transport.play();
    } else {
      transport.pause();
    }
  }

  const handlers = {
    [SystemEvent.paused]: handleSystemPause,
    [SystemEvent.interruptionBegan]: handleInterruptionBegan,
    [SystemEvent.interruptionEnded]: handleInterruptionEnded,
    [SystemEvent.remotePlay]: commands.play,
    [SystemEvent.remotePause]: commands.pause,
    [SystemEvent.remoteNext]: commands.skipToNext,
    [SystemEvent.remotePrevious]: commands.skipToPrevious,
    [SystemEvent.remoteSeek]: event => commands.seekTo(event.positionSec),
  };
  return event => handlers[event.type]?.(event);
}

import { SystemEvent } from './audioPlayer';

/** iOS can report its own pause just before the interruption that caused it. */
const INTERRUPTION_NOTICE_DELAY_MS = 1000;

/** Tracks whether playback should resume when a call or an alarm ends. */
export function createInterruptions({ transport, sleepTimer }) {
  let systemPausedAt = -Infinity;
  let wasPlaying = false;

  return {
    handleSystemPause() {
      if (transport.getPlayWhenReady()) {
        systemPausedAt = Date.now();
        transport.pause();
      }
    },
    handleBegin() {
      wasPlaying ||=
        transport.getPlayWhenReady() ||
        Date.now() - systemPausedAt < INTERRUPTION_NOTICE_DELAY_MS;
      transport.pause();
    },
    handleEnd({ shouldResume }) {
      const canResume = wasPlaying && shouldResume && !sleepTimer.update();
      wasPlaying = false;
      systemPausedAt = -Infinity;
      if (canResume) {
        transport.play();
      }
    },
    cancelResume() {
      wasPlaying = false;
      systemPausedAt = -Infinity;
    },
  };
}

/** Returns the listener for `SystemEvent`s. Remote buttons run the app's own commands. */
export function createSystemEventHandler({ commands, interruptions }) {
  const handlers = {
    [SystemEvent.paused]: interruptions.handleSystemPause,
    [SystemEvent.interruptionBegan]: interruptions.handleBegin,
    [SystemEvent.interruptionEnded]: interruptions.handleEnd,
    [SystemEvent.remotePlay]: () => commands.play(),
    [SystemEvent.remotePause]: () => commands.pause(),
    [SystemEvent.remoteNext]: () => commands.skipToNext(),
    [SystemEvent.remotePrevious]: () => commands.skipToPrevious(),
    [SystemEvent.remoteSeek]: event => commands.seekTo(event.positionSec),
  };
  return event => handlers[event.type]?.(event);
}

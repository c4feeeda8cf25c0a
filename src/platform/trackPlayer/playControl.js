import { AppState, Platform } from 'react-native';
import TrackPlayer from 'react-native-track-player';

import { START_BUFFER_SEC } from '../../playback/audioPlayer';

const BUFFER_POLL_INTERVAL_MS = 50;
/** A file's buffered range can end slightly short of its duration. */
const END_TOLERANCE_SEC = 0.5;

/** Android has `playBuffer`. In the background, iOS suspends an app that is silent. */
const shouldWaitForBuffer = () =>
  Platform.OS === 'ios' && AppState.currentState === 'active';

async function hasStartBuffer(startSec) {
  const { position, buffered, duration } = await TrackPlayer.getProgress();
  const requiredSec = Math.min(
    Math.max(position, startSec) + START_BUFFER_SEC,
    duration - END_TOLERANCE_SEC,
  );
  return duration > 0 && buffered >= requiredSec;
}

/** Plays and pauses the native player, and tells the system's pauses from the app's. */
export function createPlayControl({ onSystemPause }) {
  // Replaced by every command, which cancels the previous one's pending work.
  let request = { isPlayIssued: false };
  let pendingStartSec = null;

  async function detectSystemPause() {
    const checkedRequest = request;
    if (
      checkedRequest.isPlayIssued &&
      !(await TrackPlayer.getPlayWhenReady()) &&
      checkedRequest === request
    ) {
      onSystemPause();
    }
  }

  async function issuePlay() {
    request = { isPlayIssued: true };
    pendingStartSec = null;
    await TrackPlayer.play();
    // Android refuses audio focus during a call, and sends no event for it.
    await detectSystemPause();
  }

  async function waitForBuffer(waitingRequest) {
    const isWaiting = () => waitingRequest === request;
    while (
      isWaiting() &&
      shouldWaitForBuffer() &&
      !(await hasStartBuffer(pendingStartSec))
    ) {
      await new Promise(resolve =>
        setTimeout(resolve, BUFFER_POLL_INTERVAL_MS),
      );
    }
    if (isWaiting()) {
      await issuePlay();
    }
  }

  function cancelPlay() {
    request = { isPlayIssued: false };
  }

  function pause() {
    cancelPlay();
    return TrackPlayer.pause();
  }

  return {
    pause,
    cancelPlay,
    detectSystemPause,

    /** Call before loading a track, so that it cannot start early. */
    async prepareLoad({ startSec, playWhenReady }) {
      pendingStartSec = startSec;
      if (!playWhenReady || shouldWaitForBuffer()) {
        await pause();
      }
    },

    /** AVPlayer stops at the end of a track, and stays stopped after a rewind. */
    async rewind() {
      await Promise.all([
        TrackPlayer.seekTo(0),
        request.isPlayIssued && issuePlay(),
      ]);
    },

    updateStartPosition(positionSec) {
      pendingStartSec = pendingStartSec === null ? null : positionSec;
    },

    async play() {
      if (pendingStartSec !== null && shouldWaitForBuffer()) {
        cancelPlay();
        // Not awaited: a pause must not queue behind the wait.
        waitForBuffer(request).catch(onSystemPause);
      } else {
        await issuePlay();
      }
    },
  };
}

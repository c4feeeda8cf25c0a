/**
 * The interface between the playback controller and a platform's player.
 * The player holds at most two tracks: the active one and the next.
 *
 * @typedef {object} Track
 * @property {string} id Unique for each play, so repeats of one entry differ.
 * @property {string} entryId
 * @property {import('../api/streams').Stream} stream
 * @property {string} url
 * @property {string} cacheKey Identifies the audio bytes, whatever the token in `url`.
 * @property {number} sizeBytes
 * @property {number} durationSec
 * @property {string} title
 * @property {string} artist
 * @property {string} album
 * @property {string | null} artworkUrl
 *
 * @typedef {object} AudioPlayer
 * @property {() => Promise<void>} setUp Idempotent. Starts the player ahead of the first `load`.
 * @property {(track: Track, options: {startSec: number, playWhenReady: boolean, volume: number}) => Promise<void>} load
 *   Replaces the active track and drops the next. Resolves once the request is issued.
 * @property {(track: Track | null) => Promise<void>} setNextTrack
 *   A track with the active track's `url` plays without another download.
 * @property {(track: Track) => Promise<void>} prefetchTrack
 *   Buffers `track`. A later `setNextTrack` or `load` uses the result.
 * @property {() => Promise<void>} play
 * @property {() => Promise<void>} pause
 * @property {(positionSec: number) => Promise<void>} seekTo
 * @property {(volume: number) => Promise<void>} setVolume
 * @property {() => Promise<void>} reset Drops both tracks and the lock-screen controls.
 * @property {(listener: (event: {type: string}) => void) => () => void} subscribe
 */

export const START_BUFFER_SEC = 5;
export const PROGRESS_INTERVAL_SEC = 0.5;

/** Events about one track. Each carries its `trackId`. */
export const TrackEvent = {
  buffering: 'buffering',
  playing: 'playing',
  /** Also carries `positionSec`, `bufferedSec` and `durationSec`. */
  progress: 'progress',
  /** The system silenced the track and resumes it by itself, which `progress` shows. */
  suppressed: 'suppressed',
  /** The track became active, through `load` or because the previous one ended. */
  activated: 'activated',
  /** The track ended with no next track. */
  ended: 'ended',
  failed: 'failed',
};

/** Events from the operating system, the lock screen and headsets. */
export const SystemEvent = {
  /** The system paused the player, for example when headphones were unplugged. */
  paused: 'systemPaused',
  interruptionBegan: 'interruptionBegan',
  /** Carries `shouldResume`. */
  interruptionEnded: 'interruptionEnded',
  remotePlay: 'remotePlay',
  remotePause: 'remotePause',
  remoteNext: 'remoteNext',
  remotePrevious: 'remotePrevious',
  /** Carries `positionSec`. */
  remoteSeek: 'remoteSeek',
};

export function createEventEmitter() {
  const listeners = new Set();
  return {
    emit: event => listeners.forEach(listener => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

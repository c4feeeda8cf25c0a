import TrackPlayer, { Event, State } from 'react-native-track-player';

import { PROGRESS_INTERVAL_SEC } from '../../playback/audioPlayer';

export const SUPPRESSION_TIMEOUT_MS = 4 * PROGRESS_INTERVAL_SEC * 1000;

/**
 * During a call, ExoPlayer suppresses playback but still reports `Playing`;
 * only its progress events stop. The timeout fires in the foreground, which is
 * the only time that the result is visible.
 */
export function watchSuppression(onSuppressed) {
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(onSuppressed, SUPPRESSION_TIMEOUT_MS);
  }

  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, restartTimeout);
  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) =>
    state === State.Playing ? restartTimeout() : clearTimeout(timeoutId),
  );
}

import { Platform } from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
} from 'react-native-track-player';

import {
  PROGRESS_INTERVAL_SEC,
  START_BUFFER_SEC,
} from '../../playback/audioPlayer';

const PLAYER_OPTIONS = Platform.select({
  android: {
    playBuffer: START_BUFFER_SEC,
    // ExoPlayer keeps `minBuffer` seconds ahead, across the end of a track.
    minBuffer: 120,
    maxBuffer: 240,
    // Bytes, although the library documents kilobytes.
    maxCacheSize: 200 * 1024 * 1024,
    autoHandleInterruptions: true,
  },
  // The library's own handling resumes after a call even if the listener had
  // paused. `minBuffer` would turn off AVPlayer's recovery from stalls.
  ios: { autoHandleInterruptions: false },
});

const COMPACT_CAPABILITIES = [
  Capability.SkipToPrevious,
  Capability.Play,
  Capability.Pause,
  Capability.SkipToNext,
];

export async function setUpPlayer() {
  try {
    await TrackPlayer.setupPlayer(PLAYER_OPTIONS);
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  // Each call replaces all options, so this is the only one.
  await TrackPlayer.updateOptions({
    capabilities: [...COMPACT_CAPABILITIES, Capability.SeekTo],
    compactCapabilities: COMPACT_CAPABILITIES,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      // Seconds. Android 12 cannot restart a foreground service from the
      // background, so the service must outlast a short loss of signal.
      stopForegroundGracePeriod: 300,
    },
  });
}

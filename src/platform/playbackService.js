import TrackPlayer from 'react-native-track-player';

/**
 * Call once from the entry point, outside React. Android runs the service as a
 * headless task and can start it more than once.
 */
export function registerPlaybackService(audioPlayer) {
  TrackPlayer.registerPlaybackService(
    () => async () => audioPlayer.startRemoteControls(),
  );
}

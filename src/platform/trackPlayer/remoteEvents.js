import { Platform } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';

import { SystemEvent } from '../../playback/audioPlayer';

const REMOTE_BUTTON_EVENTS = {
  [Event.RemotePlay]: SystemEvent.remotePlay,
  [Event.RemotePause]: SystemEvent.remotePause,
  [Event.RemoteStop]: SystemEvent.remotePause,
  [Event.RemoteNext]: SystemEvent.remoteNext,
  [Event.RemotePrevious]: SystemEvent.remotePrevious,
};

/** iOS sends `{paused: true, permanent: true}` for an interruption that ended without resuming. */
const mapDuckEvent = ({ paused, permanent }) =>
  paused && !permanent
    ? { type: SystemEvent.interruptionBegan }
    : { type: SystemEvent.interruptionEnded, shouldResume: !paused };

/** Lock-screen and headset buttons only emit events; they never act on the player. */
export function forwardRemoteEvents(emit) {
  Object.entries(REMOTE_BUTTON_EVENTS).forEach(([event, type]) =>
    TrackPlayer.addEventListener(event, () => emit({ type })),
  );
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    emit({ type: SystemEvent.remoteSeek, positionSec: position }),
  );
  // On Android, ExoPlayer pauses and resumes around interruptions by itself.
  if (Platform.OS === 'ios') {
    TrackPlayer.addEventListener(Event.RemoteDuck, event =>
      emit(mapDuckEvent(event)),
    );
  }
}

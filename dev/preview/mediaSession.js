/* eslint-env browser */
import { SystemEvent } from '../../src/playback/audioPlayer';

const REMOTE_EVENT_TYPES = {
  play: SystemEvent.remotePlay,
  pause: SystemEvent.remotePause,
  nexttrack: SystemEvent.remoteNext,
  previoustrack: SystemEvent.remotePrevious,
  seekto: SystemEvent.remoteSeek,
};

export function forwardMediaSessionActions(emit) {
  Object.entries(REMOTE_EVENT_TYPES).forEach(([action, type]) =>
    navigator.mediaSession.setActionHandler(action, ({ seekTime }) =>
      emit({ type, positionSec: seekTime }),
    ),
  );
}

export function showMediaMetadata(track) {
  navigator.mediaSession.metadata =
    track &&
    new MediaMetadata({
      title: track.title,
      artist: track.artist,
      album: track.album,
      artwork: track.artworkUrl ? [{ src: track.artworkUrl }] : [],
    });
}

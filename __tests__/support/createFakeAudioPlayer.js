import { createEventEmitter, TrackEvent } from '../../src/playback/audioPlayer';

/**
 * An in-memory `AudioPlayer`. A track plays as soon as it is loaded, unless
 * `state.canLoad(track)` is false. Time passes only through the helpers.
 */
export function createFakeAudioPlayer() {
  const { emit, subscribe } = createEventEmitter();
  const state = {
    track: null,
    nextTrack: null,
    isPlaying: false,
    positionSec: 0,
    volume: 1,
    loadedTracks: [],
    prefetchedTracks: [],
    canLoad: () => true,
  };

  const emitTrackEvent = (type, fields) =>
    emit({ type, trackId: state.track.id, ...fields });

  function failTrack() {
    state.isPlaying = false;
    emitTrackEvent(TrackEvent.failed);
  }

  function startPlaying() {
    state.isPlaying = true;
    emitTrackEvent(TrackEvent.playing);
  }

  function activateTrack(track, { startSec, playWhenReady }) {
    Object.assign(state, {
      track,
      nextTrack: null,
      isPlaying: false,
      positionSec: startSec,
    });
    emitTrackEvent(TrackEvent.activated);
    if (!state.canLoad(track)) {
      failTrack();
    } else if (playWhenReady) {
      startPlaying();
    }
  }

  return {
    subscribe,
    async setUp() {},
    async load(track, options) {
      state.loadedTracks.push(track);
      state.volume = options.volume;
      activateTrack(track, options);
    },
    async setNextTrack(track) {
      state.nextTrack = track;
    },
    async prefetchTrack(track) {
      state.prefetchedTracks.push(track);
    },
    async play() {
      startPlaying();
    },
    async pause() {
      state.isPlaying = false;
    },
    async seekTo(positionSec) {
      state.positionSec = positionSec;
    },
    async setVolume(volume) {
      state.volume = volume;
    },
    async reset() {
      Object.assign(state, { track: null, nextTrack: null, isPlaying: false });
    },

    state,
    emit,
    failTrack,
    stallTrack: () => emitTrackEvent(TrackEvent.buffering),
    advanceTo(positionSec, { bufferedSec = positionSec + 30 } = {}) {
      const { durationSec } = state.track;
      state.positionSec = positionSec;
      emitTrackEvent(TrackEvent.progress, {
        positionSec,
        bufferedSec: Math.min(bufferedSec, durationSec),
        durationSec,
      });
    },
    finishTrack() {
      if (state.nextTrack) {
        activateTrack(state.nextTrack, { startSec: 0, playWhenReady: true });
      } else {
        state.isPlaying = false;
        emitTrackEvent(TrackEvent.ended);
      }
    },
  };
}

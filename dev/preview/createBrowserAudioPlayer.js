/* eslint-env browser */
import {
  createEventEmitter,
  SystemEvent,
  TrackEvent,
} from '../../src/playback/audioPlayer';
import { forwardMediaSessionActions, showMediaMetadata } from './mediaSession';
import {
  createStreamingAudio,
  getBufferedSec,
  hasStartBuffer,
} from './streamingAudio';

/**
 * The preview's `AudioPlayer`. Its elements are in the document, as
 * `audio[data-role=active]` and `audio[data-role=next]`.
 */
export function createBrowserAudioPlayer() {
  const { emit, subscribe } = createEventEmitter();
  let active = null;
  let nextTrack = null;
  let prefetchedAudio = null;
  let playWhenReady = false;
  let isStartPending = false;
  let volume = 1;

  const emitTrackEvent = (type, fields) =>
    emit({ type, trackId: active.track.id, ...fields });

  function playWhenBuffered() {
    const element = active?.audio.element;
    if (!playWhenReady || !isStartPending || !hasStartBuffer(element)) {
      return;
    }
    isStartPending = false;
    element.play().catch(error => {
      // Other rejections mean a newer command, or come with an `error` event.
      if (error.name === 'NotAllowedError') {
        emit({ type: SystemEvent.paused });
      }
    });
  }

  function startOrReportBuffering() {
    playWhenBuffered();
    if (playWhenReady && isStartPending) {
      emitTrackEvent(TrackEvent.buffering);
    }
  }

  function handleEnded() {
    if (nextTrack) {
      activateTrack(nextTrack, 0);
    } else {
      emitTrackEvent(TrackEvent.ended);
    }
  }

  function handlePause({ target }) {
    if (playWhenReady && target.paused && !target.ended && !target.error) {
      emit({ type: SystemEvent.paused });
    }
  }

  function listenToElement(element, signal) {
    const listeners = {
      playing: () => emitTrackEvent(TrackEvent.playing),
      waiting: () => emitTrackEvent(TrackEvent.buffering),
      error: () => emitTrackEvent(TrackEvent.failed),
      timeupdate: () =>
        emitTrackEvent(TrackEvent.progress, {
          positionSec: element.currentTime,
          bufferedSec: getBufferedSec(element),
          durationSec: Number.isFinite(element.duration) ? element.duration : 0,
        }),
      seeked: playWhenBuffered,
      ended: handleEnded,
      pause: handlePause,
    };
    Object.entries(listeners).forEach(([type, listener]) =>
      element.addEventListener(type, listener, { signal }),
    );
  }

  const createAudio = (track, startSec) =>
    createStreamingAudio(track, { startSec, onData: playWhenBuffered });

  /** Reusing an element that holds the track stands in for the native players' caches. */
  function takeAudio(track, startSec) {
    const canReuse = audio =>
      audio?.element.dataset.url === track.url && !audio.element.error;
    if (active?.audio.element.ended && canReuse(active.audio)) {
      return active.audio;
    }
    const audio = canReuse(prefetchedAudio)
      ? prefetchedAudio
      : createAudio(track, startSec);
    [active?.audio, prefetchedAudio]
      .filter(other => other !== audio)
      .forEach(other => other?.release());
    prefetchedAudio = null;
    return audio;
  }

  function activateTrack(track, startSec) {
    active?.abortController.abort();
    const audio = takeAudio(track, startSec);
    const { element } = audio;
    active = { track, audio, abortController: new AbortController() };
    isStartPending = true;
    nextTrack = null;
    element.dataset.role = 'active';
    element.volume = volume;
    if (element.currentTime !== startSec) {
      element.currentTime = startSec;
    }
    listenToElement(element, active.abortController.signal);
    showMediaMetadata(track);
    emitTrackEvent(TrackEvent.activated);
    startOrReportBuffering();
  }

  return {
    subscribe,
    async setUp() {
      forwardMediaSessionActions(emit);
    },
    async load(track, options) {
      ({ playWhenReady, volume } = options);
      activateTrack(track, options.startSec);
    },
    async setNextTrack(track) {
      nextTrack = track;
    },
    async prefetchTrack(track) {
      prefetchedAudio?.release();
      prefetchedAudio = createAudio(track, 0);
      prefetchedAudio.element.dataset.role = 'next';
    },
    async play() {
      playWhenReady = true;
      isStartPending = active.audio.element.paused;
      startOrReportBuffering();
    },
    async pause() {
      playWhenReady = false;
      active?.audio.element.pause();
    },
    async seekTo(positionSec) {
      active.audio.element.currentTime = positionSec;
    },
    async setVolume(newVolume) {
      volume = newVolume;
      if (active) {
        active.audio.element.volume = volume;
      }
    },
    async reset() {
      active?.abortController.abort();
      active?.audio.release();
      prefetchedAudio?.release();
      active = null;
      nextTrack = null;
      prefetchedAudio = null;
      playWhenReady = false;
      showMediaMetadata(null);
    },
  };
}

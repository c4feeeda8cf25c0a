/* eslint-env browser */
import {
  createEventEmitter,
  START_BUFFER_SEC,
  SystemEvent,
  TrackEvent,
} from '../../src/playback/audioPlayer';
import { forwardMediaSessionActions, showMediaMetadata } from './mediaSession';

// The element's `progress` event fires only every 350 ms.
const BUFFER_POLL_INTERVAL_MS = 10;

function getBufferedSec({ buffered, currentTime }) {
  for (let index = 0; index < buffered.length; index += 1) {
    if (
      buffered.start(index) <= currentTime + 1 &&
      currentTime <= buffered.end(index)
    ) {
      return buffered.end(index);
    }
  }
  return currentTime;
}

function hasStartBuffer(element) {
  const requiredSec = Math.min(
    element.currentTime + START_BUFFER_SEC,
    element.duration - 0.1,
  );
  return getBufferedSec(element) >= requiredSec;
}

function createAudioElement(url, role) {
  const element = new Audio(url);
  element.dataset.role = role;
  document.body.append(element);
  return element;
}

function releaseAudioElement(element) {
  element?.removeAttribute('src');
  element?.load();
  element?.remove();
}

/**
 * The preview's `AudioPlayer`. Its elements are in the document, as
 * `audio[data-role=active]` and `audio[data-role=next]`.
 */
export function createBrowserAudioPlayer() {
  const { emit, subscribe } = createEventEmitter();
  let active = null;
  let nextTrack = null;
  let prefetchedElement = null;
  let playWhenReady = false;
  let volume = 1;
  let bufferTimeoutId;

  const emitTrackEvent = (type, fields) =>
    emit({ type, trackId: active.track.id, ...fields });

  function playWhenBuffered() {
    clearTimeout(bufferTimeoutId);
    if (!playWhenReady || !active || active.element.error) {
      return;
    }
    const { element } = active;
    if (!hasStartBuffer(element)) {
      bufferTimeoutId = setTimeout(playWhenBuffered, BUFFER_POLL_INTERVAL_MS);
      return;
    }
    element.play().catch(error => {
      // Other rejections mean a newer command, or come with an `error` event.
      if (error.name === 'NotAllowedError') {
        emit({ type: SystemEvent.paused });
      }
    });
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
      ended: handleEnded,
      pause: handlePause,
    };
    Object.entries(listeners).forEach(([type, listener]) =>
      element.addEventListener(type, listener, { signal }),
    );
  }

  /** Reusing an element that holds `url` stands in for the native players' caches. */
  function takeElement(url) {
    const canReuse = element => element?.src === url && !element.error;
    if (active?.element.ended && canReuse(active.element)) {
      return active.element;
    }
    const element = canReuse(prefetchedElement)
      ? prefetchedElement
      : createAudioElement(url, 'active');
    [active?.element, prefetchedElement]
      .filter(other => other !== element)
      .forEach(releaseAudioElement);
    prefetchedElement = null;
    return element;
  }

  function activateTrack(track, startSec) {
    active?.abortController.abort();
    const element = takeElement(track.url);
    active = { track, element, abortController: new AbortController() };
    nextTrack = null;
    element.dataset.role = 'active';
    element.volume = volume;
    if (element.currentTime !== startSec) {
      element.currentTime = startSec;
    }
    listenToElement(element, active.abortController.signal);
    playWhenBuffered();
    showMediaMetadata(track);
    emitTrackEvent(TrackEvent.activated);
    if (!hasStartBuffer(element)) {
      emitTrackEvent(TrackEvent.buffering);
    }
  }

  return {
    subscribe,
    async setUp() {
      forwardMediaSessionActions(emit);
    },
    async load(track, options) {
      ({ playWhenReady, volume } = options);
      activateTrack(track, options.startSec);
      // The element issues its request from a later task.
      await new Promise(resolve => setTimeout(resolve, 10));
    },
    async setNextTrack(track) {
      nextTrack = track;
    },
    async prefetchTrack(track) {
      releaseAudioElement(prefetchedElement);
      prefetchedElement = createAudioElement(track.url, 'next');
    },
    async play() {
      playWhenReady = true;
      playWhenBuffered();
    },
    async pause() {
      playWhenReady = false;
      active?.element.pause();
    },
    async seekTo(positionSec) {
      active.element.currentTime = positionSec;
    },
    async setVolume(newVolume) {
      volume = newVolume;
      if (active) {
        active.element.volume = volume;
      }
    },
    async reset() {
      active?.abortController.abort();
      [active?.element, prefetchedElement].forEach(releaseAudioElement);
      active = null;
      nextTrack = null;
      prefetchedElement = null;
      playWhenReady = false;
      showMediaMetadata(null);
    },
  };
}

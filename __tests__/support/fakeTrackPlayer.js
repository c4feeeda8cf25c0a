import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * A stateful stand-in for react-native-track-player's native module, written
 * from its Kotlin and Swift sources, defects included. The library's own
 * JavaScript runs on top of it. Import this file before the library.
 */

const IS_IOS = Platform.OS === 'ios';
const eventNames = new Set();

export const native = {};

export function resetNativePlayer() {
  eventNames.forEach(name => DeviceEventEmitter.removeAllListeners(name));
  Object.assign(native, {
    setupOptions: null,
    options: null,
    isInBackground: false,
    isAudioFocusDenied: false,
    tracks: [],
    index: -1,
    state: 'none',
    playWhenReady: false,
    position: 0,
    initialBufferSec: 30,
    volume: 1,
    lockScreen: null,
    openedUrls: [],
  });
}

/** Events reach JavaScript after the call that caused them has returned. */
export function emitNativeEvent(name, payload) {
  Promise.resolve()
    .then(() => {})
    .then(() => DeviceEventEmitter.emit(name, payload));
}

export const getNativeTrack = () => native.tracks[native.index];

const createError = code => Object.assign(new Error(code), { code });

function setState(state) {
  if (state !== native.state) {
    native.state = state;
    emitNativeEvent('playback-state', { state });
  }
}

function updateState() {
  if (getNativeTrack() && native.state !== 'error') {
    setState(native.playWhenReady ? 'playing' : 'paused');
  }
}

export function setNativePlayWhenReady(playWhenReady) {
  if (playWhenReady !== native.playWhenReady) {
    native.playWhenReady = playWhenReady;
    emitNativeEvent('playback-play-when-ready-changed', { playWhenReady });
  }
  updateState();
}

function activateIndex(index) {
  const track = native.tracks[index];
  const isRecreated = IS_IOS && native.state === 'error';
  Object.assign(native, {
    index,
    // Defects: iOS keeps the failed track's position and forgets the volume.
    position: isRecreated ? native.position : 0,
    volume: isRecreated ? 1 : native.volume,
    // Defect: a track without usable artwork keeps the previous cover.
    lockScreen: {
      title: track.title,
      artwork:
        typeof track.artwork === 'number'
          ? native.lockScreen?.artwork
          : (track.artwork ?? native.lockScreen?.artwork),
    },
  });
  // Android reads a URL that it has already played from its disk cache.
  if (IS_IOS || !native.openedUrls.includes(track.url)) {
    native.openedUrls.push(track.url);
  }
  emitNativeEvent('playback-active-track-changed', { index, track });
  setState('loading');
  updateState();
}

export function finishNativeTrack() {
  if (native.index < native.tracks.length - 1) {
    activateIndex(native.index + 1);
  } else {
    setState('ended');
  }
}

export function failNativeTrack() {
  emitNativeEvent(
    'playback-error',
    IS_IOS
      ? { error: 'The operation couldn’t be completed.' }
      : { code: 'android-io-bad-http-status', message: 'Source error' },
  );
  setState('error');
}

const getProgress = () => ({
  position: native.position,
  duration: getNativeTrack().duration,
  buffered: native.position + native.initialBufferSec,
});

export function advanceNativePosition(position) {
  native.position = position;
  emitNativeEvent('playback-progress-updated', {
    ...getProgress(),
    track: native.index,
  });
}

function removeIndex(index) {
  native.tracks.splice(index, 1);
  if (index < native.index) {
    native.index -= 1;
  } else if (index === native.index && native.tracks.length > 0) {
    // Defect: removing the active track can play the first one.
    activateIndex(IS_IOS ? index % native.tracks.length : 0);
  }
}

const commands = {
  updateOptions(options) {
    native.options = options;
  },
  add(tracks, beforeIndex) {
    const index = beforeIndex === -1 ? native.tracks.length : beforeIndex;
    // Defect: iOS does not move its index in a one-track queue.
    const keepsIndex = IS_IOS && native.tracks.length === 1;
    native.tracks.splice(index, 0, ...tracks);
    if (native.index === -1) {
      activateIndex(0);
    } else if (index <= native.index && !keepsIndex) {
      native.index += tracks.length;
    }
  },
  load(track) {
    const index = Math.max(native.index, 0);
    native.tracks[index] = track;
    activateIndex(index);
  },
  // Defect: the index does not follow the active track.
  move: (fromIndex, toIndex) =>
    native.tracks.splice(toIndex, 0, ...native.tracks.splice(fromIndex, 1)),
  remove(indexes) {
    if (indexes.some(index => !native.tracks[index])) {
      throw createError('index_out_of_bounds');
    }
    [...indexes].sort((first, second) => second - first).forEach(removeIndex);
  },
  removeUpcomingTracks: () => native.tracks.splice(native.index + 1),
  skip(index) {
    if (!native.tracks[index]) {
      throw createError(IS_IOS ? 'index_out_of_bounds' : 'process_killed');
    }
    activateIndex(index);
  },
  play() {
    setNativePlayWhenReady(!native.isAudioFocusDenied);
  },
  pause: () => setNativePlayWhenReady(false),
  seekTo(position) {
    native.position = position;
  },
  setVolume(volume) {
    native.volume = volume;
  },
  reset() {
    Object.assign(native, { tracks: [], index: -1, lockScreen: null });
    setNativePlayWhenReady(false);
    setState('none');
  },
  getProgress,
  getPlayWhenReady: () => native.playWhenReady,
  getActiveTrackIndex: () => (native.index === -1 ? null : native.index),
};

async function setupPlayer(options) {
  if (native.setupOptions) {
    throw createError('player_already_initialized');
  }
  if (!IS_IOS && native.isInBackground) {
    throw createError('android_cannot_setup_player_in_background');
  }
  const { playBuffer = 0, minBuffer = 0, maxBuffer = 0 } = options;
  if (!IS_IOS && (minBuffer < playBuffer * 2 || maxBuffer < minBuffer)) {
    throw createError('min_buffer_error');
  }
  native.setupOptions = options;
}

const requireSetup =
  command =>
  async (...args) => {
    if (!native.setupOptions) {
      throw createError('player_not_initialized');
    }
    return command(...args);
  };

NativeModules.TrackPlayerModule = {
  ...Object.fromEntries(
    Object.entries(commands).map(([name, run]) => [name, requireSetup(run)]),
  ),
  setupPlayer,
  addListener() {},
  removeListeners() {},
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  CAPABILITY_SKIP_TO_NEXT: 'next',
  CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
};

Object.values(require('react-native-track-player').Event).forEach(name =>
  eventNames.add(name),
);

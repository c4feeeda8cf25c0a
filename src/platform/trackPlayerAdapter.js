import { Platform } from 'react-native';
import TrackPlayer, { Event, State } from 'react-native-track-player';

import {
  createEventEmitter,
  SystemEvent,
  TrackEvent,
} from '../playback/audioPlayer';
import { createDownloadCache } from './trackPlayer/downloadCache';
import {
  buildNativeTrack,
  replaceUpcomingTrack,
} from './trackPlayer/nativeQueue';
import { createPlayControl } from './trackPlayer/playControl';
import { forwardRemoteEvents } from './trackPlayer/remoteEvents';
import { setUpPlayer } from './trackPlayer/setUpPlayer';
import { watchSuppression } from './trackPlayer/suppression';

const IS_IOS = Platform.OS === 'ios';

// The error state covers `PlaybackError`, whose payload differs by platform.
const TRACK_EVENTS_BY_STATE = {
  [State.Playing]: TrackEvent.playing,
  [State.Buffering]: TrackEvent.buffering,
  // Android also passes through this state between two gapless tracks.
  [State.Loading]: IS_IOS ? TrackEvent.buffering : undefined,
  [State.Ended]: TrackEvent.ended,
  [State.Error]: TrackEvent.failed,
};

/** @returns {import('../playback/audioPlayer').AudioPlayer & {startRemoteControls: () => void}} */
export function createTrackPlayerAdapter() {
  const { emit, subscribe } = createEventEmitter();
  const tracksById = new Map();
  // Follows the player's events, so a late event keeps the id of the track that sent it.
  let activeTrack = null;
  // Follows the commands too, which run ahead of the events.
  let loadedUrl = null;
  let nativeNextTrack = null;
  // iOS would download a queued copy of the active track again, so it rewinds instead.
  let repeatTrack = null;
  let setUpPromise = null;
  let hasRemoteControls = false;

  const playControl = createPlayControl({
    onSystemPause: () => emit({ type: SystemEvent.paused }),
  });
  // On Android, ExoPlayer buffers the next track and has its own disk cache.
  const downloadCache = IS_IOS
    ? createDownloadCache({ getActiveCacheKey: () => activeTrack?.cacheKey })
    : null;

  function emitTrackEvent(type, fields) {
    if (activeTrack) {
      emit({ type, trackId: activeTrack.id, ...fields });
    }
  }

  function registerTrack(track) {
    tracksById.set(track.id, track);
    return buildNativeTrack(track, downloadCache?.findFileUri(track));
  }

  function activateTrack(track) {
    activeTrack = track;
    loadedUrl = track.url;
    tracksById.delete(track.id);
    emitTrackEvent(TrackEvent.activated);
  }

  function handleStateChange({ state }) {
    if (
      state === State.Ended &&
      repeatTrack &&
      repeatTrack.url === activeTrack?.url
    ) {
      const track = repeatTrack;
      repeatTrack = null;
      playControl.rewind().catch(() => emitTrackEvent(TrackEvent.failed));
      activateTrack(track);
      return;
    }
    if (state === State.Error && activeTrack) {
      playControl.cancelPlay();
      downloadCache?.removeTrack(activeTrack);
    }
    if (TRACK_EVENTS_BY_STATE[state]) {
      emitTrackEvent(TRACK_EVENTS_BY_STATE[state]);
    }
  }

  TrackPlayer.addEventListener(Event.PlaybackState, handleStateChange);
  TrackPlayer.addEventListener(
    Event.PlaybackActiveTrackChanged,
    ({ track }) => {
      if (tracksById.has(track?.id)) {
        activateTrack(tracksById.get(track.id));
      }
    },
  );
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, progress =>
    emitTrackEvent(TrackEvent.progress, {
      positionSec: progress.position,
      bufferedSec: progress.buffered,
      durationSec: progress.duration,
    }),
  );
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, event => {
    if (!event.playWhenReady) {
      playControl.detectSystemPause();
    }
  });
  if (!IS_IOS) {
    watchSuppression(() => emitTrackEvent(TrackEvent.suppressed));
  }

  function setUp() {
    setUpPromise ??= setUpPlayer().catch(error => {
      setUpPromise = null;
      throw error;
    });
    return setUpPromise;
  }

  /** The library rejects every call until it is set up. */
  const withSetUp =
    command =>
    async (...args) => {
      await setUp();
      await command(...args);
    };

  function forgetTracks() {
    tracksById.clear();
    nativeNextTrack = null;
    repeatTrack = null;
  }

  async function load(track, options) {
    forgetTracks();
    loadedUrl = track.url;
    // Native calls run in the order issued, so none waits for a round trip.
    await Promise.all([
      playControl.prepareLoad(options),
      TrackPlayer.removeUpcomingTracks(),
      TrackPlayer.load(registerTrack(track)),
      // Also at 0: iOS applies a failed track's position to the next one loaded.
      TrackPlayer.seekTo(options.startSec),
      // After a failure, iOS creates a new AVPlayer at full volume.
      TrackPlayer.setVolume(options.volume),
    ]);
    if (options.playWhenReady) {
      await playControl.play();
    }
  }

  async function setNextTrack(track) {
    repeatTrack = IS_IOS && track?.url === loadedUrl ? track : null;
    const nativeTrack = track && !repeatTrack ? registerTrack(track) : null;
    // Replacing a track with itself would discard what ExoPlayer has buffered.
    const isQueued =
      nativeTrack &&
      nativeTrack.id === nativeNextTrack?.id &&
      nativeTrack.url === nativeNextTrack.url;
    if (!isQueued) {
      nativeNextTrack = nativeTrack;
      await replaceUpcomingTrack(nativeTrack);
    }
  }

  async function reset() {
    forgetTracks();
    activeTrack = null;
    playControl.cancelPlay();
    await TrackPlayer.reset();
    downloadCache?.clear();
  }

  return {
    subscribe,
    setUp,
    load: withSetUp(load),
    setNextTrack: withSetUp(setNextTrack),
    prefetchTrack: async track => downloadCache?.downloadTrack(track),
    play: withSetUp(playControl.play),
    pause: withSetUp(playControl.pause),
    seekTo: withSetUp(positionSec => {
      playControl.updateStartPosition(positionSec);
      return TrackPlayer.seekTo(positionSec);
    }),
    setVolume: withSetUp(volume => TrackPlayer.setVolume(volume)),
    reset: withSetUp(reset),
    startRemoteControls() {
      if (!hasRemoteControls) {
        hasRemoteControls = true;
        forwardRemoteEvents(emit);
      }
    },
  };
}

import { TrackEvent } from './audioPlayer';
import { getCurrentEntry } from './queue';

const MAX_RECENT_SONG_COUNT = 20;
/** Long enough to download a five-minute song at 64 kbps over a 400 kbps link. */
const PREFETCH_WINDOW_SEC = 90;
const PREFETCH_DEADLINE_SEC = 20;
const SAFE_BUFFER_SEC = 15;

/** Until the deadline, the next song waits for the current one to have a safe buffer. */
function isPrefetchDue({ positionSec, bufferedSec, durationSec }) {
  const remainingSec = durationSec - positionSec;
  return (
    remainingSec <= PREFETCH_DEADLINE_SEC ||
    (remainingSec <= PREFETCH_WINDOW_SEC &&
      bufferedSec - positionSec >= SAFE_BUFFER_SEC)
  );
}

/** Returns the listener for `TrackEvent`s. It ignores those of replaced tracks. */
export function createTrackEventHandler({
  store,
  progressStore,
  driver,
  transport,
  navigation,
  recovery,
  sleepTimer,
  persistence,
}) {
  function recordRecentSong() {
    const state = store.getState();
    const { song } = getCurrentEntry(state);
    if (state.recentSongs[0]?.id !== song.id) {
      const otherSongs = state.recentSongs.filter(({ id }) => id !== song.id);
      store.setState({
        recentSongs: [song, ...otherSongs].slice(0, MAX_RECENT_SONG_COUNT),
      });
    }
  }

  function handleProgress({ positionSec, bufferedSec, durationSec }) {
    transport.setSuppressed(false);
    if (transport.isProgressReliable()) {
      progressStore.setState({
        positionSec,
        bufferedSec,
        // Players report 0 until they know the duration.
        ...(durationSec > 0 && { durationSec }),
      });
      recordRecentSong();
      recovery.handleProgress(positionSec);
      persistence.savePositionIfDue();
      if (isPrefetchDue(progressStore.getState())) {
        driver.prefetchNextTrack();
      }
    }
    sleepTimer.update();
  }

  const activeTrackHandlers = {
    [TrackEvent.buffering]: () => transport.setBuffering(true),
    [TrackEvent.playing]: () => {
      transport.setBuffering(false);
      recordRecentSong();
    },
    [TrackEvent.suppressed]: () => transport.setSuppressed(true),
    [TrackEvent.progress]: handleProgress,
    [TrackEvent.ended]: () => navigation.handleSongEnd(null),
    [TrackEvent.failed]: recovery.handleFailure,
  };

  return function handleTrackEvent(event) {
    const queuedTrack = driver.findQueuedTrack(event.trackId);
    if (event.type === TrackEvent.activated && queuedTrack) {
      navigation.handleSongEnd(queuedTrack);
    } else if (event.trackId && event.trackId === driver.getActiveTrack()?.id) {
      activeTrackHandlers[event.type]?.(event);
    }
  };
}

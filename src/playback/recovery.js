import { playbackStrings } from '../strings/playback';
import { getCurrentEntry, getNextEntry, markSongWithdrawn } from './queue';

const MAX_ATTEMPTS_PER_SONG = 3;
const MAX_CONSECUTIVE_FAILED_SONGS = 3;
/** Playing this far past a failure shows that the stream works again. */
const RECOVERED_AFTER_SEC = 10;

/** Retries, skips or stops after a stream fails. No step waits on a timer. */
export function createRecovery({
  store,
  progressStore,
  networkStore,
  driver,
  transport,
  navigation,
  session,
  api,
  toasts,
  overlays,
}) {
  let failure = null;
  let failedSongCount = 0;
  let latestDiagnosis = null;

  /** Neither native player reports the HTTP status, so a HEAD request reads it. */
  async function diagnoseFailure(track) {
    if (!networkStore.getState().isOnline) {
      return 'unreachable';
    }
    const status = track && (await api.streams.getStreamStatus(track.stream));
    if (status === 410) {
      return 'withdrawn';
    }
    if (status === 401) {
      return session.renewStreamToken().then(
        () => 'failed',
        () => 'unreachable',
      );
    }
    const isServerSuspect = status === null || status >= 500;
    return isServerSuspect && !(await api.streams.isServerReachable())
      ? 'unreachable'
      : 'failed';
  }

  /** Returns false, and pauses, when there is no other entry to go to. */
  function skipCurrentEntry() {
    const state = store.getState();
    const nextEntry = getNextEntry(state);
    if (!nextEntry || nextEntry.id === state.currentEntryId) {
      transport.pause();
      return false;
    }
    navigation.selectEntry(nextEntry, {
      shouldPlay: transport.getPlayWhenReady(),
    });
    return true;
  }

  function handleWithdrawnSong(song) {
    store.setState(state => ({
      ...markSongWithdrawn(state, song.id),
      recentSongs: state.recentSongs.filter(({ id }) => id !== song.id),
    }));
    toasts.show({ message: playbackStrings.songWithdrawn(song.title) });
    skipCurrentEntry();
  }

  function handleFailedSong(song) {
    failure = null;
    failedSongCount += 1;
    const isSkipped =
      failedSongCount < MAX_CONSECUTIVE_FAILED_SONGS && skipCurrentEntry();
    if (!isSkipped) {
      failedSongCount = 0;
      transport.pause();
    }
    toasts.show({
      message: isSkipped
        ? playbackStrings.songSkipped(song.title)
        : playbackStrings.songFailed(song.title),
      action: {
        label: playbackStrings.reportProblem,
        onPress: () => overlays.open('reportProblem', { song }),
      },
    });
  }

  function handleFailedAttempt(entry) {
    failure = {
      entryId: entry.id,
      attemptCount:
        failure?.entryId === entry.id ? failure.attemptCount + 1 : 1,
      positionSec: progressStore.getState().positionSec,
    };
    if (failure.attemptCount < MAX_ATTEMPTS_PER_SONG) {
      transport.load();
    } else {
      handleFailedSong(entry.song);
    }
  }

  async function handleFailure() {
    const entry = getCurrentEntry(store.getState());
    const track = driver.getActiveTrack();
    driver.discardTrack();
    transport.revertRecentSystemPause();
    transport.setBuffering(true);
    // A stalled track, or the previous song if the load never began, could still make sound.
    driver.pause();

    const diagnosis = diagnoseFailure(track);
    latestDiagnosis = diagnosis;
    const cause = await diagnosis;
    const isObsolete =
      diagnosis !== latestDiagnosis ||
      driver.hasTrack() ||
      store.getState().currentEntryId !== entry.id;
    if (isObsolete) {
      return;
    }
    if (cause === 'withdrawn') {
      handleWithdrawnSong(entry.song);
    } else if (cause === 'unreachable') {
      transport.markServerUnreachable();
    } else if (transport.getPlayWhenReady()) {
      handleFailedAttempt(entry);
    }
  }

  function handleProgress(positionSec) {
    const isRecovered =
      failure?.entryId !== store.getState().currentEntryId ||
      positionSec >= failure.positionSec + RECOVERED_AFTER_SEC;
    if (isRecovered) {
      failure = null;
      failedSongCount = 0;
    }
  }

  store.subscribe((state, previousState) => {
    if (state.queueId !== previousState.queueId) {
      failedSongCount = 0;
    }
  });

  return { handleFailure, handleProgress };
}

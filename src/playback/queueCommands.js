import { playbackStrings } from '../strings/playback';
import { createId } from './createId';
import * as queue from './queue';

const { MAX_QUEUE_LENGTH } = queue;

/** The longest that rendering and persistence wait for the stream request to leave. */
const MAX_RENDER_DELAY_MS = 60;

const createEntry = song => ({ id: createId(), song });

/** The listener's edits to the queue, with their toasts. */
export function createQueueCommands({ store, transport, navigation, toasts }) {
  const showMessage = message => toasts.show({ message });

  function showUnavailable(songs) {
    if (songs.length > 0) {
      showMessage(
        songs.length === 1
          ? playbackStrings.songWithdrawn(songs[0].title)
          : playbackStrings.nothingPlayable,
      );
    }
  }

  async function playSongs(songs, { startIndex, sourceTitle = null } = {}) {
    const allEntries = songs.map(createEntry);
    const entries = allEntries.filter(entry => queue.isPlayable(entry.song));
    const startEntry = allEntries[startIndex];
    if (entries.length === 0 || (startEntry && !entries.includes(startEntry))) {
      showUnavailable(startEntry ? [startEntry.song] : songs);
      return;
    }
    const { isShuffled } = store.getState();
    const newQueue = queue.createQueue(entries, { startEntry, isShuffled });

    const resumeNotifications = store.suspendNotifications();
    const timeoutId = setTimeout(resumeNotifications, MAX_RENDER_DELAY_MS);
    await navigation.selectEntry(queue.getCurrentEntry(newQueue), {
      shouldPlay: true,
      stateChanges: { ...newQueue, sourceTitle, queueId: createId() },
    });
    clearTimeout(timeoutId);
    resumeNotifications();

    if (entries.length > MAX_QUEUE_LENGTH) {
      showMessage(playbackStrings.queueFull(MAX_QUEUE_LENGTH));
    }
  }

  /** Applies an insertion; the first entry of an empty queue becomes current. */
  async function applyInsertion(stateChanges) {
    if (store.getState().currentEntryId === null) {
      await navigation.selectEntry(stateChanges.entries[0], {
        shouldPlay: false,
        stateChanges,
      });
    } else {
      store.setState(stateChanges);
    }
  }

  async function addSongs(songs, insertEntries, formatMessage) {
    const state = store.getState();
    const playableSongs = songs.filter(queue.isPlayable);
    const addedSongs = playableSongs.slice(
      0,
      MAX_QUEUE_LENGTH - state.entries.length,
    );
    if (playableSongs.length === 0) {
      showUnavailable(songs);
    } else if (addedSongs.length === 0) {
      showMessage(playbackStrings.queueFull(MAX_QUEUE_LENGTH));
    } else {
      showMessage(
        addedSongs.length < playableSongs.length
          ? playbackStrings.queuePartlyAdded(
              addedSongs.length,
              MAX_QUEUE_LENGTH,
            )
          : formatMessage(addedSongs),
      );
      await applyInsertion({
        ...insertEntries(state, addedSongs.map(createEntry)),
        ...(state.entries.length === 0 && {
          queueId: createId(),
          sourceTitle: null,
        }),
      });
    }
  }

  function undoRemoval(queueId, entry, indexes) {
    const state = store.getState();
    if (state.queueId !== queueId || queue.findEntry(state, entry.id)) {
      return;
    }
    if (state.entries.length >= MAX_QUEUE_LENGTH) {
      showMessage(playbackStrings.queueFull(MAX_QUEUE_LENGTH));
    } else {
      applyInsertion(queue.restoreEntry(state, entry, indexes));
    }
  }

  function removeCurrentEntry(state, stateChanges) {
    const nextEntry = queue.getNextEntry(state);
    const hasNextEntry =
      nextEntry !== null && nextEntry.id !== state.currentEntryId;
    const replacement = hasNextEntry ? nextEntry : stateChanges.entries.at(-1);
    if (replacement) {
      return navigation.selectEntry(replacement, {
        shouldPlay: hasNextEntry && transport.getPlayWhenReady(),
        stateChanges,
      });
    }
    navigation.saveResumePosition();
    store.setState({
      ...stateChanges,
      currentEntryId: null,
      repeatCount: null,
      sleepTimer: null,
    });
    return transport.reset();
  }

  async function removeEntry(entryId) {
    const state = store.getState();
    const entry = queue.findEntry(state, entryId);
    if (!entry) {
      return;
    }
    const indexes = queue.getEntryIndexes(state, entryId);
    const stateChanges = queue.removeEntry(state, entryId);
    toasts.show({
      message: playbackStrings.removedFromQueue(entry.song.title),
      action: {
        label: playbackStrings.undo,
        onPress: () => undoRemoval(state.queueId, entry, indexes),
      },
    });
    if (entryId === state.currentEntryId) {
      await removeCurrentEntry(state, stateChanges);
    } else {
      store.setState(stateChanges);
    }
  }

  return {
    playSongs,
    removeEntry,
    playNext: songs =>
      addSongs(songs, queue.insertAfterCurrent, playbackStrings.addedNext),
    addToQueue: songs =>
      addSongs(songs, queue.appendEntries, playbackStrings.addedToQueue),
    moveEntry: (entryId, toIndex) =>
      store.setState(state => queue.moveEntry(state, entryId, toIndex)),
    toggleShuffle: () =>
      store.setState(state =>
        state.isShuffled
          ? queue.unshuffleQueue(state)
          : queue.shuffleQueue(state),
      ),
  };
}

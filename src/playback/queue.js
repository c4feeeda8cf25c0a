/**
 * Pure operations on the queue. `entries` is always the playing order, also
 * under shuffle; `unshuffledEntryIds` then holds the order to return to.
 * Each operation returns only queue fields, ready to merge into the store.
 */

export const MAX_QUEUE_LENGTH = 500;

export const EMPTY_QUEUE = {
  entries: [],
  currentEntryId: null,
  isShuffled: false,
  unshuffledEntryIds: [],
};

export const isPlayable = song => song.status !== 'withdrawn';

const getIds = entries => entries.map(entry => entry.id);

const insertAt = (items, index, newItems) => [
  ...items.slice(0, index),
  ...newItems,
  ...items.slice(index),
];

function shuffleItems(items, random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}

export const findEntryIndex = (queue, entryId) =>
  queue.entries.findIndex(entry => entry.id === entryId);

export const findEntry = (queue, entryId) =>
  queue.entries.find(entry => entry.id === entryId) ?? null;

export const getCurrentEntry = queue => findEntry(queue, queue.currentEntryId);

function findPlayableEntry(queue, step) {
  const { entries, currentEntryId, repeatMode } = queue;
  const currentIndex = findEntryIndex(queue, currentEntryId);
  for (let distance = 1; distance <= entries.length; distance += 1) {
    const index = currentIndex + step * distance;
    const entry =
      repeatMode === 'all'
        ? entries[(index + entries.length) % entries.length]
        : entries[index];
    if (entry && isPlayable(entry.song)) {
      return entry;
    }
  }
  return null;
}

/** Passes over withdrawn songs, and wraps when `queue.repeatMode` is 'all'. */
export const getNextEntry = queue => findPlayableEntry(queue, 1);

export const getPreviousEntry = queue => findPlayableEntry(queue, -1);

/** Puts the current entry, if there is one, first and the rest in random order. */
export function shuffleQueue(queue, random = Math.random) {
  const isCurrent = entry => entry.id === queue.currentEntryId;
  const entries = [
    ...queue.entries.filter(isCurrent),
    ...shuffleItems(
      queue.entries.filter(entry => !isCurrent(entry)),
      random,
    ),
  ];
  return {
    entries,
    currentEntryId: entries[0]?.id ?? null,
    isShuffled: true,
    unshuffledEntryIds: getIds(queue.entries),
  };
}

export function unshuffleQueue(queue) {
  const entriesById = new Map(queue.entries.map(entry => [entry.id, entry]));
  return {
    entries: queue.unshuffledEntryIds.map(id => entriesById.get(id)),
    isShuffled: false,
    unshuffledEntryIds: [],
  };
}

/**
 * Without `startEntry`, playback starts at the first entry, after any shuffle.
 * A list over the limit is cut to a range that contains `startEntry`.
 */
export function createQueue(allEntries, { startEntry, isShuffled, random }) {
  const offset = Math.max(
    0,
    Math.min(
      allEntries.indexOf(startEntry),
      allEntries.length - MAX_QUEUE_LENGTH,
    ),
  );
  const entries = allEntries.slice(offset, offset + MAX_QUEUE_LENGTH);
  return isShuffled
    ? shuffleQueue({ entries, currentEntryId: startEntry?.id }, random)
    : {
        ...EMPTY_QUEUE,
        entries,
        currentEntryId: (startEntry ?? entries[0]).id,
      };
}

function insertEntries(queue, newEntries, { index, unshuffledIndex }) {
  return {
    entries: insertAt(queue.entries, index, newEntries),
    unshuffledEntryIds: queue.isShuffled
      ? insertAt(queue.unshuffledEntryIds, unshuffledIndex, getIds(newEntries))
      : [],
  };
}

/** The indexes of an entry in both orders. */
export const getEntryIndexes = (queue, entryId) => ({
  index: findEntryIndex(queue, entryId),
  unshuffledIndex: queue.unshuffledEntryIds.indexOf(entryId),
});

export function insertAfterCurrent(queue, newEntries) {
  const current = getEntryIndexes(queue, queue.currentEntryId);
  return insertEntries(queue, newEntries, {
    index: current.index + 1,
    unshuffledIndex: current.unshuffledIndex + 1,
  });
}

export function appendEntries(queue, newEntries) {
  const index = queue.entries.length;
  return insertEntries(queue, newEntries, { index, unshuffledIndex: index });
}

/** Reverses `removeEntry`, given the earlier result of `getEntryIndexes`. */
export const restoreEntry = (queue, entry, indexes) =>
  insertEntries(queue, [entry], indexes);

/** The caller selects another current entry when it removes the current one. */
export const removeEntry = (queue, entryId) => ({
  entries: queue.entries.filter(entry => entry.id !== entryId),
  unshuffledEntryIds: queue.unshuffledEntryIds.filter(id => id !== entryId),
});

export function moveEntry(queue, entryId, toIndex) {
  const entry = findEntry(queue, entryId);
  const otherEntries = queue.entries.filter(other => other !== entry);
  return {
    entries: entry
      ? insertAt(otherEntries, Math.max(0, toIndex), [entry])
      : queue.entries,
  };
}

export const markSongWithdrawn = (queue, songId) => ({
  entries: queue.entries.map(entry =>
    entry.song.id === songId
      ? { ...entry, song: { ...entry.song, status: 'withdrawn' } }
      : entry,
  ),
});

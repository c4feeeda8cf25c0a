import { buildOutboxKey } from '../storage/keys';

/**
 * @typedef {object} PendingChange
 * @property {string} id Sent as the Idempotency-Key.
 * @property {string} kind The method of the library API that sends it.
 * @property {object} payload
 * @property {string} createdAt
 * @property {number} attempts The number of failed attempts to send it.
 */

/** One user's unsent changes, oldest first. Each update is stored before `onUpdate` runs. */
export function createOutbox({ userId, storage, createUuid, onUpdate }) {
  const storageKey = buildOutboxKey(userId);
  /** @type {PendingChange[]} */
  let changes = storage.read(storageKey) ?? [];

  function saveChanges(nextChanges) {
    if (nextChanges.length === 0) {
      storage.remove(storageKey);
    } else {
      storage.write(storageKey, nextChanges);
    }
    changes = nextChanges;
    onUpdate();
  }

  return {
    getChanges: () => changes,

    append(kind, payload) {
      const createdAt = new Date().toISOString();
      saveChanges([
        ...changes,
        { id: createUuid(), kind, payload, createdAt, attempts: 0 },
      ]);
    },

    recordFailure(failedChange) {
      saveChanges(
        changes.map(change =>
          change.id === failedChange.id
            ? { ...change, attempts: change.attempts + 1 }
            : change,
        ),
      );
    },

    /**
     * Removes an accepted change. Later changes that were based on the same playlist version move
     * to `newVersion`, so that a device never conflicts with itself.
     */
    acknowledge({ id, payload: { playlistId, version } }, newVersion) {
      const hasSameBase = ({ payload }) =>
        version !== undefined &&
        payload.playlistId === playlistId &&
        payload.version === version;
      saveChanges(
        changes
          .filter(change => change.id !== id)
          .map(change =>
            hasSameBase(change)
              ? {
                  ...change,
                  payload: { ...change.payload, version: newVersion },
                }
              : change,
          ),
      );
    },

    /** Removes a rejected change. The edits of a playlist that was never created go with it. */
    discard({ id, kind, payload }) {
      const isDependent = change =>
        kind === 'createPlaylist' &&
        change.payload.playlistId === payload.playlistId;
      saveChanges(
        changes.filter(change => change.id !== id && !isDependent(change)),
      );
    },
  };
}

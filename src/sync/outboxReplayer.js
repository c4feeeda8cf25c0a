import { calculateBackoffMs } from './backoff';
import {
  confirmChange,
  getAcceptanceMessage,
  getRejectionMessage,
  isRejection,
} from './changeResults';
import { getResource } from './projection';

/** Sends an outbox to the server in order, one change at a time. */
export function createOutboxReplayer({
  outbox,
  cache,
  api,
  queryClient,
  toasts,
  networkStore,
}) {
  // Aborting also stops a request that is waiting for a token, which could be the next user's.
  const abortController = new AbortController();
  const { signal } = abortController;
  const sentChangeIds = new Set();
  let isReplaying = false;
  let retryTimer;

  function showMessage(message) {
    if (message) {
      toasts.show({ message });
    }
  }

  async function sendChange({ id, kind, payload }) {
    sentChangeIds.add(id);
    try {
      const options = { idempotencyKey: id, signal };
      return { response: await api.library[kind](payload, options) };
    } catch (error) {
      if (kind === 'deletePlaylist' && error.code === 'not_found') {
        return { response: null };
      }
      if (isRejection(error)) {
        return { rejection: error };
      }
      throw error;
    }
  }

  async function replayChange(change) {
    // The response is merged into the confirmed data, which must exist by then.
    await cache.ensureLoaded(getResource(change));
    const { response, rejection } = await sendChange(change);
    if (!signal.aborted) {
      await cache.cancelFetches(change);
    }
    if (signal.aborted) {
      return;
    }
    if (rejection) {
      showMessage(getRejectionMessage(change, rejection));
      outbox.discard(change);
    } else {
      showMessage(getAcceptanceMessage(change, response));
      cache.applyConfirmedChange(confirmChange(change, response));
      outbox.acknowledge(change, response?.version);
    }
  }

  function getNextChange() {
    const canSend = !signal.aborted && networkStore.getState().isOnline;
    return canSend ? outbox.getChanges()[0] : undefined;
  }

  async function refreshAffectedData(changes) {
    const resources = new Set(changes.map(getResource));
    const playlistIds = new Set(
      changes.flatMap(change => change.payload.playlistId ?? []),
    );
    if (resources.has('ratings')) {
      queryClient.invalidateQueries({
        queryKey: ['catalogue', 'topRatedSongs'],
      });
    }
    await Promise.all([...resources].map(cache.refreshResource));
    playlistIds.forEach(cache.refreshPlaylist);
  }

  async function replayOutbox() {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    clearTimeout(retryTimer);
    const completedChanges = [];
    let change;
    try {
      while ((change = getNextChange())) {
        await replayChange(change);
        completedChanges.push(change);
      }
    } catch (error) {
      if (!signal.aborted) {
        const delayMs = Math.max(
          calculateBackoffMs(change.attempts + 1),
          (error.retryAfterSec ?? 0) * 1000,
        );
        retryTimer = setTimeout(replayOutbox, delayMs);
        outbox.recordFailure(change);
      }
    } finally {
      isReplaying = false;
    }
    if (!signal.aborted) {
      refreshAffectedData(completedChanges);
    }
  }

  return {
    replayOutbox,

    /** True, once, for the id of a change that this device sent. */
    consumeSentChangeId: changeId => sentChangeIds.delete(changeId),

    stop() {
      abortController.abort();
      clearTimeout(retryTimer);
    },
  };
}

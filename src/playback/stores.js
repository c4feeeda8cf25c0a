import { createStore } from 'zustand/vanilla';

import { EMPTY_QUEUE } from './queue';

export const INITIAL_STATE = {
  ...EMPTY_QUEUE,
  queueId: null,
  sourceTitle: null,
  repeatMode: 'off',
  repeatCount: null,
  sleepTimer: null,
  volume: 1,
  recentSongs: [],
  status: 'idle',
};

export const INITIAL_PROGRESS = {
  positionSec: 0,
  bufferedSec: 0,
  durationSec: 0,
};

/**
 * A zustand store whose subscribers can be held back. `getState` is always
 * current; subscribers get one notification when the last suspension ends.
 */
export function createSuspendableStore(initialState) {
  const store = createStore(() => initialState);
  const publishedStore = createStore(() => initialState);
  let suspensionCount = 0;

  function publishState() {
    if (suspensionCount === 0) {
      publishedStore.setState(store.getState(), true);
    }
  }
  store.subscribe(publishState);

  return {
    ...store,
    subscribe: publishedStore.subscribe,
    /** Returns an idempotent function that ends this suspension. */
    suspendNotifications() {
      let isSuspended = true;
      suspensionCount += 1;
      return function resumeNotifications() {
        if (isSuspended) {
          isSuspended = false;
          suspensionCount -= 1;
          publishState();
        }
      };
    },
  };
}

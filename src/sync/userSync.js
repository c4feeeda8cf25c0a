import { createEventSocket } from './eventSocket';
import { createLibraryCache } from './libraryCache';
import { createOutbox } from './outbox';
import { createOutboxReplayer } from './outboxReplayer';
import { projectResource, RESOURCES } from './projection';

// The server records a change's time shortly before the change becomes visible.
const COMMIT_MARGIN_MS = 10_000;

/** Synchronises one user's library from sign-in until `stop()`, and publishes it to `store`. */
export function startUserSync(userId, dependencies) {
  const { store, queryClient, networkStore, appState } = dependencies;
  const storeOptions = { ...dependencies, userId, onUpdate: publishState };
  const outbox = createOutbox(storeOptions);
  const cache = createLibraryCache(storeOptions);
  const replayer = createOutboxReplayer({ ...dependencies, outbox, cache });
  const socket = createEventSocket({ ...dependencies, onEvent: handleEvent });

  let refreshedAt = Date.now();

  function publishState() {
    const changes = outbox.getChanges();
    const projected = Object.fromEntries(
      RESOURCES.map(resource => [
        resource,
        projectResource(resource, cache.read(resource), changes),
      ]),
    );
    const favouriteIds = new Set(projected.favourites?.map(song => song.id));
    store.setState({ userId, changes, favouriteIds, ...projected });
  }

  function refreshLibrary() {
    refreshedAt = Date.now();
    RESOURCES.forEach(resource => cache.refreshResource(resource));
  }

  function refreshReports() {
    queryClient.invalidateQueries({ queryKey: ['reports'] });
  }

  /** A change between the last refresh and the socket's `ready` event produced no event. */
  function mayHaveMissedChange(libraryUnchangedSec) {
    const refreshAgeMs = Date.now() - refreshedAt + COMMIT_MARGIN_MS;
    return cache.hasFailedFetch() || libraryUnchangedSec * 1000 <= refreshAgeMs;
  }

  function handleEvent({ type, resource, changeId, libraryUnchangedSec }) {
    if (type === 'ready') {
      replayer.replayOutbox();
      if (mayHaveMissedChange(libraryUnchangedSec)) {
        refreshLibrary();
      }
      refreshReports();
    } else if (type === 'reports') {
      refreshReports();
    } else if (type === 'library' && !replayer.consumeSentChangeId(changeId)) {
      cache.refreshResource(resource);
    }
  }

  const shouldListen = () =>
    networkStore.getState().isOnline && appState.isActive();

  function updateConnections() {
    replayer.replayOutbox();
    if (shouldListen()) {
      socket.open();
    } else {
      socket.close();
    }
  }

  function handleEnvironmentChange() {
    if (shouldListen()) {
      refreshLibrary();
    }
    updateConnections();
  }

  cache.start();
  publishState();
  updateConnections();
  const subscriptions = [
    networkStore.subscribe((state, previousState) => {
      if (
        state.isOnline !== previousState.isOnline ||
        state.isCellular !== previousState.isCellular
      ) {
        handleEnvironmentChange();
      }
    }),
    appState.subscribe(handleEnvironmentChange),
  ];

  return {
    userId,
    cache,

    submitChange(kind, payload) {
      outbox.append(kind, payload);
      replayer.replayOutbox();
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      socket.close();
      replayer.stop();
      cache.stop();
    },
  };
}

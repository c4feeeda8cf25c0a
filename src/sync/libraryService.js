import { createStore } from 'zustand/vanilla';
import { createFeedbackCommands } from './feedbackCommands';
import { createQueryOptionsBuilder } from './libraryQueries';
import { createPlaylistCommands } from './playlistCommands';
import { startUserSync } from './userSync';

/** A resource is undefined until it has loaded or has a pending change. */
const SIGNED_OUT_STATE = {
  userId: null,
  changes: [],
  playlists: undefined,
  favourites: undefined,
  favouriteIds: new Set(),
  ratings: undefined,
  reactions: undefined,
};

/**
 * The signed-in user's library. `store` holds the server's state with pending changes applied;
 * the commands are documented in playlistCommands.js and feedbackCommands.js.
 */
export function createLibraryService(dependencies) {
  const { session, api } = dependencies;
  const store = createStore(() => SIGNED_OUT_STATE);
  const buildQueryOptions = createQueryOptionsBuilder(api);
  let userSync = null;

  function handleSessionState({ status, user }) {
    const userId = status === 'signedIn' ? user.id : null;
    if (userId === (userSync?.userId ?? null)) {
      return;
    }
    userSync?.stop();
    userSync = null;
    store.setState(SIGNED_OUT_STATE);
    if (userId) {
      const syncDependencies = { ...dependencies, store, buildQueryOptions };
      userSync = startUserSync(userId, syncDependencies);
    }
  }

  session.store.subscribe(handleSessionState);

  const commandDependencies = {
    ...dependencies,
    store,
    getCache: () => userSync?.cache,
    submitChange: (kind, payload) => userSync?.submitChange(kind, payload),
  };

  return {
    store,
    buildQueryOptions,
    ...createPlaylistCommands(commandDependencies),
    ...createFeedbackCommands(commandDependencies),
    /** Ends requests, timers and the socket, and leaves stored data as it is. */
    stop: () => userSync?.stop(),
  };
}

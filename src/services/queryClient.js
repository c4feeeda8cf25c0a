import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { isTransientError } from '../api/ApiError';
import { persistCatalogueQueries } from '../storage/cataloguePersistence';
import { persistLibraryQueries } from '../storage/libraryPersistence';

const MAX_RETRY_COUNT = 2;
const DEFAULT_STALE_TIME_MS = 60_000;

function connectManagers({ networkStore, appState }) {
  onlineManager.setEventListener(setOnline => {
    setOnline(networkStore.getState().isOnline);
    return networkStore.subscribe(state => setOnline(state.isOnline));
  });
  focusManager.setEventListener(setFocused => appState.subscribe(setFocused));
}

/** A query client whose cache, in memory and on disk, belongs to the signed-in user. */
export function createQueryClient({
  session,
  networkStore,
  appState,
  storage,
}) {
  connectManagers({ networkStore, appState });

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A mutation fails visibly when offline. Changes that can wait go through the outbox instead.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(['library'], { gcTime: Infinity });

  let subscriptions = [];
  session.store.subscribe(({ user }, previousState) => {
    if (user?.id === previousState.user?.id) {
      return;
    }
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    queryClient.clear();
    if (user) {
      const options = { queryClient, storage, appState, userId: user.id };
      subscriptions = [
        persistLibraryQueries(options),
        persistCatalogueQueries(options),
      ];
    }
  });

  return queryClient;
}

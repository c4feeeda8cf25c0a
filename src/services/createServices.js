import { createAccountsApi, createAuthApi } from '../api/accounts';
import { createCatalogueApi } from '../api/catalogue';
import {
  createAuthenticatedHttpClient,
  createPublicHttpClient,
} from '../api/httpClient';
import { createLibraryApi } from '../api/library';
import { createReportsApi } from '../api/reports';
import { createSongDetailsApi } from '../api/songDetails';
import { createStreamsApi } from '../api/streams';
import { createSession } from '../auth/session';
import { createPlaybackController } from '../playback/controller';
import { clearCatalogueQueries } from '../storage/cataloguePersistence';
import { createJsonStorage } from '../storage/jsonStorage';
import { createLibraryService } from '../sync/libraryService';
import { createNetworkStore } from './networkStore';
import { createOverlays } from './overlays';
import { createPreferences } from './preferences';
import { createQueryClient } from './queryClient';
import { createToasts } from './toasts';

/** Wires every service. One instance serves both the React tree and the headless playback service. */
export function createServices({ platformAdapters: platform, apiBaseUrl }) {
  const { appState } = platform;
  const storage = createJsonStorage(platform.keyValueStore);
  const preferences = createPreferences(storage);
  const networkStore = createNetworkStore(platform.network);
  const toasts = createToasts();
  const overlays = createOverlays();

  const httpOptions = { apiBaseUrl, adapter: platform.httpAdapter };
  const publicHttp = createPublicHttpClient(httpOptions);
  const authApi = createAuthApi(publicHttp);
  const session = createSession({
    authApi,
    secureStore: platform.secureStore,
    storage,
  });
  const http = createAuthenticatedHttpClient({ ...httpOptions, session });
  const api = {
    auth: authApi,
    accounts: createAccountsApi(http),
    catalogue: createCatalogueApi(http),
    songDetails: createSongDetailsApi(http),
    reports: createReportsApi(http),
    streams: createStreamsApi(publicHttp),
    library: createLibraryApi(http),
  };

  const deviceContext = { session, networkStore, appState, storage };
  const queryClient = createQueryClient(deviceContext);
  const playback = createPlaybackController({
    ...deviceContext,
    audioPlayer: platform.audioPlayer,
    api,
    apiBaseUrl,
    toasts,
    overlays,
  });
  const library = createLibraryService({
    ...deviceContext,
    api,
    apiBaseUrl,
    queryClient,
    toasts,
    createUuid: platform.createUuid,
    createWebSocket: platform.createWebSocket,
  });

  session.store.subscribe(({ status }) => {
    if (status === 'signedOut') {
      overlays.close();
      preferences.update({ recentSearches: [] });
    }
  });
  session.restore();

  return {
    platform,
    apiBaseUrl,
    api,
    queryClient,
    session,
    preferences,
    networkStore,
    toasts,
    overlays,
    playback,
    library,
    clearCatalogueCache: () => clearCatalogueQueries({ queryClient, storage }),
  };
}

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addAccount, issueTokens } from '../../dev/fakeApi/routes/accounts';
import { extractCredentials } from '../../src/auth/tokenManager';
import { createServices } from '../../src/services/createServices';
import { STORAGE_KEYS } from '../../src/storage/keys';
import { registerCleanup } from './cleanup';
import { createFakeNetwork, createTestAdapters } from './createTestAdapters';

export const TEST_API_BASE_URL = 'https://api.manjira.test';

export const TEST_ACCOUNT = {
  displayName: 'Meera',
  email: 'meera@example.com',
  password: 'bhajan108',
};

function storeRememberedSession(adapters, authResponse) {
  adapters.keyValueStore.setString(
    STORAGE_KEYS.rememberedUser,
    JSON.stringify(authResponse.user),
  );
  adapters.secureStore.write(JSON.stringify(extractCredentials(authResponse)));
}

/**
 * The real services over in-memory adapters and the fake API, in which TEST_ACCOUNT exists.
 * Other options replace platform adapters. The result adds `fakeApi` and `toastLog`.
 */
export function createTestServices({
  isSignedIn = true,
  isOnline = true,
  fakeApi = createFakeApi(),
  ...adapterOverrides
} = {}) {
  const adapters = createTestAdapters({
    network: createFakeNetwork({ isOnline }),
    httpAdapter: fakeApi.adapter,
    ...adapterOverrides,
  });
  fakeApi.setReachable(adapters.network.getState().isOnline);
  adapters.network.subscribe(state => fakeApi.setReachable(state.isOnline));

  const user =
    fakeApi.state.accounts[0]?.user ?? addAccount(fakeApi.state, TEST_ACCOUNT);
  if (isSignedIn) {
    storeRememberedSession(adapters, issueTokens(fakeApi.state, user));
  }

  const services = createServices({
    platformAdapters: adapters,
    apiBaseUrl: TEST_API_BASE_URL,
  });

  // Retries run at once, and no garbage collection timer outlives the test.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, retryDelay: 0, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  const toastLog = [];
  services.toasts.subscribe(toast => toastLog.push(toast));
  // Signing out stops every service's timers and sockets.
  registerCleanup(() => services.session.signOut('expired'));

  return { ...services, fakeApi, toastLog };
}

/** Simulates a process restart: new services over the same storage and server. */
export function relaunchServices({ platform, fakeApi }, options) {
  return createTestServices({
    isSignedIn: false,
    fakeApi,
    keyValueStore: platform.keyValueStore,
    secureStore: platform.secureStore,
    ...options,
  });
}

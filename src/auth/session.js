import { createStore } from 'zustand/vanilla';
import { buildOutboxKey, STORAGE_KEYS, USER_KEY_PREFIX } from '../storage/keys';
import { createCredentialStore } from './credentialStore';
import {
  createSignedOutError,
  createTokenManager,
  extractCredentials,
} from './tokenManager';

export function createSession({ authApi, secureStore, storage }) {
  const store = createStore(() => ({
    status: 'restoring',
    user: null,
    signOutReason: null,
  }));
  const credentialStore = createCredentialStore(secureStore);
  const signOutListeners = new Set();
  let tokenManager = null;
  let isRemembered = false;

  function getTokenManager() {
    if (!tokenManager) {
      throw createSignedOutError();
    }
    return tokenManager;
  }

  function removeUserData() {
    storage.listKeys(USER_KEY_PREFIX).forEach(storage.remove);
  }

  function saveUser(user) {
    if (isRemembered) {
      storage.write(STORAGE_KEYS.rememberedUser, user);
    }
  }

  /** Replaces the signed-in user's profile. A late response for an earlier account is ignored. */
  function updateUser(user) {
    if (user.id === store.getState().user?.id) {
      saveUser(user);
      store.setState({ user });
    }
  }

  function startSession(user, tokenOptions) {
    tokenManager = createTokenManager({
      authApi,
      writeCredentials: credentials =>
        isRemembered && credentialStore.write(credentials),
      onUserReceived: updateUser,
      onExpired: () => endSession('expired'),
      ...tokenOptions,
    });
    store.setState({ status: 'signedIn', user, signOutReason: null });
  }

  /** @param {'requested' | 'expired' | 'deleted'} reason */
  function endSession(reason) {
    if (!tokenManager) {
      return;
    }
    const userId = store.getState().user.id;
    tokenManager
      .close()
      .then(token => reason === 'requested' && token && authApi.logOut(token))
      // Signing out must work offline. The token is erased here and expires on the server.
      .catch(() => {});
    tokenManager = null;
    credentialStore.remove();

    store.setState({ status: 'signedOut', user: null, signOutReason: reason });
    signOutListeners.forEach(listener => listener({ reason, userId }));
    removeUserData();
    if (reason !== 'expired') {
      storage.remove(buildOutboxKey(userId));
    }
  }

  async function acceptAuthResponse(response, rememberMe) {
    const credentials = extractCredentials(response);
    isRemembered = rememberMe;
    if (rememberMe) {
      await credentialStore.write(credentials);
    }
    removeUserData();
    saveUser(response.user);
    startSession(response.user, {
      initialAccessToken: response.accessToken,
      readCredentials: async () => credentials,
    });
  }

  return {
    store,
    updateUser,

    /** Settles `status` synchronously from the stored profile, without waiting for keychain or network. */
    restore() {
      const user = storage.read(STORAGE_KEYS.rememberedUser);
      isRemembered = user !== null;
      if (isRemembered) {
        startSession(user, { readCredentials: credentialStore.read });
        // Loading now keeps the keychain off the first tap. After a failure the next use reads again.
        tokenManager.loadCredentials().catch(() => {});
      } else {
        // An unremembered session leaves its cache behind, and the iOS keychain survives an uninstall.
        removeUserData();
        credentialStore.remove();
        store.setState({ status: 'signedOut' });
      }
    },

    signIn: async ({ rememberMe, ...fields }) =>
      acceptAuthResponse(await authApi.logIn(fields), rememberMe),
    createAccount: async ({ rememberMe, ...fields }) =>
      acceptAuthResponse(await authApi.register(fields), rememberMe),
    signOut: (reason = 'requested') => endSession(reason),

    getAccessToken: async () => getTokenManager().getAccessToken(),
    refreshTokens: async () => getTokenManager().refreshTokens(),
    getStreamToken: async () => getTokenManager().getStreamToken(),
    renewStreamToken: async () => getTokenManager().renewStreamToken(),

    onSignOut(listener) {
      signOutListeners.add(listener);
      return () => signOutListeners.delete(listener);
    },
  };
}

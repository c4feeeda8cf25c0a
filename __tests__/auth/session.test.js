import { waitFor } from '@testing-library/react-native';
import { buildOutboxKey, USER_KEY_PREFIX } from '../../src/storage/keys';
import { buildSongs } from '../support/builders';
import { createDeferred } from '../support/createDeferred';
import {
  createTestServices,
  relaunchServices,
  TEST_ACCOUNT,
} from '../support/createTestServices';

const getStatus = services => services.session.store.getState().status;

const listUserKeys = ({ platform }) =>
  platform.keyValueStore
    .getAllKeys()
    .filter(key => key.startsWith(USER_KEY_PREFIX));

async function signIn(rememberMe = true) {
  const services = createTestServices({ isSignedIn: false });
  await services.session.signIn({ ...TEST_ACCOUNT, rememberMe });
  return services;
}

describe('remember me', () => {
  test('on: a relaunch is signed in synchronously, even offline', async () => {
    const services = await signIn(true);

    const relaunched = relaunchServices(services, { isOnline: false });

    expect(relaunched.session.store.getState()).toMatchObject({
      status: 'signedIn',
      user: { email: TEST_ACCOUNT.email },
    });
  });

  test('on: no token is written to the key-value store', async () => {
    const { platform, session } = await signIn(true);

    await session.refreshTokens();

    const { getAllKeys, getString } = platform.keyValueStore;
    expect(getAllKeys().map(getString).join()).not.toMatch(
      /(access|refresh|stream)-/,
    );
  });

  test('off: the keychain stays empty, also after a refresh', async () => {
    const { platform, session } = await signIn(false);

    await session.refreshTokens();

    expect(await platform.secureStore.read()).toBeNull();
  });

  test('off: a relaunch is signed out, with no data left behind', async () => {
    const services = await signIn(false);
    services.queryClient.setQueryData(['catalogue', 'songs'], ['cached']);

    const relaunched = relaunchServices(services);

    expect(getStatus(relaunched)).toBe('signedOut');
    expect(listUserKeys(relaunched)).toEqual([]);
  });
});

describe('keychain', () => {
  test('a read error keeps the session, and the next request reads again', async () => {
    const services = await signIn();
    let isLocked = true;
    const { secureStore } = services.platform;
    const relaunched = relaunchServices(services, {
      secureStore: {
        ...secureStore,
        read: () =>
          isLocked ? Promise.reject(new Error('locked')) : secureStore.read(),
      },
    });
    await expect(relaunched.api.accounts.getUser()).rejects.toMatchObject({
      code: 'secure_store_unavailable',
    });

    isLocked = false;

    await expect(relaunched.api.accounts.getUser()).resolves.toMatchObject({
      email: TEST_ACCOUNT.email,
    });
  });

  test('a stored profile without a stored token returns to signed out', async () => {
    const services = await signIn();
    await services.platform.secureStore.remove();

    const relaunched = relaunchServices(services);

    await waitFor(() => expect(getStatus(relaunched)).toBe('signedOut'));
  });

  test('a token that survived an uninstall is erased', async () => {
    const { secureStore } = (await signIn()).platform;

    createTestServices({ isSignedIn: false, secureStore });

    await waitFor(async () => expect(await secureStore.read()).toBeNull());
  });
});

describe('sign-out', () => {
  test('clears tokens, queue, cache and recent searches', async () => {
    const services = await signIn();
    const { session, playback, preferences, queryClient, platform } = services;
    await playback.playSongs(buildSongs(2));
    queryClient.setQueryData(['catalogue', 'songs'], ['cached']);
    preferences.update({ recentSearches: ['aarti'] });

    session.signOut();

    await waitFor(async () =>
      expect(await platform.secureStore.read()).toBeNull(),
    );
    expect(playback.store.getState().entries).toEqual([]);
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(preferences.store.getState().recentSearches).toEqual([]);
    expect(listUserKeys(services)).toEqual([]);
  });

  test('keeps the theme', async () => {
    const services = await signIn();
    services.preferences.update({ theme: 'dark' });

    services.session.signOut();

    const { preferences } = relaunchServices(services);
    expect(preferences.store.getState().theme).toBe('dark');
  });

  test('revokes the refresh token on the server', async () => {
    const { session, fakeApi } = await signIn();

    session.signOut();

    await waitFor(() => expect(fakeApi.state.refreshTokens.size).toBe(0));
  });

  test('works offline', async () => {
    const services = await signIn();
    services.platform.network.setState({ isOnline: false });

    services.session.signOut();

    expect(getStatus(relaunchServices(services))).toBe('signedOut');
  });

  test('is not undone by a refresh that was in flight', async () => {
    const { session, fakeApi, platform } = await signIn();
    const response = createDeferred();
    fakeApi.intercept('POST', '/auth/refresh', (request, forward) => {
      const result = forward();
      session.signOut();
      return response.promise.then(() => result);
    });
    const refresh = session.refreshTokens();

    response.resolve();

    await expect(refresh).rejects.toMatchObject({ code: 'signed_out' });
    expect(await platform.secureStore.read()).toBeNull();
  });

  test.each([
    ['requested', false],
    ['deleted', false],
    ['expired', true],
  ])('with reason %s keeps the outbox: %s', async (reason, isKept) => {
    const { session, library, platform } = await signIn();
    const outboxKey = buildOutboxKey(session.store.getState().user.id);
    platform.network.setState({ isOnline: false });
    library.createPlaylist('Morning puja');

    session.signOut(reason);

    expect(platform.keyValueStore.getAllKeys().includes(outboxKey)).toBe(
      isKept,
    );
  });
});

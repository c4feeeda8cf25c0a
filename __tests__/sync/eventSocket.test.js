import { createTestServices } from '../support/createTestServices';
import {
  createLibraryServer,
  holdResponses,
  setOnline,
  startDevice,
} from '../support/libraryFixtures';

let server, device;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createLibraryServer();
  device = await startDevice(server);
});

const getSockets = () =>
  device.platform.createWebSocket.mock.results.map(result => result.value);
const getSocket = () => getSockets().at(-1);
const getPlaylistName = () => device.library.store.getState().playlists[0].name;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function receiveEvent(event) {
  getSocket().onmessage({ data: JSON.stringify(event) });
  await flushPromises();
}

async function closeFromServer(code, waitMs) {
  getSocket().onclose({ code });
  await jest.advanceTimersByTimeAsync(waitMs);
}

test('sends the token in the first message, not in the URL', async () => {
  await getSocket().onopen();

  const accessToken = await device.session.getAccessToken();
  expect(getSocket().url).toBe('wss://api.manjira.test/me/events');
  expect(getSocket().send.mock.calls).toEqual([
    [JSON.stringify({ accessToken })],
  ]);
});

test.each([
  { type: 'ready', libraryUnchangedSec: 0 },
  { type: 'library', resource: 'playlists' },
])('refetches on a $type event', async event => {
  server.playlist.name = 'Kirtan';

  await receiveEvent(event);

  expect(getPlaylistName()).toBe('Kirtan');
});

test('skips the refetch when the library last changed before it was fetched', async () => {
  await receiveEvent({ type: 'ready', libraryUnchangedSec: 3600 });

  expect(server.fakeApi.findRequests('GET', '/me/playlists')).toHaveLength(1);
});

test('refetches an unchanged library whose last fetch failed', async () => {
  const stopIntercepting = server.fakeApi.intercept(
    'GET',
    '/me/playlists',
    () => null,
  );
  device = createTestServices({ fakeApi: server.fakeApi });
  await jest.advanceTimersByTimeAsync(10_000);
  stopIntercepting();

  await receiveEvent({ type: 'ready', libraryUnchangedSec: 3600 });

  expect(getPlaylistName()).toBe('Aarti');
});

test('an event during the first fetch is not missed', async () => {
  const { fakeApi, playlist } = server;
  const releaseResponses = holdResponses(fakeApi, 'GET', '/me/playlists');
  device = createTestServices({ fakeApi });
  await flushPromises();
  playlist.name = 'Kirtan';

  await receiveEvent({ type: 'library', resource: 'playlists' });
  releaseResponses();
  await flushPromises();

  expect(getPlaylistName()).toBe('Kirtan');
});

test('ignores the echo of its own change', async () => {
  device.library.toggleFavourite(server.songs[0]);
  const changeId = device.library.store.getState().changes[0].id;
  await flushPromises();
  const requestCount = server.fakeApi.requests.length;

  await receiveEvent({ type: 'library', resource: 'favourites', changeId });

  expect(server.fakeApi.requests).toHaveLength(requestCount);
});

test('invalidates reports on a reports event', async () => {
  device.queryClient.setQueryData(['reports'], []);

  await receiveEvent({ type: 'reports' });

  expect(device.queryClient.getQueryState(['reports']).isInvalidated).toBe(
    true,
  );
});

test('reconnects with a growing delay', async () => {
  await closeFromServer(1006, 1000);
  await closeFromServer(1006, 2000);

  await closeFromServer(1006, 1999);
  expect(getSockets()).toHaveLength(3);
  await jest.advanceTimersByTimeAsync(2001);
  expect(getSockets()).toHaveLength(4);
});

test('replaces a socket that never becomes ready', async () => {
  await jest.advanceTimersByTimeAsync(16_000);

  expect(getSockets()).toHaveLength(2);
  expect(getSockets()[0].close).toHaveBeenCalled();
});

test('keeps a ready socket open', async () => {
  await receiveEvent({ type: 'ready' });

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getSockets()).toHaveLength(1);
});

test('refreshes its token after close code 4401', async () => {
  const rejectedToken = await device.session.getAccessToken();
  await closeFromServer(4401, 1000);

  await getSocket().onopen();

  const { accessToken } = JSON.parse(getSocket().send.mock.lastCall[0]);
  expect(accessToken).not.toBe(rejectedToken);
});

test.each([
  ['in the background', () => device.platform.appState.setActive(false)],
  ['offline', () => setOnline(device, false)],
  ['after sign-out', () => device.session.signOut()],
])('closes and stays closed %s', async (_, changeState) => {
  changeState();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getSockets()).toHaveLength(1);
  expect(getSocket().close).toHaveBeenCalled();
});

test('reopens in the foreground', () => {
  device.platform.appState.setActive(false);

  device.platform.appState.setActive(true);

  expect(getSockets()).toHaveLength(2);
});

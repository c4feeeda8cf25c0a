import { waitFor } from '@testing-library/react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import { addAccount } from '../../dev/fakeApi/routes/accounts';
import { getUserLibrary } from '../../dev/fakeApi/routes/libraryState';
import { buildSong } from '../support/builders';
import { createFakeNetwork } from '../support/createTestAdapters';
import { relaunchServices, TEST_ACCOUNT } from '../support/createTestServices';
import {
  createLibraryServer,
  getIds,
  getShownSongs,
  getToastMessages,
  holdResponses,
  loseNextResponse,
  openPlaylist,
  setOnline,
  startDevice,
  waitForSync,
} from '../support/libraryFixtures';

const PLAYLIST_PATH = '/me/playlists/{playlistId}';
const FAVOURITE_PATH = '/me/favourites/{songId}';

let fakeApi, songs, serverLibrary, playlist, device, library;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ fakeApi, songs, serverLibrary, playlist } = createLibraryServer());
  device = await startDevice({ fakeApi });
  library = device.library;
  await openPlaylist(device, playlist.id);
});

const getChanges = services => services.library.store.getState().changes;
const countFavouriteRequests = () =>
  fakeApi.findRequests('PUT', FAVOURITE_PATH).length;

test('Acceptance check 10: Offline playlist change', async () => {
  setOnline(device, false);
  library.addSongsToPlaylist(playlist.id, [songs[3]]);
  expect(getChanges(device)).toHaveLength(1);

  setOnline(device, true);
  await waitForSync(device);

  expect(playlist.songIds).toContain(songs[3].id);
  expect(device.platform.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringContaining('outbox'),
  );
});

test('a lost acknowledgement neither repeats a change nor conflicts', async () => {
  loseNextResponse(fakeApi, 'PATCH', PLAYLIST_PATH);

  library.renamePlaylist(playlist.id, 'Kirtan');
  library.movePlaylistSong(playlist.id, songs[2].id, 0);
  await waitForSync(device);

  expect(fakeApi.findRequests('PATCH', PLAYLIST_PATH)).toHaveLength(2);
  expect(playlist).toMatchObject({ name: 'Kirtan', version: 3 });
  expect(getToastMessages(device)).toEqual([]);
});

test('a fetch from before an acknowledgement does not undo the change', async () => {
  const releaseResponses = holdResponses(fakeApi, 'GET', '/me/favourites');
  device.platform.appState.setActive(true);
  await jest.advanceTimersByTimeAsync(0);
  // The held second change keeps the replay, and so its closing refetch, from finishing.
  holdResponses(fakeApi, 'PATCH', PLAYLIST_PATH);
  library.toggleFavourite(songs[0]);
  library.renamePlaylist(playlist.id, 'Kirtan');
  await waitFor(() => expect(getChanges(device)).toHaveLength(1));

  releaseResponses();
  await jest.advanceTimersByTimeAsync(0);

  expect(library.store.getState().favourites).toEqual([songs[0]]);
});

test('a kill during replay loses and repeats nothing', async () => {
  const releaseResponses = holdResponses(fakeApi, 'PATCH', PLAYLIST_PATH);
  library.renamePlaylist(playlist.id, 'Kirtan');
  library.addSongsToPlaylist(playlist.id, [songs[3]]);
  await waitFor(() => expect(playlist.name).toBe('Kirtan'));
  library.stop();
  releaseResponses();

  const relaunched = relaunchServices(device);
  expect(getChanges(relaunched)).toHaveLength(2);
  await waitForSync(relaunched);

  expect(playlist.version).toBe(2);
  expect(playlist.songIds).toEqual(getIds(songs.slice(0, 4)));
  expect(getToastMessages(relaunched)).toEqual([]);
});

test('an offline relaunch shows a change that was acknowledged but never refetched', async () => {
  holdResponses(fakeApi, 'GET', '/me/playlists');
  library.removeSongFromPlaylist(playlist.id, songs[0].id);
  await waitFor(() => expect(getChanges(device)).toEqual([]));
  library.stop();

  const network = createFakeNetwork({ isOnline: false });
  const relaunched = relaunchServices(device, { network });

  expect(getShownSongs(relaunched, playlist.id)).toEqual(songs.slice(1, 3));
});

test('an acknowledged rating invalidates Top Rated', async () => {
  const queryKey = ['catalogue', 'topRatedSongs', null, 50];
  device.queryClient.setQueryData(queryKey, []);

  library.rateSong(songs[0], 5);
  await waitForSync(device);

  expect(device.queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test('a rejected change is dropped alone, with a message', async () => {
  library.toggleFavourite(songs[0]);
  library.toggleFavourite(buildSong());
  library.toggleFavourite(songs[1]);
  await waitForSync(device);

  expect(library.store.getState().favourites).toEqual([songs[1], songs[0]]);
  expect(getToastMessages(device)).toEqual([
    'One of your changes couldn’t be saved',
  ]);
});

test.each([401, 408, 429, 500, 503])('status %i is retried', async status => {
  const stopFailing = fakeApi.intercept('PUT', FAVOURITE_PATH, () =>
    respondWithError(status, 'failure'),
  );
  library.toggleFavourite(songs[0]);
  await waitFor(() => expect(getChanges(device)[0].attempts).toBe(1));

  stopFailing();
  await waitForSync(device);

  expect(serverLibrary.favouriteIds).toEqual([songs[0].id]);
});

test('retries back off exponentially', async () => {
  fakeApi.intercept('PUT', FAVOURITE_PATH, () => null);

  library.toggleFavourite(songs[0]);
  await jest.advanceTimersByTimeAsync(31_000);

  // With jitter, the delays are 1, 2, 4, 8, 16 and 32 seconds, or down to half of that.
  expect([6, 7]).toContain(countFavouriteRequests());
});

test('a retry waits for Retry-After', async () => {
  fakeApi.intercept('PUT', FAVOURITE_PATH, () => ({
    ...respondWithError(429, 'rate_limited'),
    headers: { 'retry-after': '30' },
  }));

  library.toggleFavourite(songs[0]);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(countFavouriteRequests()).toBe(1);
});

test('returning to the foreground retries at once', async () => {
  loseNextResponse(fakeApi, 'PUT', FAVOURITE_PATH);
  library.toggleFavourite(songs[0]);
  await jest.advanceTimersByTimeAsync(0);

  device.platform.appState.setActive(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getChanges(device)).toEqual([]);
});

describe('when the session ends with a pending change', () => {
  const signIn = account =>
    device.session.signIn({ ...account, rememberMe: true });

  function endSessionWithPendingChange(reason) {
    setOnline(device, false);
    library.toggleFavourite(songs[0]);
    device.session.signOut(reason);
    setOnline(device, true);
  }

  test('an expiry keeps it for the same user', async () => {
    endSessionWithPendingChange('expired');

    await signIn(TEST_ACCOUNT);
    await waitForSync(device);

    expect(serverLibrary.favouriteIds).toEqual([songs[0].id]);
  });

  test('another account neither sees nor sends it', async () => {
    const account = { ...TEST_ACCOUNT, email: 'other@example.com' };
    const user = addAccount(fakeApi.state, account);
    endSessionWithPendingChange('expired');

    await signIn(account);
    expect(library.store.getState().favouriteIds.size).toBe(0);
    await waitForSync(device);

    expect(getUserLibrary(fakeApi.state, user.id).favouriteIds).toEqual([]);
    expect(library.store.getState().playlists).toEqual([]);
  });

  test('a requested sign-out discards it', async () => {
    endSessionWithPendingChange('requested');

    await signIn(TEST_ACCOUNT);
    await waitForSync(device);

    expect(serverLibrary.favouriteIds).toEqual([]);
  });

  test('a late acknowledgement stores nothing', async () => {
    const releaseResponses = holdResponses(fakeApi, 'PUT', FAVOURITE_PATH);
    library.toggleFavourite(songs[0]);
    await waitFor(() => expect(countFavouriteRequests()).toBe(1));
    device.session.signOut('requested');

    releaseResponses();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.platform.keyValueStore.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/outbox|library/),
    );
  });
});

import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addAccount } from '../../dev/fakeApi/routes/accounts';
import { getUserLibrary } from '../../dev/fakeApi/routes/libraryState';
import { addPlaylist } from '../../dev/fakeApi/routes/playlists';
import { projectSongs } from '../../src/sync/projection';
import { buildSongs } from './builders';
import { createTestServices, TEST_ACCOUNT } from './createTestServices';

export const getIds = items => items.map(item => item.id);

/** A fake API with `songCount` songs, whose one user has a playlist of the first three. */
export function createLibraryServer(songCount = 5) {
  const fakeApi = createFakeApi();
  const songs = buildSongs(songCount);
  // The server's copies are separate objects, because it updates their counters.
  fakeApi.state.songs.push(...songs.map(song => ({ ...song })));
  const user = addAccount(fakeApi.state, TEST_ACCOUNT);
  const serverLibrary = getUserLibrary(fakeApi.state, user.id);
  const playlist = addPlaylist(serverLibrary, {
    id: randomUUID(),
    name: 'Aarti',
    songIds: getIds(songs.slice(0, 3)),
  });
  return { fakeApi, songs, serverLibrary, playlist };
}

export function waitForSync({ library, queryClient }) {
  return waitFor(
    () => {
      expect(library.store.getState().changes).toEqual([]);
      expect(queryClient.isFetching()).toBe(0);
    },
    { interval: 1 },
  );
}

/** Signs in on a new device and waits for the library to load. */
export async function startDevice({ fakeApi }, options) {
  const device = createTestServices({ fakeApi, ...options });
  await waitForSync(device);
  return device;
}

function buildPlaylistOptions({ library }, playlistId) {
  const { userId } = library.store.getState();
  return library.buildQueryOptions(userId, 'playlists', playlistId);
}

/** Fetches a playlist's songs, as its screen does. */
export function openPlaylist(device, playlistId) {
  const options = buildPlaylistOptions(device, playlistId);
  return device.queryClient.query(options).catch(() => {});
}

export function getShownSongs(device, playlistId) {
  const { queryKey } = buildPlaylistOptions(device, playlistId);
  const detail = device.queryClient.getQueryData(queryKey);
  const { changes } = device.library.store.getState();
  return projectSongs(playlistId, detail?.songs, changes);
}

export const setOnline = ({ platform }, isOnline) =>
  platform.network.setState({ isOnline });

export const getToastMessages = ({ toastLog }) =>
  toastLog.map(toast => toast.message);

/** Runs matching requests at once, but withholds their responses until the result is called. */
export function holdResponses(fakeApi, method, path) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const stopIntercepting = fakeApi.intercept(method, path, (_, forward) => {
    const response = forward();
    return released.then(() => response);
  });
  return () => {
    stopIntercepting();
    release();
  };
}

/** Runs the next matching request and loses its response. */
export function loseNextResponse(fakeApi, method, path) {
  const stopIntercepting = fakeApi.intercept(method, path, (_, forward) => {
    stopIntercepting();
    forward();
    return null;
  });
}

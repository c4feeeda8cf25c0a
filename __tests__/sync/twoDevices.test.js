import { respondWithError } from '../../dev/fakeApi/responses';
import {
  createLibraryServer,
  getIds,
  getShownSongs,
  getToastMessages,
  openPlaylist,
  setOnline,
  startDevice,
  waitForSync,
} from '../support/libraryFixtures';

const CONFLICT_MESSAGE = 'Synced changes from another device';

let server, songs, playlist, device, otherDevice;

beforeEach(async () => {
  server = createLibraryServer();
  ({ songs, playlist } = server);
  device = await startDevice(server);
  otherDevice = await startDevice(server);
  await openPlaylist(device, playlist.id);
  await openPlaylist(otherDevice, playlist.id);
});

const getState = services => services.library.store.getState();

/** The other device's edit reaches the server while `device` is offline with its own. */
async function editConcurrently(editOtherDevice, editDevice) {
  editOtherDevice(otherDevice.library);
  await waitForSync(otherDevice);
  setOnline(device, false);
  editDevice(device.library);
  setOnline(device, true);
  await waitForSync(device);
}

test('Acceptance check 6: Cross-device sync', async () => {
  const { playlistId } = device.library.createPlaylist('Navratri');
  device.library.addSongsToPlaylist(playlistId, [songs[4], songs[0], songs[2]]);
  device.library.movePlaylistSong(playlistId, songs[2].id, 0);
  device.library.toggleFavourite(songs[3]);
  device.library.toggleFavourite(songs[1]);
  await waitForSync(device);

  const newDevice = await startDevice(server);
  await openPlaylist(newDevice, playlistId);

  expect(getState(newDevice).playlists[0].name).toBe('Navratri');
  expect(getShownSongs(newDevice, playlistId)).toEqual(
    [2, 4, 0].map(index => songs[index]),
  );
  expect(getState(newDevice).favourites).toEqual([songs[1], songs[3]]);
});

test('the server wins a rename conflict', async () => {
  await editConcurrently(
    library => library.renamePlaylist(playlist.id, 'Theirs'),
    library => library.renamePlaylist(playlist.id, 'Mine'),
  );

  expect(getState(device).playlists[0].name).toBe('Theirs');
  expect(getToastMessages(device)).toEqual([CONFLICT_MESSAGE]);
});

test('the server wins a reorder conflict', async () => {
  await editConcurrently(
    library => library.movePlaylistSong(playlist.id, songs[2].id, 0),
    library => library.movePlaylistSong(playlist.id, songs[0].id, 1),
  );

  expect(getShownSongs(device, playlist.id)).toEqual(
    [2, 0, 1].map(index => songs[index]),
  );
  expect(getToastMessages(device)).toEqual([CONFLICT_MESSAGE]);
});

test('the server wins a rating conflict', async () => {
  await editConcurrently(
    library => library.rateSong(songs[0], 5),
    library => library.rateSong(songs[0], 2),
  );

  expect(getState(device).ratings[songs[0].id].stars).toBe(5);
  expect(getToastMessages(device)).toEqual([CONFLICT_MESSAGE]);
});

test('the same reaction on both devices counts once, without a message', async () => {
  const likeSong = library => library.toggleReaction('song', songs[0], 'like');

  await editConcurrently(likeSong, likeSong);

  expect(Object.values(getState(device).reactions)).toMatchObject([
    { value: 'like', likeCount: 1 },
  ]);
  expect(getToastMessages(device)).toEqual([]);
});

test('additions and removals merge with a rename', async () => {
  await editConcurrently(
    library => {
      library.addSongsToPlaylist(playlist.id, [songs[3]]);
      library.removeSongFromPlaylist(playlist.id, songs[0].id);
    },
    library => {
      library.addSongsToPlaylist(playlist.id, [songs[4]]);
      library.renamePlaylist(playlist.id, 'Kirtan');
    },
  );

  expect(getShownSongs(device, playlist.id)).toEqual(songs.slice(1));
  expect(playlist.name).toBe('Kirtan');
});

test('an offline playlist whose name was taken is kept as "Name (2)" with its songs', async () => {
  await editConcurrently(
    library => library.createPlaylist('Kirtan'),
    library => {
      const { playlistId } = library.createPlaylist('Kirtan');
      library.addSongsToPlaylist(playlistId, songs);
    },
  );

  expect(server.serverLibrary.playlists[0]).toMatchObject({
    name: 'Kirtan (2)',
    songIds: getIds(songs),
  });
  expect(getToastMessages(device).at(-1)).toMatch('“Kirtan (2)”');
});

test('an edit of a deleted playlist is a conflict', async () => {
  await editConcurrently(
    library => library.deletePlaylist(playlist.id),
    library => library.addSongsToPlaylist(playlist.id, [songs[4]]),
  );

  expect(getState(device).playlists).toEqual([]);
  expect(getToastMessages(device).at(-1)).toBe(CONFLICT_MESSAGE);
});

test('deleting a deleted playlist needs no message', async () => {
  const deletePlaylist = library => library.deletePlaylist(playlist.id);

  await editConcurrently(deletePlaylist, deletePlaylist);

  expect(getToastMessages(device)).toEqual([]);
});

test('a refused playlist takes only its own edits with it', async () => {
  server.fakeApi.intercept('POST', '/me/playlists', () =>
    respondWithError(409, 'playlist_limit'),
  );

  const { playlistId } = device.library.createPlaylist('Kirtan');
  device.library.addSongsToPlaylist(playlistId, songs);
  device.library.renamePlaylist(playlist.id, 'Renamed');
  await waitForSync(device);

  expect(getToastMessages(device).at(-1)).toMatch('up to 200 playlists');
  expect(getState(device).playlists).toMatchObject([{ name: 'Renamed' }]);
});

test.each([
  ['foreground', ({ appState }, value) => appState.setActive(value)],
  ['reconnect', ({ network }, isOnline) => network.setState({ isOnline })],
])('revalidates on %s without a socket', async (_, setAvailable) => {
  otherDevice.library.renamePlaylist(playlist.id, 'Kirtan');
  await waitForSync(otherDevice);

  setAvailable(device.platform, false);
  setAvailable(device.platform, true);
  await waitForSync(device);

  expect(getState(device).playlists[0].name).toBe('Kirtan');
});

import { randomUUID } from 'node:crypto';
import { addPlaylist } from '../../dev/fakeApi/routes/playlists';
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

const getState = device => device.library.store.getState();

async function startWithOpenPlaylist(songCount) {
  const server = createLibraryServer(songCount);
  const device = await startDevice(server);
  await openPlaylist(device, server.playlist.id);
  return { ...server, device, library: device.library };
}

describe('playlist names', () => {
  test.each([
    [' \n ', 'Give your playlist a name'],
    ['अ'.repeat(61), 'Use 60 characters or fewer'],
    [' aARTI ', 'You already have a playlist called “Aarti”'],
  ])('refuses %j', async (name, error) => {
    const device = await startDevice(createLibraryServer());

    const result = device.library.createPlaylist(name);

    expect(result).toEqual({ playlistId: null, error });
    expect(getState(device).changes).toEqual([]);
  });

  test('counts code points, not UTF-16 units', async () => {
    const { library } = await startDevice(createLibraryServer());

    expect(library.createPlaylist('🙏'.repeat(60)).error).toBeNull();
  });

  test('treats NFC and NFD forms as one name', async () => {
    const { library } = await startDevice(createLibraryServer());
    library.createPlaylist('கொடி');

    const { error } = library.createPlaylist('கொடி'.normalize('NFD'));

    expect(error).toBe('You already have a playlist called “கொடி”');
  });

  test('a rename may change only the case', async () => {
    const { device, library, playlist } = await startWithOpenPlaylist();

    library.renamePlaylist(playlist.id, 'AARTI');
    await waitForSync(device);

    expect(playlist.name).toBe('AARTI');
  });
});

test('refuses playlist 201', async () => {
  const server = createLibraryServer();
  for (let number = 2; number <= 200; number += 1) {
    addPlaylist(server.serverLibrary, { id: randomUUID(), name: `${number}` });
  }
  const { library } = await startDevice(server);

  expect(library.createPlaylist('Kirtan').error).toMatch('up to 200 playlists');
});

describe('adding songs', () => {
  test('adds the rest of a selection with duplicates and says so', async () => {
    const { device, library, playlist, songs } = await startWithOpenPlaylist();

    const result = library.addSongsToPlaylist(playlist.id, songs.slice(2));
    await waitForSync(device);

    expect(result).toEqual({ addedCount: 2, duplicateCount: 1, error: null });
    expect(playlist.songIds).toEqual(getIds(songs));
    expect(getToastMessages(device)).toEqual([
      'Added 2 songs to Aarti. 1 was already in this playlist.',
    ]);
  });

  test('refuses a duplicate without a request', async () => {
    const { device, library, playlist, songs } = await startWithOpenPlaylist();

    library.addSongsToPlaylist(playlist.id, [songs[0]]);

    expect(getToastMessages(device)).toEqual(['Already in this playlist']);
    expect(getState(device).changes).toEqual([]);
  });

  test('adds none of a selection that exceeds 500 songs', async () => {
    const { library, playlist, songs } = await startWithOpenPlaylist(501);

    const result = library.addSongsToPlaylist(playlist.id, songs);

    expect(result).toMatchObject({
      addedCount: 0,
      error: 'A playlist can hold up to 500 songs',
    });
  });

  test('a playlist that was never opened accepts songs offline', async () => {
    const server = createLibraryServer();
    const device = await startDevice(server);
    setOnline(device, false);

    device.library.addSongsToPlaylist(server.playlist.id, [
      { ...server.songs[3], artworkUrl: '/artwork/a' },
    ]);

    expect(getState(device).playlists).toMatchObject([
      { songCount: 4, durationSec: 960, artworkUrls: ['/artwork/a'] },
    ]);
  });

  test('reports a duplicate that only the server could see', async () => {
    const server = createLibraryServer();
    const device = await startDevice(server);

    device.library.addSongsToPlaylist(server.playlist.id, [server.songs[0]]);
    await waitForSync(device);

    expect(getToastMessages(device).at(-1)).toBe('Already in this playlist');
    expect(getState(device).playlists[0].songCount).toBe(3);
  });

  test('accepts a song that another device removed from the cached copy', async () => {
    const server = await startWithOpenPlaylist();
    const { device, library, playlist, songs } = server;
    const otherDevice = await startDevice(server);
    await openPlaylist(otherDevice, playlist.id);
    otherDevice.library.removeSongFromPlaylist(playlist.id, songs[0].id);
    await waitForSync(otherDevice);
    device.platform.appState.setActive(true);
    await waitForSync(device);

    library.addSongsToPlaylist(playlist.id, [songs[0]]);
    await waitForSync(device);

    const expectedIds = getIds([songs[1], songs[2], songs[0]]);
    expect(playlist.songIds).toEqual(expectedIds);
    expect(getIds(getShownSongs(device, playlist.id))).toEqual(expectedIds);
  });
});

test('Undo restores a removed song at its index', async () => {
  const { device, library, playlist, songs } = await startWithOpenPlaylist();
  library.removeSongFromPlaylist(playlist.id, songs[1].id);
  await waitForSync(device);
  expect(playlist.songIds).toHaveLength(2);

  device.toastLog.at(-1).action.onPress();
  await waitForSync(device);

  expect(playlist.songIds).toEqual(getIds(songs.slice(0, 3)));
});

test('a playlist created offline can be filled, renamed and reordered offline', async () => {
  const { device, library, serverLibrary, songs } =
    await startWithOpenPlaylist();
  setOnline(device, false);
  const { playlistId } = library.createPlaylist('Kirtan');
  library.addSongsToPlaylist(playlistId, songs.slice(0, 3));
  library.renamePlaylist(playlistId, 'Navratri');
  library.movePlaylistSong(playlistId, songs[2].id, 0);
  library.movePlaylistSong(playlistId, songs[0].id, 2);
  const songIds = getIds([songs[2], songs[1], songs[0]]);
  expect(getIds(getShownSongs(device, playlistId))).toEqual(songIds);

  setOnline(device, true);
  await waitForSync(device);

  expect(serverLibrary.playlists[0]).toMatchObject({
    name: 'Navratri',
    songIds,
  });
});

test('deleting a playlist removes its songs from storage', async () => {
  const { device, library, playlist } = await startWithOpenPlaylist();
  const findStorageKeys = () =>
    device.platform.keyValueStore
      .getAllKeys()
      .filter(key => key.includes(playlist.id));
  expect(findStorageKeys()).toHaveLength(1);

  library.deletePlaylist(playlist.id);
  await waitForSync(device);

  expect(findStorageKeys()).toEqual([]);
});

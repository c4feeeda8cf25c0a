import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addPlaylist } from '../../dev/fakeApi/routes/playlists';
import {
  navigationRef,
  openDetailScreen,
} from '../../src/navigation/navigationRef';
import {
  createLibraryServer,
  getIds,
  getToastMessages,
  setOnline,
  startDevice,
  waitForSync,
} from '../support/libraryFixtures';
import {
  getQueueTitles,
  pressButton,
  runAccessibilityAction,
} from '../support/player';
import { renderApp } from '../support/render';

async function renderLibrary(server) {
  const device = renderApp(await startDevice(server));
  await act(async () =>
    navigationRef.navigate('Tabs', { screen: 'LibraryTab' }),
  );
  return device;
}

async function renderPlaylist(server) {
  const device = await renderLibrary(server);
  await pressButton(/^Aarti,/);
  await screen.findByRole('button', { name: /^Song 1,/ });
  return device;
}

async function renderAddToPlaylist(server, songs) {
  const device = await renderLibrary(server);
  await act(async () => device.overlays.open('addToPlaylist', { songs }));
  return device;
}

async function submitName(name, buttonLabel) {
  fireEvent.changeText(await screen.findByLabelText('Playlist name'), name);
  await pressButton(buttonLabel);
}

const getServerNames = ({ serverLibrary }) =>
  serverLibrary.playlists.map(({ name }) => name);
const getRow = name => screen.getByRole('button', { name });

describe('Library', () => {
  test('lists each playlist with its totals', async () => {
    await renderLibrary(createLibraryServer());

    expect(
      await screen.findByRole('button', { name: 'Aarti, 3 songs · 12 min' }),
    ).toBeVisible();
  });

  test('shows both empty states to a new listener', async () => {
    const server = createLibraryServer();
    server.serverLibrary.playlists = [];

    await renderLibrary(server);

    expect(await screen.findByText('Create your first playlist')).toBeVisible();
    expect(screen.getByText('Tap the heart on any song')).toBeVisible();
  });

  test('creates a playlist', async () => {
    const server = createLibraryServer();
    const device = await renderLibrary(server);
    await pressButton('New playlist');

    await submitName('Navratri', 'Create');

    await waitForSync(device);
    expect(getServerNames(server)).toEqual(['Navratri', 'Aarti']);
  });

  test('keeps a taken name in the field and explains it', async () => {
    await renderLibrary(createLibraryServer());
    await pressButton('New playlist');

    await submitName('AARTI', 'Create');

    expect(
      screen.getByText('You already have a playlist called “Aarti”'),
    ).toBeVisible();
    expect(screen.getByLabelText('Playlist name')).toHaveDisplayValue('AARTI');
  });

  test('restores a typed name after its sheet was dismissed', async () => {
    const { overlays } = await renderLibrary(createLibraryServer());
    await pressButton('New playlist');
    fireEvent.changeText(screen.getByLabelText('Playlist name'), 'Navra');
    act(() => overlays.close());

    await pressButton('New playlist');

    expect(screen.getByLabelText('Playlist name')).toHaveDisplayValue('Navra');
  });

  test('starts with an empty name after a playlist was created', async () => {
    await renderLibrary(createLibraryServer());
    await pressButton('New playlist');
    await submitName('Navratri', 'Create');

    await pressButton('New playlist');

    expect(screen.getByLabelText('Playlist name')).toHaveDisplayValue('');
  });

  test('renames a playlist from its menu', async () => {
    const server = createLibraryServer();
    const device = await renderLibrary(server);
    await pressButton('More options for Aarti');
    await pressButton('Rename');

    await submitName('Evening aarti', 'Save');

    await waitForSync(device);
    expect(getServerNames(server)).toEqual(['Evening aarti']);
  });

  test.each([
    ['Delete playlist', []],
    ['Cancel', ['Aarti']],
  ])(
    'answering "%s" to a deletion leaves %j',
    async (answer, expectedNames) => {
      const server = createLibraryServer();
      const device = await renderLibrary(server);
      await runAccessibilityAction(
        await screen.findByRole('button', { name: /^Aarti,/ }),
        'Delete',
      );

      await pressButton(answer);

      await waitForSync(device);
      expect(getServerNames(server)).toEqual(expectedNames);
    },
  );

  test('counts pending changes while offline', async () => {
    const device = await renderLibrary(createLibraryServer());
    await act(async () => setOnline(device, false));
    await pressButton('New playlist');

    await submitName('Navratri', 'Create');

    expect(
      screen.getByText("You're offline. 1 change will sync later."),
    ).toBeVisible();
  });
});

describe('Playlist', () => {
  test('Play all queues the songs in order', async () => {
    const device = await renderPlaylist(createLibraryServer());

    await pressButton('Play all');

    expect(getQueueTitles(device)).toEqual(['Song 1', 'Song 2', 'Song 3']);
  });

  test.each([
    ['Move down', [1, 0, 2]],
    ['Remove from playlist', [1, 2]],
  ])(
    '"%s" on the first song reaches the server',
    async (action, expectedIndexes) => {
      const server = createLibraryServer();
      const device = await renderPlaylist(server);

      await runAccessibilityAction(getRow(/^Song 1,/), action);

      await waitForSync(device);
      expect(server.playlist.songIds).toEqual(
        expectedIndexes.map(index => server.songs[index].id),
      );
    },
  );

  test('mounts only the rows near the viewport of 500', async () => {
    const server = createLibraryServer(500);
    server.playlist.songIds = getIds(server.songs);

    await renderPlaylist(server);

    expect(
      screen.getAllByRole('button', { name: /^Song \d+,/ }).length,
    ).toBeLessThan(50);
  });

  test('deleting it returns to Library', async () => {
    await renderPlaylist(createLibraryServer());
    await pressButton('More options for Aarti');
    await pressButton('Delete');

    await pressButton('Delete playlist');

    expect(navigationRef.getCurrentRoute().name).toBe('Library');
  });

  test('says so when it no longer exists', async () => {
    await renderLibrary(createLibraryServer());

    await act(async () => openDetailScreen('Playlist', { id: randomUUID() }));

    expect(
      await screen.findByText('This playlist has been deleted'),
    ).toBeVisible();
  });
});

test('Favourites plays from the pressed song', async () => {
  const server = createLibraryServer();
  server.serverLibrary.favouriteIds = getIds(server.songs.slice(0, 2));
  const device = await renderLibrary(server);
  await pressButton('Favourites, 2 songs');

  await pressButton(/^Song 2,/);

  expect(
    screen.getByRole('button', { name: /^Open player.*Song 2/ }),
  ).toBeVisible();
  expect(getQueueTitles(device)).toEqual(['Song 1', 'Song 2']);
});

describe('Add to playlist', () => {
  const pressSheetRow = name =>
    act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name }).at(-1)),
    );

  test('appends the song to the chosen playlist', async () => {
    const server = createLibraryServer();
    const device = await renderAddToPlaylist(server, [server.songs[4]]);

    await pressSheetRow(/^Aarti,/);

    await waitForSync(device);
    expect(server.playlist.songIds.at(-1)).toBe(server.songs[4].id);
  });

  test('says when the song is already there', async () => {
    const server = createLibraryServer();
    const device = await renderAddToPlaylist(server, [server.songs[0]]);

    await pressSheetRow(/^Aarti,/);

    await waitForSync(device);
    expect(getToastMessages(device)).toContain('Already in this playlist');
  });

  test('creates a playlist that holds the songs', async () => {
    const server = createLibraryServer();
    const device = await renderAddToPlaylist(server, server.songs);
    await pressSheetRow('New playlist');

    await submitName('Navratri', 'Create and add');

    await waitForSync(device);
    expect(server.serverLibrary.playlists[0].songIds).toEqual(
      getIds(server.songs),
    );
  });

  test('reveals playlists past the first 20 on request', async () => {
    const server = createLibraryServer();
    for (let index = 0; index < 20; index += 1) {
      addPlaylist(server.serverLibrary, {
        id: randomUUID(),
        name: `Playlist ${index}`,
      });
    }
    const device = renderApp(await startDevice(server));
    await act(async () =>
      device.overlays.open('addToPlaylist', { songs: server.songs }),
    );

    await pressButton('Show more playlists');

    expect(getRow(/^Aarti,/)).toBeVisible();
  });
});

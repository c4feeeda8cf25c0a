import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addAccount } from '../../dev/fakeApi/routes/accounts';
import { getUserLibrary } from '../../dev/fakeApi/routes/libraryState';
import { addPlaylist } from '../../dev/fakeApi/routes/playlists';
import { buildSong, buildSongs } from '../support/builders';
import {
  createTestServices,
  TEST_ACCOUNT,
} from '../support/createTestServices';
import {
  getQueueTitles,
  pressButton,
  pressControl,
  renderPlayerScreen,
} from '../support/player';

async function renderAddSongs(source, { queueLength = 1 } = {}) {
  const fakeApi = createFakeApi();
  const user = addAccount(fakeApi.state, TEST_ACCOUNT);
  const songs = ['Aarti', 'Abhang'].map(title => buildSong({ title }));
  fakeApi.state.songs.push(...songs);
  addPlaylist(getUserLibrary(fakeApi.state, user.id), {
    id: randomUUID(),
    name: 'Morning puja',
    songIds: songs.map(song => song.id),
  });
  return renderPlayerScreen('QueueAddSongs', buildSongs(queueLength), {
    params: { source },
    services: createTestServices({ fakeApi }),
  });
}

test('a search result is appended to the queue and marked', async () => {
  const services = await renderAddSongs('search');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Aarti');

  await pressButton('Add Aarti to queue');

  expect(getQueueTitles(services)).toEqual(['Song 1', 'Aarti']);
  expect(
    screen.getByRole('button', { name: /^Aarti is in the queue/ }),
  ).toBeVisible();
});

test('Add all appends a playlist in order', async () => {
  const services = await renderAddSongs('library');
  await pressControl('radio', 'Morning puja');

  await pressButton('Add all');

  expect(getQueueTitles(services)).toEqual(['Song 1', 'Aarti', 'Abhang']);
});

test('a library without favourites says how to add one', async () => {
  await renderAddSongs('library');

  expect(await screen.findByText('Tap the heart on any song')).toBeVisible();
});

test('a full queue refuses a song and names the limit', async () => {
  const services = await renderAddSongs('library', { queueLength: 500 });
  await pressControl('radio', 'Morning puja');

  await pressButton('Add Aarti to queue');

  expect(getQueueTitles(services)).toHaveLength(500);
  expect(services.toastLog.at(-1).message).toMatch(/500/);
});

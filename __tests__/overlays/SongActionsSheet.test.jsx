import { act, screen } from '@testing-library/react-native';

import { ListStart } from '../../src/theme/icons';
import { buildAlbum, buildSong, buildSongs } from '../support/builders';
import {
  createCatalogueServices,
  getQueueTitles,
  pressByRole,
  renderTab,
} from '../support/catalogue';

const album = buildAlbum({ title: 'Sankat Mochan' });
const song = buildSong({
  title: 'Hanuman Chalisa',
  singer: 'Temple Choir',
  albumId: album.id,
  albumTitle: album.title,
});

async function openSheet(props = { song }) {
  const services = createCatalogueServices({
    songs: [song, buildSong()],
    albums: [album],
  });
  await renderTab('Search', services);
  await act(async () => services.playback.playSongs(buildSongs(2)));
  await act(async () => services.overlays.open('songActions', props));
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('"Play next" inserts the song after the current one', async () => {
  const services = await openSheet();

  await pressByRole('button', 'Play next');

  expect(getQueueTitles(services)).toEqual([
    'Song 1',
    'Hanuman Chalisa',
    'Song 2',
  ]);
});

test('"Add to queue" appends the song', async () => {
  const services = await openSheet();

  await pressByRole('button', 'Add to queue');

  expect(getQueueTitles(services)).toEqual([
    'Song 1',
    'Song 2',
    'Hanuman Chalisa',
  ]);
});

test('offers to remove a song that was added to favourites', async () => {
  const { overlays } = await openSheet();
  await pressByRole('button', 'Add to favourites');

  await act(async () => overlays.open('songActions', { song }));

  expect(
    await screen.findByRole('button', { name: 'Remove from favourites' }),
  ).toBeOnTheScreen();
});

test('"Go to album" opens the album', async () => {
  await openSheet();

  await pressByRole('button', 'Go to album');

  expect(
    await screen.findByRole('heading', { name: 'Sankat Mochan' }),
  ).toBeOnTheScreen();
});

test('"Go to singer" lists only the songs of the singer', async () => {
  await openSheet();

  await pressByRole('button', 'Go to singer');

  expect(
    await screen.findAllByRole('button', { name: /^More options for/ }),
  ).toHaveLength(1);
});

test.each([
  ['Add to playlist', 'addToPlaylist'],
  ['Report problem', 'reportProblem'],
])('"%s" opens the %s overlay', async (label, expectedName) => {
  const { overlays } = await openSheet();

  await pressByRole('button', label);

  expect(overlays.store.getState().overlay.name).toBe(expectedName);
});

test('an extra action replaces the standard action with the same label', async () => {
  const onPress = jest.fn();
  await openSheet({
    song,
    extraActions: [{ icon: ListStart, label: 'Play next', onPress }],
  });

  await pressByRole('button', 'Play next');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('offers no way to queue a withdrawn song', async () => {
  await openSheet({ song: { ...song, status: 'withdrawn' } });

  await screen.findByText('No longer available');

  expect(screen.queryByRole('button', { name: /Play next|Add to/ })).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { buildAlbum, buildSongs } from '../support/builders';
import {
  createCatalogueServices,
  failRequests,
  getQueueTitles,
  pressByRole,
  renderDetailScreen,
} from '../support/catalogue';

const album = buildAlbum({
  title: 'Prabhatiya',
  year: 2018,
  language: 'gu',
  likeCount: 1204,
});

/** Renders an album with one song for each entry of `songOverrides`. */
function renderAlbum(songOverrides = [{}, {}, {}]) {
  const songs = buildSongs(songOverrides.length, { albumId: album.id }).map(
    (song, index) => ({
      ...song,
      ...songOverrides[index],
    }),
  );
  const services = createCatalogueServices({ albums: [{ ...album }], songs });
  return renderDetailScreen(
    'Collection',
    { kind: 'album', id: album.id },
    services,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the year, the language and the song count', async () => {
  await renderAlbum();

  expect(
    await screen.findByText('2018 · Gujarati · 3 songs'),
  ).toBeOnTheScreen();
});

test.each(['Play selected', 'Add selected to playlist'])(
  'disables "%s" while no track is checked',
  async name => {
    await renderAlbum();

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  },
);

test('plays the checked tracks in album order', async () => {
  const services = await renderAlbum();
  await pressByRole('checkbox', 'Select Song 3');
  await pressByRole('checkbox', 'Select Song 1');

  await pressByRole('button', 'Play selected (2)');

  expect(getQueueTitles(services)).toEqual(['Song 1', 'Song 3']);
});

test('unchecks a track that is pressed again', async () => {
  await renderAlbum();
  await pressByRole('checkbox', 'Select Song 1');

  await pressByRole('checkbox', 'Select Song 1');

  expect(
    screen.getByRole('checkbox', { name: 'Select Song 1' }),
  ).not.toBeChecked();
});

test('passes the checked tracks to the playlist sheet', async () => {
  const { overlays } = await renderAlbum();
  await pressByRole('checkbox', 'Select Song 2');

  await pressByRole('button', 'Add selected to playlist');

  expect(overlays.store.getState().overlay).toMatchObject({
    name: 'addToPlaylist',
    props: { songs: [{ title: 'Song 2' }] },
  });
});

test('omits a withdrawn track from "Play all"', async () => {
  const services = await renderAlbum([{}, { status: 'withdrawn' }, {}]);

  await pressByRole('button', 'Play all');

  expect(getQueueTitles(services)).toEqual(['Song 1', 'Song 3']);
});

test('disables the checkbox of a withdrawn track', async () => {
  await renderAlbum([{ status: 'withdrawn' }]);

  expect(
    await screen.findByRole('checkbox', { name: 'Select Song 1' }),
  ).toBeDisabled();
});

test('counts a like at once', async () => {
  await renderAlbum();

  await pressByRole('switch', 'Like, 1,204');

  expect(
    await screen.findByRole('switch', { name: 'Like, 1,205' }),
  ).toBeChecked();
});

test('labels the discs of a multi-disc album', async () => {
  await renderAlbum([{ discNumber: 1 }, { discNumber: 1 }, { discNumber: 2 }]);

  expect(
    await screen.findAllByRole('heading', { name: /^Disc [12]$/ }),
  ).toHaveLength(2);
});

test('queues the tracks of every page of a long album', async () => {
  const services = await renderAlbum(Array(60).fill({}));

  await pressByRole('button', 'Play all');

  expect(getQueueTitles(services)).toHaveLength(60);
});

test('says when the album has no songs', async () => {
  await renderAlbum([]);

  expect(await screen.findByText('No songs here yet')).toBeOnTheScreen();
});

test('names what failed to load', async () => {
  const services = createCatalogueServices({ albums: [album] });
  failRequests(services, '/albums/{id}/songs');

  await renderDetailScreen(
    'Collection',
    { kind: 'album', id: album.id },
    services,
  );

  expect(await screen.findByText("Couldn't load this album")).toBeOnTheScreen();
});

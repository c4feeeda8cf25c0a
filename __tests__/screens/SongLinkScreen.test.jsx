import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import { buildSong, buildSongs } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  getQueueTitles,
  getRouteNames,
  pressButton,
  renderPlayerScreen,
} from '../support/player';
import { renderApp } from '../support/render';

const buildSharedSong = overrides =>
  buildSong({ title: 'Raat Rahe', ...overrides });

const openLink = ({ platform }, songId) =>
  act(async () => platform.deepLinks.open(`manjira://songs/${songId}`));

async function openSharedSong(song, services = renderApp()) {
  services.fakeApi.state.songs.push(song);
  await openLink(services, song.id);
  return services;
}

test('a link shows its song without playing it', async () => {
  const services = await openSharedSong(buildSharedSong());

  expect(
    await screen.findByRole('heading', { name: 'Raat Rahe' }),
  ).toBeVisible();
  expect(getQueueTitles(services)).toEqual([]);
});

test('Play starts the song and replaces the screen with the player', async () => {
  const services = await openSharedSong(buildSharedSong());

  await pressButton('Play');

  expect(getQueueTitles(services)).toEqual(['Raat Rahe']);
  expect(getRouteNames()).toEqual(['Tabs', 'NowPlaying']);
});

test('Play returns to a player that was already open', async () => {
  const services = await renderPlayerScreen('NowPlaying', buildSongs(1));
  await openSharedSong(buildSharedSong(), services);

  await pressButton('Play');

  expect(getRouteNames()).toEqual(['Tabs', 'NowPlaying']);
});

test('a withdrawn song cannot be played', async () => {
  await openSharedSong(buildSharedSong({ status: 'withdrawn' }));

  expect(await screen.findByText('No longer available')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test.each([404, 422])('status %d shows "Song not found"', async status => {
  const services = renderApp();
  services.fakeApi.intercept('GET', '/songs/truncated', () =>
    respondWithError(status, 'not_found'),
  );

  await openLink(services, 'truncated');

  expect(await screen.findByText('Song not found')).toBeVisible();
});

test('a link opened offline shows "No connection"', async () => {
  const services = renderApp(createTestServices({ isOnline: false }));

  await openLink(services, randomUUID());

  expect(
    await screen.findByRole('heading', { name: 'No connection' }),
  ).toBeVisible();
});

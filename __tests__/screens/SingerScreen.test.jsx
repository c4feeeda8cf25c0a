import { act, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/hooks/useCatalogueQueries';
import { MAX_LIST_SONG_COUNT } from '../../src/hooks/usePlayPagedSongs';
import { buildSong } from '../support/builders';
import {
  createCatalogueServices,
  deferResponses,
  failRequests,
  getQueueTitles,
  pressByRole,
  renderDetailScreen,
} from '../support/catalogue';

const SINGER = 'Temple Choir';

const isRemainderRequest = ({ query }) =>
  Number(query.limit) === MAX_LIST_SONG_COUNT;

async function renderSinger(songCount = PAGE_SIZE + 5) {
  const songs = Array.from({ length: songCount }, (_, index) =>
    buildSong({ title: `Song ${index}`, singer: SINGER }),
  );
  const services = createCatalogueServices({ songs });
  // The list itself must not load its second page before the press.
  deferResponses(services, '/songs', ({ query }) => Boolean(query.cursor));
  await renderDetailScreen('Singer', { name: SINGER }, services);
  await screen.findAllByRole('button', { name: /^Song \d+,/ });
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('"Play all" also queues the pages that are not loaded', async () => {
  const services = await renderSinger();

  await pressByRole('button', 'Play all');

  await waitFor(() =>
    expect(getQueueTitles(services)).toHaveLength(PAGE_SIZE + 5),
  );
});

test('playback starts before the remaining pages arrive', async () => {
  const services = await renderSinger();
  deferResponses(services, '/songs', isRemainderRequest);

  await pressByRole('button', 'Play all');

  expect(getQueueTitles(services)).toHaveLength(PAGE_SIZE);
});

test('the remaining pages are not added to a queue that replaced the list', async () => {
  const services = await renderSinger();
  const sendResponses = deferResponses(services, '/songs', isRemainderRequest);
  await pressByRole('button', 'Play all');
  await act(() => services.playback.playSongs([buildSong({ title: 'Aarti' })]));

  await sendResponses();

  expect(getQueueTitles(services)).toEqual(['Aarti']);
});

test('says when the remaining pages could not be queued', async () => {
  const services = await renderSinger();
  failRequests(services, '/songs', isRemainderRequest);

  await pressByRole('button', 'Play all');

  expect(
    await screen.findByText("Couldn't add the rest of this list to the queue"),
  ).toBeOnTheScreen();
});

test('a list of one page needs no further request', async () => {
  const { fakeApi } = await renderSinger(3);

  await pressByRole('button', 'Play all');

  expect(
    fakeApi.findRequests('GET', '/songs').filter(isRemainderRequest),
  ).toEqual([]);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from '../../src/hooks/useSearchQuery';
import { buildAlbum, buildMovie, buildSong } from '../support/builders';
import {
  createCatalogueServices,
  deferResponses,
  failRequests,
  getQueueTitles,
  pressByRole,
  renderTab,
} from '../support/catalogue';

function renderSearch() {
  const services = createCatalogueServices({
    songs: [
      buildSong({ title: 'Hanuman Chalisa' }),
      buildSong({ title: 'Shiv Aarti' }),
    ],
    albums: [
      buildAlbum({ title: 'Hanuman Vandana' }),
      buildAlbum({ title: 'Gurbani' }),
    ],
    movies: [buildMovie({ title: 'Veer Hanuman' })],
  });
  return renderTab('Search', services);
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const typeText = text =>
  fireEvent.changeText(screen.getByRole('searchbox'), text);
const getSentQueries = ({ fakeApi }) =>
  fakeApi.findRequests('GET', '/search').map(request => request.query.q);
const findBestMatch = title =>
  screen.findByRole('button', { name: new RegExp(`^${title},.*Best match`) });

async function searchFor(text) {
  typeText(text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends no request for one letter, even between spaces', async () => {
  const services = await renderSearch();

  await searchFor(' h ');

  expect(getSentQueries(services)).toEqual([]);
});

test('sends one request for text typed within the debounce interval', async () => {
  const services = await renderSearch();
  typeText('ha');
  await advanceTime(SEARCH_DEBOUNCE_MS - 1);

  await searchFor('han');

  await waitFor(() => expect(getSentQueries(services)).toEqual(['han']));
});

test('shows three segments with their counts', async () => {
  await renderSearch();

  await searchFor('ha');

  expect(
    await screen.findAllByRole('tab', { name: /^(Songs|Albums|Movies) 1$/ }),
  ).toHaveLength(3);
});

test('selects the first segment that has matches', async () => {
  await renderSearch();

  await searchFor('gurbani');

  expect(await screen.findByRole('tab', { name: 'Albums 1' })).toBeSelected();
});

test('keeps the results while the next ones load', async () => {
  const services = await renderSearch();
  await searchFor('hanuman');
  await findBestMatch('Hanuman Chalisa');
  deferResponses(services, '/search');

  await searchFor('shiv');

  expect(await findBestMatch('Hanuman Chalisa')).toBeOnTheScreen();
});

test('ignores a response that arrives after a newer one', async () => {
  const services = await renderSearch();
  const sendLateResponse = deferResponses(
    services,
    '/search',
    request => request.query.q === 'hanuman',
  );
  await searchFor('hanuman');
  await searchFor('shiv');
  await findBestMatch('Shiv Aarti');

  await sendLateResponse();
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(screen.queryByText('Hanuman Chalisa')).toBeNull();
});

test('says when nothing matches', async () => {
  await renderSearch();

  await searchFor('zzqx');

  expect(
    await screen.findByText('No songs, albums or movies match'),
  ).toBeOnTheScreen();
});

test('shows an error when the search fails', async () => {
  failRequests(await renderSearch(), '/search');

  await searchFor('shiv');

  expect(await screen.findByText("Couldn't search")).toBeOnTheScreen();
});

test('replaces earlier results with "No connection" offline', async () => {
  const { platform } = await renderSearch();
  await searchFor('hanuman');
  await findBestMatch('Hanuman Chalisa');
  act(() => platform.network.setState({ isOnline: false }));

  await searchFor('shiv');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('plays a pressed song', async () => {
  const services = await renderSearch();
  await searchFor('shiv');

  await pressByRole('button', /^Shiv Aarti,/);

  expect(getQueueTitles(services)).toEqual(['Shiv Aarti']);
});

test('opens a pressed movie', async () => {
  await renderSearch();
  await searchFor('hanuman');
  await pressByRole('tab', 'Movies 1');

  await pressByRole('button', /^Veer Hanuman,/);

  expect(
    await screen.findByRole('heading', { name: 'Veer Hanuman' }),
  ).toBeOnTheScreen();
});

test('remembers a search whose result was pressed, once in any letter case', async () => {
  const { preferences } = await renderSearch();
  act(() => preferences.update({ recentSearches: ['aarti', 'SHIV'] }));
  await searchFor('shiv ');

  await pressByRole('button', /^Shiv Aarti,/);

  expect(preferences.store.getState().recentSearches).toEqual([
    'shiv',
    'aarti',
  ]);
});

test('repeats a recent search', async () => {
  const { preferences } = await renderSearch();
  act(() => preferences.update({ recentSearches: ['aarti'] }));

  await pressByRole('button', 'aarti');

  expect(await findBestMatch('Shiv Aarti')).toBeOnTheScreen();
});

test('removes one recent search', async () => {
  const { preferences } = await renderSearch();
  act(() => preferences.update({ recentSearches: ['aarti', 'shiv'] }));

  await pressByRole('button', 'Remove aarti from recent searches');

  expect(preferences.store.getState().recentSearches).toEqual(['shiv']);
});

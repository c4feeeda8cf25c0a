import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/hooks/useCatalogueQueries';
import {
  buildAlbum,
  buildDeity,
  buildMovie,
  buildSong,
} from '../support/builders';
import {
  createCatalogueServices,
  failRequests,
  pressByRole,
  renderTab,
} from '../support/catalogue';

const renderBrowse = catalogue =>
  renderTab('Browse', createCatalogueServices(catalogue));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests albums in title order', async () => {
  const { fakeApi } = await renderBrowse({
    albums: [buildAlbum({ title: 'Aarti Sangrah' })],
  });

  await screen.findByRole('button', { name: 'Aarti Sangrah, Hindi · 2020' });

  expect(fakeApi.findRequests('GET', '/albums').at(-1).query.sort).toBe(
    'title',
  );
});

test('lists movies under "By Movie"', async () => {
  await renderBrowse({ movies: [buildMovie({ title: 'Sant Vani' })] });

  await pressByRole('tab', 'By Movie');

  expect(
    await screen.findByRole('button', { name: /^Sant Vani,/ }),
  ).toBeOnTheScreen();
});

test('filters by language', async () => {
  await renderBrowse({
    albums: [
      buildAlbum({ title: 'Aarti Sangrah' }),
      buildAlbum({ title: 'Thevaram', language: 'ta' }),
    ],
  });

  await pressByRole('radio', 'Tamil');

  await screen.findByText('Thevaram');
  expect(screen.queryByText('Aarti Sangrah')).toBeNull();
});

test('opens a deity\'s songs from "By Deity"', async () => {
  const deity = buildDeity();
  const song = buildSong({ title: 'Hanuman Chalisa' });
  await renderBrowse({
    deities: [deity],
    songs: [song],
    deityIdsBySongId: { [song.id]: deity.id },
  });
  await pressByRole('tab', 'By Deity');

  await pressByRole('button', 'Hanuman, हनुमान');

  expect(
    await screen.findByRole('button', {
      name: 'More options for Hanuman Chalisa',
    }),
  ).toBeOnTheScreen();
});

describe('paging', () => {
  // The test viewport is tall enough for the list to request its second page without a scroll.
  const albums = Array.from({ length: PAGE_SIZE + 1 }, () => buildAlbum());
  const isNextPageRequest = request => Boolean(request.query.cursor);

  const waitForSecondPage = () =>
    waitFor(() =>
      expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(
        albums.length,
      ),
    );

  test('appends the next page near the end of the list', async () => {
    const { fakeApi } = await renderBrowse({ albums });

    await waitForSecondPage();

    expect(
      fakeApi.findRequests('GET', '/albums').filter(isNextPageRequest),
    ).toHaveLength(1);
  });

  test('retries a page that failed to load', async () => {
    const services = createCatalogueServices({ albums });
    const restoreRoute = failRequests(services, '/albums', isNextPageRequest);
    await renderTab('Browse', services);
    await screen.findByText("Couldn't load more.");
    restoreRoute();

    await pressByRole('button', 'Try again');

    await waitForSecondPage();
    expect(screen.queryByText("Couldn't load more.")).toBeNull();
  });

  test('explains that the next page needs a connection', async () => {
    const services = createCatalogueServices({ albums });
    failRequests(services, '/albums', isNextPageRequest);
    await renderTab('Browse', services);
    await screen.findByText("Couldn't load more.");
    act(() => services.platform.network.setState({ isOnline: false }));

    await pressByRole('button', 'Try again');

    expect(
      await screen.findByText("More will appear when you're back online."),
    ).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  buildAlbum,
  buildDeity,
  buildMovie,
  buildSong,
  buildSongs,
} from '../support/builders';
import {
  createCatalogueServices,
  deferResponses,
  failRequests,
  getQueueTitles,
  pressByRole,
} from '../support/catalogue';
import { relaunchServices } from '../support/createTestServices';
import { renderApp } from '../support/render';

const HOME_PATHS = ['/featured', '/songs', '/songs/top', '/albums', '/movies'];
const RATING = { ratingSum: 59, ratingCount: 12, averageRating: 4.9 };

const renderHome = (catalogue, options) =>
  renderApp(createCatalogueServices(catalogue, options));
const findSong = title =>
  screen.findByRole('button', { name: new RegExp(`^${title},`) });

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

function buildFeatured(festivalName = null) {
  const songs = buildSongs(2);
  return { songs, featured: { deity: buildDeity(), festivalName, songs } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test('sends every request before any response arrives', async () => {
    const services = createCatalogueServices({ songs: buildSongs(1) });
    HOME_PATHS.forEach(path => deferResponses(services, path));

    renderApp(services);

    await waitFor(() =>
      expect(
        HOME_PATHS.map(
          path => services.fakeApi.findRequests('GET', path).length,
        ),
      ).toEqual([1, 1, 1, 1, 1]),
    );
  });

  test('shows a skeleton until the songs arrive', async () => {
    const services = createCatalogueServices({ songs: buildSongs(1) });
    deferResponses(services, '/songs');

    renderApp(services);

    expect(
      await screen.findAllByRole('progressbar', { name: 'Loading' }),
    ).not.toHaveLength(0);
  });

  test('shows the cached songs after an offline relaunch', async () => {
    const services = renderHome({ songs: buildSongs(1) });
    await findSong('Song 1');
    screen.unmount();

    renderApp(relaunchServices(services, { isOnline: false }));

    expect(await findSong('Song 1')).toBeOnTheScreen();
  });

  test('shows "No connection" offline with nothing cached', async () => {
    renderHome({ songs: buildSongs(1) }, { isOnline: false });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('loads the songs when the connection returns', async () => {
    const { platform } = renderHome(
      { songs: buildSongs(1) },
      { isOnline: false },
    );
    await screen.findByText('No connection');

    act(() => platform.network.setState({ isOnline: true }));

    expect(await findSong('Song 1')).toBeOnTheScreen();
  });

  test('recovers from a server error with "Try again"', async () => {
    const services = createCatalogueServices({ songs: buildSongs(1) });
    const restoreRoute = failRequests(services, '/songs');
    renderApp(services);
    await screen.findByText("Couldn't load your songs");
    restoreRoute();

    await pressByRole('button', 'Try again');

    expect(await findSong('Song 1')).toBeOnTheScreen();
  });

  test('keeps the other sections when one fails', async () => {
    const services = createCatalogueServices({ songs: buildSongs(1) });
    failRequests(services, '/songs/top');

    renderApp(services);

    await screen.findByText("Couldn't load this.");
    expect(await findSong('Song 1')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  test('shows a song that was added since the first load', async () => {
    const { fakeApi } = renderHome({ songs: buildSongs(1) });
    await findSong('Song 1');
    fakeApi.state.songs.unshift(buildSong({ title: 'Aarti' }));

    pullToRefresh();

    expect(await findSong('Aarti')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const services = renderHome({ songs: buildSongs(1) });
    await findSong('Song 1');
    failRequests(services, '/songs');

    pullToRefresh();

    expect(
      await screen.findByText("Couldn't refresh. Showing what's saved."),
    ).toBeOnTheScreen();
  });
});

describe('language filter', () => {
  test('applies to every section', async () => {
    const { fakeApi } = renderHome({ songs: buildSongs(1) });

    await pressByRole('radio', 'Tamil');

    await waitFor(() =>
      expect(
        HOME_PATHS.map(
          path => fakeApi.findRequests('GET', path).at(-1).query.lang,
        ),
      ).toEqual(['ta', 'ta', 'ta', 'ta', 'ta']),
    );
  });

  test('is remembered after a relaunch', async () => {
    const services = renderHome({ songs: buildSongs(1) });
    await pressByRole('radio', 'Marathi');
    screen.unmount();

    renderApp(relaunchServices(services));

    expect(await screen.findByRole('radio', { name: 'Marathi' })).toBeChecked();
  });

  test('offers all languages when the selected one has no songs', async () => {
    renderHome({ songs: buildSongs(1) });
    await pressByRole('radio', 'Bengali');

    await pressByRole('button', 'Show all languages');

    expect(await findSong('Song 1')).toBeOnTheScreen();
  });
});

describe('featured card', () => {
  test("requests the phone's local date", async () => {
    jest.setSystemTime(new Date(2026, 2, 3, 0, 10));

    const { fakeApi } = renderHome(buildFeatured());

    await screen.findByRole('button', { name: 'For Tuesday, Hanuman' });
    expect(fakeApi.findRequests('GET', '/featured')[0].query.date).toBe(
      '2026-03-03',
    );
  });

  test('follows the date when the app returns to the foreground', async () => {
    jest.setSystemTime(new Date(2026, 2, 3, 22));
    const { platform } = renderHome(buildFeatured());
    await screen.findByRole('button', { name: 'For Tuesday, Hanuman' });
    act(() => platform.appState.setActive(false));
    jest.setSystemTime(new Date(2026, 2, 4, 6));

    await act(async () => platform.appState.setActive(true));

    expect(
      await screen.findByRole('button', { name: 'For Wednesday, Hanuman' }),
    ).toBeOnTheScreen();
  });

  test('names a festival instead of the weekday', async () => {
    renderHome(buildFeatured('Hanuman Jayanti'));

    expect(
      await screen.findByRole('button', {
        name: 'For Hanuman Jayanti, Hanuman',
      }),
    ).toBeOnTheScreen();
  });

  test('plays the featured songs', async () => {
    const services = renderHome(buildFeatured());

    await pressByRole('button', 'Play Hanuman');

    expect(getQueueTitles(services)).toEqual(['Song 1', 'Song 2']);
  });

  test('is hidden when nothing is featured', async () => {
    renderHome({ songs: buildSongs(1), featured: null });

    await findSong('Song 1');

    expect(screen.queryByRole('button', { name: /^For / })).toBeNull();
  });
});

describe('sections', () => {
  test('plays a newly added song from its position in the list', async () => {
    const { playback } = renderHome({ songs: buildSongs(3) });

    await pressByRole('button', /^Song 2,/);

    const { entries, currentEntryId } = playback.store.getState();
    expect(entries.findIndex(entry => entry.id === currentEntryId)).toBe(1);
  });

  test('lists a played song under "Recently played"', async () => {
    renderHome({ songs: buildSongs(1) });

    await pressByRole('button', /^Song 1,/);

    expect(
      await screen.findByRole('heading', { name: 'Recently played' }),
    ).toBeOnTheScreen();
  });

  test('shows the average and the count of a top rated song', async () => {
    renderHome({ songs: [buildSong(RATING)] });

    expect(
      await screen.findByRole('button', {
        name: /rated 4.9 out of 5, 12 ratings/,
      }),
    ).toBeOnTheScreen();
  });

  test('requests 50 top rated songs from "See all"', async () => {
    const { fakeApi } = renderHome({ songs: [buildSong(RATING)] });

    await pressByRole('button', 'See all top rated songs');

    await waitFor(() =>
      expect(fakeApi.findRequests('GET', '/songs/top').at(-1).query.limit).toBe(
        50,
      ),
    );
  });

  test('opens a movie from the carousel', async () => {
    renderHome({
      songs: buildSongs(1),
      albums: [buildAlbum()],
      movies: [buildMovie({ title: 'Sant Vani' })],
    });

    await pressByRole('button', /^Sant Vani, Movie/);

    expect(
      await screen.findByRole('heading', { name: 'Sant Vani' }),
    ).toBeOnTheScreen();
  });
});

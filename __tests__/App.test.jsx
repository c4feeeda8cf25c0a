import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  navigationRef,
  openDetailScreen,
} from '../src/navigation/navigationRef';
import { buildSong } from './support/builders';
import { registerCleanup } from './support/cleanup';
import { createTestServices, TEST_ACCOUNT } from './support/createTestServices';
import { renderApp } from './support/render';

const CONFIRMATION = { title: 'Are you sure?', confirmLabel: 'Yes' };

const runAction = action => act(async () => action());

const listRootRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

async function renderSignedInApp() {
  const services = renderApp();
  await screen.findByRole('tab', { name: 'Home' });
  return services;
}

describe('deep links', () => {
  const songId = '0b9d5c1e-3f43-4a57-9d0a-6c2f1e8b7a10';
  const songLinkRoute = { name: 'SongLink', params: { songId } };

  test('a song link opens SongLink', async () => {
    const { platform } = await renderSignedInApp();

    await runAction(() => platform.deepLinks.open(`manjira://songs/${songId}`));

    expect(navigationRef.getCurrentRoute()).toMatchObject(songLinkRoute);
  });

  test('a song link waits for the sign-in', async () => {
    const { platform, session } = renderApp(
      createTestServices({ isSignedIn: false }),
    );
    await runAction(() => platform.deepLinks.open(`manjira://songs/${songId}`));

    await runAction(() => session.signIn(TEST_ACCOUNT));

    expect(listRootRouteNames()).toEqual(['Tabs', 'SongLink']);
  });

  test.each(['manjira://songs/../me', 'manjira://albums/1', 'manjira://'])(
    '%s is ignored',
    async url => {
      const { platform } = await renderSignedInApp();

      await runAction(() => platform.deepLinks.open(url));

      expect(listRootRouteNames()).toEqual(['Tabs']);
    },
  );
});

describe('overlays', () => {
  test("Android's back button closes the overlay", async () => {
    const { overlays, platform } = await renderSignedInApp();
    await runAction(() => overlays.open('confirm', CONFIRMATION));
    screen.getByText(CONFIRMATION.title);

    await runAction(platform.backButton.press);

    expect(screen.queryByText(CONFIRMATION.title)).not.toBeOnTheScreen();
  });

  test('an overlay hides the screen from screen readers', async () => {
    const { overlays } = await renderSignedInApp();

    await runAction(() => overlays.open('confirm', CONFIRMATION));

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test('closing a replaced overlay leaves its replacement open', () => {
    const { overlays } = createTestServices();
    overlays.open('playerMenu');
    const replacedId = overlays.store.getState().overlay.id;
    overlays.open('sleepTimer');

    overlays.closeById(replacedId);

    expect(overlays.store.getState().overlay.name).toBe('sleepTimer');
  });
});

test('openDetailScreen leaves root screens and pushes on the current tab', async () => {
  await renderSignedInApp();
  await runAction(() => navigationRef.navigate('BrowseTab'));
  await runAction(() => navigationRef.navigate('Settings'));

  await runAction(() => openDetailScreen('TopRated'));

  expect(listRootRouteNames()).toEqual(['Tabs']);
  expect(navigationRef.getCurrentRoute().name).toBe('TopRated');
  await runAction(navigationRef.goBack);
  expect(navigationRef.getCurrentRoute().name).toBe('Browse');
});

test('a restart after a render error does not stop the music', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => consoleError.mockRestore());
  const { playback, overlays, platform } = await renderSignedInApp();
  await runAction(() => playback.playSongs([buildSong()]));
  await runAction(() => overlays.open('songActions', { song: null }));

  await runAction(() =>
    fireEvent.press(screen.getByRole('button', { name: 'Restart Manjira' })),
  );

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(platform.audioPlayer.state.isPlaying).toBe(true);
});

test('a restart discards a cached response that cannot be rendered', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => consoleError.mockRestore());
  const services = createTestServices();
  services.fakeApi.state.songs.push(buildSong({ title: 'Aarti' }));
  renderApp(services);
  await screen.findByText('Aarti');
  await runAction(() =>
    services.queryClient.setQueriesData(
      { queryKey: ['catalogue', 'newSongs'] },
      { items: [null] },
    ),
  );
  const restartButton = await screen.findByRole('button', {
    name: 'Restart Manjira',
  });

  await runAction(() => fireEvent.press(restartButton));

  expect(await screen.findByText('Aarti')).toBeOnTheScreen();
});

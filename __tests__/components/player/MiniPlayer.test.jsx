import { act, screen } from '@testing-library/react-native';
import { buildSongs } from '../../support/builders';
import {
  getRouteNames,
  pressButton,
  renderPlayerScreen,
} from '../../support/player';

const renderTabs = () =>
  renderPlayerScreen('Tabs', buildSongs(2, { albumTitle: 'Sankat Mochan' }));

test('pressing the title opens the player', async () => {
  await renderTabs();

  await pressButton('Open player, Song 1, Sankat Mochan');

  expect(getRouteNames()).toEqual(['Tabs', 'NowPlaying']);
});

test('Next shows the next title', async () => {
  await renderTabs();

  await pressButton('Next song');

  expect(
    screen.getByRole('button', { name: /^Open player, Song 2/ }),
  ).toBeVisible();
});

test('a stream that stalls offline shows "No connection"', async () => {
  const { platform } = await renderTabs();

  await act(async () => {
    platform.network.setState({ isOnline: false });
    platform.audioPlayer.stallTrack();
  });

  expect(
    screen.getByRole('button', { name: 'Open player, Song 1, No connection' }),
  ).toBeVisible();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildSongs } from '../support/builders';
import {
  pressButton,
  pressControl,
  renderPlayerScreen,
} from '../support/player';

const renderNowPlaying = () => renderPlayerScreen('NowPlaying', buildSongs(2));

describe('the repeat sheet', () => {
  async function openRepeatSheet() {
    const services = await renderNowPlaying();
    await pressButton(/^Repeat:/);
    return services;
  }

  async function submitCount(text) {
    fireEvent.changeText(screen.getByLabelText('Number of times'), text);
    await pressButton('Start counting');
  }

  test.each([
    ['All songs', 'all'],
    ['This song', 'one'],
  ])('"%s" sets repeatMode %s', async (label, expectedMode) => {
    const { playback } = await openRepeatSheet();

    await pressControl('radio', label);

    expect(playback.store.getState().repeatMode).toBe(expectedMode);
    expect(
      screen.getByRole('button', { name: `Repeat: ${label}` }),
    ).toBeVisible();
  });

  test('the player shows "3/11" in the third of 11 plays', async () => {
    const { platform } = await openRepeatSheet();
    await pressControl('radio', '11 times');
    await pressButton('Start counting');

    await act(async () => platform.audioPlayer.finishTrack());
    await act(async () => platform.audioPlayer.finishTrack());

    expect(
      screen.getByRole('button', { name: 'Repeat: 3 of 11' }),
    ).toHaveTextContent('3/11');
  });

  test('accepts any number and stops afterwards if asked', async () => {
    const { playback } = await openRepeatSheet();
    await pressControl('switch', 'Stop after the last time');

    await submitCount('1008');

    expect(playback.store.getState().repeatCount).toEqual({
      totalPlays: 1008,
      currentPlay: 1,
      stopsAfter: true,
    });
  });

  test.each(['', '0', '-3', '2.5', '1e3', '10000'])(
    'rejects the count "%s"',
    async text => {
      const { playback } = await openRepeatSheet();

      await submitCount(text);

      expect(screen.getByText('Enter a number from 1 to 9,999')).toBeVisible();
      expect(playback.store.getState().repeatCount).toBeNull();
    },
  );

  test('Off cancels a count', async () => {
    const { playback } = await openRepeatSheet();
    await submitCount('7');
    await pressButton(/^Repeat:/);

    await pressControl('radio', 'Off');

    expect(playback.store.getState().repeatCount).toBeNull();
  });
});

describe('the sleep timer sheet', () => {
  async function selectSleepTimer(label) {
    await pressButton('More options');
    await pressButton('Sleep timer');
    await pressControl('radio', label);
  }

  test.each([
    ['30 minutes', 'Stops in 30 min'],
    ['End of this song', 'Stops after this song'],
  ])('"%s" shows "%s" on the player', async (label, expectedNotice) => {
    await renderNowPlaying();

    await selectSleepTimer(label);

    expect(screen.getByText(expectedNotice)).toBeVisible();
  });

  test('Off cancels the timer', async () => {
    const { playback } = await renderNowPlaying();
    await selectSleepTimer('15 minutes');

    await selectSleepTimer('Off');

    expect(playback.store.getState().sleepTimer).toBeNull();
  });
});

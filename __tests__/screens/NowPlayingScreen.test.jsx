import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '../../src/navigation/navigationRef';
import { buildSong, buildSongs } from '../support/builders';
import { TEST_API_BASE_URL } from '../support/createTestServices';
import {
  getRouteNames,
  pressButton,
  pressControl,
  renderPlayerScreen,
  runAccessibilityAction,
} from '../support/player';

const buildChalisa = overrides =>
  buildSong({
    title: 'Hanuman Chalisa',
    nativeTitle: 'हनुमान चालीसा',
    albumTitle: 'Sankat Mochan',
    ...overrides,
  });
const renderNowPlaying = (songs = [buildChalisa()]) =>
  renderPlayerScreen('NowPlaying', songs);
const getSeekBar = () =>
  screen.getByRole('adjustable', { name: 'Position in song' });
const getNativeSeekSlider = () =>
  screen.getByTestId('seek-slider', { includeHiddenElements: true });
const fireSliderEvent = (eventName, value) =>
  act(async () =>
    fireEvent(getNativeSeekSlider(), eventName, { nativeEvent: { value } }),
  );

describe('song details', () => {
  test('shows the title, native title, album and source', async () => {
    await renderNowPlaying();

    expect(
      screen.getByRole('heading', { name: 'Hanuman Chalisa' }),
    ).toBeVisible();
    expect(screen.getByText('हनुमान चालीसा · Sankat Mochan')).toBeVisible();
    expect(screen.getByText('Playing from Sankat Mochan')).toBeVisible();
  });

  test("the singer's name opens that singer's songs", async () => {
    await renderNowPlaying([buildChalisa({ singer: 'Temple Choir' })]);

    await pressControl('link', 'Songs by Temple Choir');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Singer',
      params: { name: 'Temple Choir' },
    });
  });

  test('an emptied queue offers to find a song', async () => {
    const { playback } = await renderNowPlaying();
    await act(() =>
      playback.removeEntry(playback.store.getState().currentEntryId),
    );

    await pressButton('Find a song');

    expect(navigationRef.getCurrentRoute().name).toBe('Search');
  });
});

describe('transport', () => {
  test('Pause pauses the audio and becomes Play', async () => {
    const { platform } = await renderNowPlaying();

    await pressButton('Pause');

    expect(platform.audioPlayer.state.isPlaying).toBe(false);
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });

  test('Next shows the next song', async () => {
    await renderNowPlaying(buildSongs(2));

    await pressButton('Next song');

    expect(screen.getByRole('heading', { name: 'Song 2' })).toBeVisible();
  });

  test('Shuffle reports its state', async () => {
    await renderNowPlaying(buildSongs(3));

    await pressControl('switch', 'Shuffle');

    expect(screen.getByRole('switch', { name: 'Shuffle' })).toBeChecked();
  });

  test('a stalled stream shows that it is loading', async () => {
    const { platform } = await renderNowPlaying();

    await act(async () => platform.audioPlayer.stallTrack());

    expect(screen.getByText('Loading…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
  });

  test('a stream that stalls offline shows "No connection" and Play', async () => {
    const { platform } = await renderNowPlaying();

    await act(async () => {
      platform.network.setState({ isOnline: false });
      platform.audioPlayer.stallTrack();
    });

    expect(screen.getByTestId('player-content')).toHaveTextContent(
      /No connection/,
    );
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });
});

describe('sliders', () => {
  test('releasing the seek bar seeks to that fraction of the song', async () => {
    const { platform } = await renderNowPlaying();

    await fireSliderEvent('rNCSliderSlidingStart', 0);
    await fireSliderEvent('rNCSliderSlidingComplete', 0.5);

    expect(platform.audioPlayer.state.positionSec).toBe(120);
  });

  test('progress does not move the seek bar while it is dragged', async () => {
    const { platform } = await renderNowPlaying();
    await fireSliderEvent('rNCSliderSlidingStart', 0);
    await fireSliderEvent('rNCSliderValueChange', 0.75);

    await act(async () => platform.audioPlayer.advanceTo(10));

    expect(getSeekBar()).toHaveAccessibilityValue({ text: '3:00 of 4:00' });
  });

  test.each([
    ['increment', 75],
    ['decrement', 45],
  ])(
    "a screen reader's %s seeks from 60 s to %d s",
    async (action, expectedSec) => {
      const { platform } = await renderNowPlaying();
      await act(async () => platform.audioPlayer.advanceTo(60));

      await runAccessibilityAction(getSeekBar(), action);

      expect(platform.audioPlayer.state.positionSec).toBe(expectedSec);
    },
  );

  test("a screen reader's decrement lowers the volume by a tenth", async () => {
    const { platform } = await renderNowPlaying();

    await runAccessibilityAction(
      screen.getByRole('adjustable', { name: 'Volume' }),
      'decrement',
    );

    expect(platform.audioPlayer.state.volume).toBeCloseTo(0.9);
  });
});

describe('feedback', () => {
  test('a rating checks its star and updates the average and count', async () => {
    await renderNowPlaying([
      buildChalisa({ ratingSum: 5, ratingCount: 1, averageRating: 5 }),
    ]);

    await pressControl('radio', 'Rate 2 stars');

    expect(screen.getByRole('radio', { name: 'Rate 2 stars' })).toBeChecked();
    expect(screen.getByLabelText('Rated 3.5 from 2 ratings')).toBeVisible();
  });

  test('Dislike replaces Like', async () => {
    await renderNowPlaying();
    await pressControl('checkbox', 'Like');

    await pressControl('checkbox', 'Dislike');

    expect(screen.getByRole('checkbox', { name: 'Like' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Dislike' })).toBeChecked();
  });

  test('the heart sends the favourite to the server', async () => {
    const song = buildChalisa();
    const { fakeApi } = await renderNowPlaying([song]);

    await pressControl('checkbox', 'Favourite');

    await waitFor(() =>
      expect(
        fakeApi.findRequests('PUT', `/me/favourites/${song.id}`),
      ).toHaveLength(1),
    );
  });
});

describe('actions', () => {
  test('the shared message holds the title, album and link', async () => {
    const song = buildChalisa();
    const { platform } = await renderNowPlaying([song]);

    await pressButton('Share');

    expect(platform.shareSheet.share).toHaveBeenCalledWith({
      title: 'Hanuman Chalisa',
      message: `Listen to Hanuman Chalisa from Sankat Mochan on Manjira: ${TEST_API_BASE_URL}/share/songs/${song.id}`,
    });
  });

  test('a share sheet that fails to open is reported', async () => {
    const { platform, toastLog } = await renderNowPlaying();
    platform.shareSheet.share.mockRejectedValue(new Error('No activity'));

    await pressButton('Share');

    expect(toastLog.at(-1).message).toBe("Couldn't open sharing. Try again.");
  });

  test('Playlist opens the playlist sheet for the current song', async () => {
    const song = buildChalisa();
    const { overlays } = await renderNowPlaying([song]);

    await pressButton('Add to playlist');

    expect(overlays.store.getState().overlay).toMatchObject({
      name: 'addToPlaylist',
      props: { songs: [song] },
    });
  });

  test('a long downward drag closes the player', async () => {
    await renderNowPlaying();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('dismiss-gesture'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationY: 300 },
        { state: State.END, translationY: 300, velocityY: 0 },
      ]),
    );

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
  });

  test('"Close" returns to the tabs', async () => {
    await renderNowPlaying([buildChalisa()]);

    await pressButton('Close');

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import { navigationRef } from '../../src/navigation/navigationRef';
import { buildSong } from '../support/builders';
import {
  createTestServices,
  relaunchServices,
} from '../support/createTestServices';
import {
  pressButton,
  pressControl,
  renderPlayerScreen,
} from '../support/player';

const FIRST_LINE = 'जय हनुमान ज्ञान गुन सागर';
const SECOND_LINE = 'जय कपीस तिहुँ लोक उजागर';
const TIMED_LINES = [
  { startSec: 5, text: FIRST_LINE, latinText: 'jay hanuman gyan gun sagar' },
  { startSec: 12, text: '', latinText: '' },
  { startSec: 20, text: SECOND_LINE, latinText: 'jay kapis tihun lok ujagar' },
];
const PLAIN_LINES = TIMED_LINES.map(line => ({ ...line, startSec: null }));

async function renderLyrics({
  lines = TIMED_LINES,
  song = buildSong({ hasLyrics: lines !== null }),
  services = createTestServices(),
} = {}) {
  if (lines) {
    services.fakeApi.state.lyricsBySongId.set(song.id, {
      isTimed: lines === TIMED_LINES,
      lines,
    });
  }
  return renderPlayerScreen('Lyrics', [song], { services });
}

const findLine = name => screen.findByRole('button', { name });

describe('timed lyrics', () => {
  test('the line at the playback position is selected', async () => {
    const { platform } = await renderLyrics();

    await act(async () => platform.audioPlayer.advanceTo(21));

    expect(await findLine(SECOND_LINE)).toBeSelected();
    expect(await findLine(FIRST_LINE)).not.toBeSelected();
  });

  test('a line stays selected through the stanza break after it', async () => {
    const { platform } = await renderLyrics();

    await act(async () => platform.audioPlayer.advanceTo(15));

    expect(await findLine(FIRST_LINE)).toBeSelected();
  });

  test('pressing a line seeks to its start', async () => {
    const { platform } = await renderLyrics();

    await pressButton(SECOND_LINE);

    expect(platform.audioPlayer.state.positionSec).toBe(20);
  });

  describe('scrolling', () => {
    const { scrollTo } = ScrollView.prototype;

    async function renderMeasuredLyrics() {
      const services = await renderLyrics();
      fireEvent(await findLine(SECOND_LINE), 'layout', {
        nativeEvent: { layout: { y: 900 } },
      });
      scrollTo.mockClear();
      return services;
    }

    test('follows the active line', async () => {
      const { platform } = await renderMeasuredLyrics();

      await act(async () => platform.audioPlayer.advanceTo(21));

      expect(scrollTo).toHaveBeenCalledWith({ y: 900, animated: true });
    });

    test('is suspended while the user drags', async () => {
      const { platform } = await renderMeasuredLyrics();
      fireEvent(screen.getByTestId('lyrics-lines'), 'scrollBeginDrag');

      await act(async () => platform.audioPlayer.advanceTo(21));

      expect(scrollTo).not.toHaveBeenCalled();
    });
  });
});

describe('reading', () => {
  test('plain lyrics are text, not buttons', async () => {
    await renderLyrics({ lines: PLAIN_LINES });

    expect(await screen.findByText(FIRST_LINE)).toBeVisible();
    expect(screen.queryByRole('button', { name: FIRST_LINE })).toBeNull();
  });

  test('the switch shows Latin letters, marked as automatic', async () => {
    await renderLyrics();

    await pressControl('switch', 'Latin letters');

    expect(screen.getByText('jay hanuman gyan gun sagar')).toBeVisible();
    expect(screen.getByText('Automatic spelling')).toBeVisible();
  });

  test('lyrics already in Latin letters have no switch', async () => {
    await renderLyrics({
      lines: [{ startSec: null, text: 'Om', latinText: 'Om' }],
    });

    await screen.findByText('Om');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('Larger text increases the font size', async () => {
    await renderLyrics();

    await pressButton('Larger text');

    expect(screen.getByText(FIRST_LINE)).toHaveStyle({ fontSize: 26 });
  });

  test('Smaller text is disabled at the minimum size', async () => {
    await renderLyrics();

    await pressButton('Smaller text');

    expect(screen.getByRole('button', { name: 'Smaller text' })).toBeDisabled();
  });

  test('the display stays on until the screen closes', async () => {
    const { screenWakeLock } = (await renderLyrics()).platform;
    await findLine(FIRST_LINE);
    expect(screenWakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(screenWakeLock.release).not.toHaveBeenCalled();

    await act(async () => navigationRef.goBack());

    expect(screenWakeLock.release).toHaveBeenCalledTimes(1);
  });
});

describe('states', () => {
  test('a song without lyrics shows the empty state', async () => {
    await renderLyrics({ lines: null });

    expect(await screen.findByText('No lyrics yet')).toBeVisible();
  });

  test('lyrics added after the song was queued are shown', async () => {
    await renderLyrics({ song: buildSong({ hasLyrics: false }) });

    expect(await findLine(FIRST_LINE)).toBeVisible();
  });

  test('a failed request can be retried', async () => {
    const services = createTestServices();
    const restoreRoute = services.fakeApi.intercept(
      'GET',
      '/songs/{id}/lyrics',
      () => respondWithError(503, 'service_unavailable'),
    );
    await renderLyrics({ services });
    await screen.findByText("Couldn't load the lyrics");
    restoreRoute();

    await pressButton('Try again');

    expect(await findLine(FIRST_LINE)).toBeVisible();
  });

  test('opened lyrics are shown offline after a relaunch', async () => {
    const song = buildSong({ hasLyrics: true });
    const services = await renderLyrics({ song });
    await findLine(FIRST_LINE);
    await act(async () => services.platform.appState.setActive(false));
    screen.unmount();

    await renderLyrics({
      song,
      services: relaunchServices(services, { isOnline: false }),
    });

    expect(await findLine(FIRST_LINE)).toBeVisible();
  });
});

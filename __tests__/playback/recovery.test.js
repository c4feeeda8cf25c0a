import { respondWithError } from '../../dev/fakeApi/responses';
import {
  MAX_AUTO_RESUME_DELAY_MS,
  REACHABILITY_POLL_INTERVAL_MS,
} from '../../src/playback/reconnection';
import { STALL_CHECK_INTERVAL_MS } from '../../src/playback/stallTimeout';
import { buildSongs } from '../support/builders';
import {
  advanceClock,
  createPlaybackFixture,
  flushPromises,
  startPlayback,
  STREAM_PATH,
} from '../support/playback';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const getLoadedTitles = player =>
  player.state.loadedTracks.map(track => track.title);

/** Plays five songs, of which those in `brokenTitles` fail to load. */
async function playBrokenSongs(brokenTitles, streamResponse) {
  const fixture = createPlaybackFixture();
  fixture.player.state.canLoad = track => !brokenTitles.includes(track.title);
  if (streamResponse) {
    fixture.fakeApi.intercept('HEAD', STREAM_PATH, () => streamResponse);
  }
  await fixture.playback.playSongs(buildSongs(5));
  await flushPromises();
  return fixture;
}

async function loseConnectionAt(positionSec) {
  const fixture = await startPlayback();
  fixture.player.advanceTo(positionSec);
  await fixture.setNetwork({ isOnline: false });
  fixture.player.failTrack();
  await flushPromises();
  return fixture;
}

describe('failed streams', () => {
  test('three failures skip to the next song, with no timer', async () => {
    const { player } = await playBrokenSongs(['Song 1']);

    expect(getLoadedTitles(player)).toEqual([
      'Song 1',
      'Song 1',
      'Song 1',
      'Song 2',
    ]);
  });

  test('a skipped song offers "Report problem"', async () => {
    const { toastLog, overlays } = await playBrokenSongs(['Song 1']);
    const { action } = toastLog.at(-1);

    action.onPress();

    expect(action.label).toBe('Report problem');
    expect(overlays.store.getState().overlay).toMatchObject({
      name: 'reportProblem',
      props: { song: { title: 'Song 1' } },
    });
  });

  test('three failed songs in a row stop playback', async () => {
    const fixture = await playBrokenSongs(['Song 1', 'Song 2', 'Song 3']);

    expect([fixture.getCurrentTitle(), fixture.getState().status]).toEqual([
      'Song 3',
      'paused',
    ]);
  });

  test('a server error on one stream counts as a failure of that song', async () => {
    const response = respondWithError(500, 'internal_error');

    const { getCurrentTitle } = await playBrokenSongs(['Song 1'], response);

    expect(getCurrentTitle()).toBe('Song 2');
  });

  test('failures far apart in a song do not add up to a skip', async () => {
    const { player, getCurrentTitle } = await startPlayback();

    for (const positionSec of [30, 90, 150, 210]) {
      player.advanceTo(positionSec);
      player.failTrack();
      await flushPromises();
    }

    expect([getCurrentTitle(), player.state.positionSec]).toEqual([
      'Song 1',
      210,
    ]);
  });

  test('a stream that stalls without an error is loaded again', async () => {
    const { player, getState } = await startPlayback();
    player.advanceTo(50);
    player.stallTrack();

    await jest.advanceTimersByTimeAsync(2 * STALL_CHECK_INTERVAL_MS);

    expect(getLoadedTitles(player)).toEqual(['Song 1', 'Song 1']);
    expect([getState().status, player.state.positionSec]).toEqual([
      'playing',
      50,
    ]);
  });

  test('a withdrawn song is skipped at once and marked', async () => {
    const response = respondWithError(410, 'song_withdrawn');

    const { player, getState } = await playBrokenSongs(['Song 1'], response);

    expect(getLoadedTitles(player)).toEqual(['Song 1', 'Song 2']);
    expect(getState().entries[0].song.status).toBe('withdrawn');
  });

  test('a slow diagnosis does not disturb a song chosen meanwhile', async () => {
    const { playback, player, fakeApi, getCurrentTitle } =
      await startPlayback();
    let respond;
    const response = new Promise(resolve => (respond = resolve));
    fakeApi.intercept('HEAD', STREAM_PATH, () => response);
    player.failTrack();
    await playback.skipToNext();

    respond(respondWithError(410, 'song_withdrawn'));
    await flushPromises();

    expect(getCurrentTitle()).toBe('Song 2');
  });
});

describe('stream token', () => {
  test('a rejected token is renewed and the position kept', async () => {
    const { player, fakeApi } = await startPlayback();
    const rejectedToken = player.state.track.stream.token;
    fakeApi.intercept('HEAD', STREAM_PATH, () =>
      respondWithError(401, 'invalid_token'),
    );
    player.advanceTo(60);

    player.failTrack();
    await flushPromises();

    expect(player.state.track.stream.token).not.toBe(rejectedToken);
    expect(player.state).toMatchObject({ positionSec: 60, isPlaying: true });
  });

  test('a token near expiry is renewed for the next song', async () => {
    const { player, finishTrack } = await startPlayback();
    const firstToken = player.state.track.stream.token;
    advanceClock(23 * 60 * 60_000);

    await finishTrack();

    expect(player.state.nextTrack.stream.token).not.toBe(firstToken);
  });
});

describe('offline', () => {
  test('shows "No connection" once and does not consume the queue', async () => {
    const fixture = await loseConnectionAt(80);

    expect(fixture.getMessages()).toEqual(['No connection']);
    expect(fixture.getState().status).toBe('offline');
    expect(fixture.getCurrentTitle()).toBe('Song 1');
  });

  test('keeps playing what is already buffered', async () => {
    const { setNetwork, getState, getMessages } = await startPlayback();

    await setNetwork({ isOnline: false });

    expect([getState().status, getMessages()]).toEqual(['playing', []]);
  });

  test('a stall without a connection shows as offline', async () => {
    const { player, setNetwork, getState } = await startPlayback();
    await setNetwork({ isOnline: false });

    player.stallTrack();

    expect(getState().status).toBe('offline');
  });

  test('resumes at the same position when the network returns', async () => {
    const { player, setNetwork } = await loseConnectionAt(80);

    await setNetwork({ isOnline: true });

    expect(player.state).toMatchObject({ positionSec: 80, isPlaying: true });
  });

  test('does not resume after the listener paused', async () => {
    const { playback, player, setNetwork } = await loseConnectionAt(80);
    await playback.pause();

    await setNetwork({ isOnline: true });

    expect(player.state.isPlaying).toBe(false);
  });

  test('does not resume by itself after a long time offline', async () => {
    const { setNetwork, getState } = await loseConnectionAt(80);
    advanceClock(MAX_AUTO_RESUME_DELAY_MS + 1);

    await setNetwork({ isOnline: true });

    expect(getState().status).toBe('paused');
  });

  test('waits for the server on a network that only claims to be online', async () => {
    const { player, fakeApi, getState } = await startPlayback();
    player.advanceTo(80);
    fakeApi.setReachable(false);
    player.failTrack();
    await flushPromises();
    await jest.advanceTimersByTimeAsync(REACHABILITY_POLL_INTERVAL_MS);
    expect(getState().status).toBe('offline');

    fakeApi.setReachable(true);
    await jest.advanceTimersByTimeAsync(REACHABILITY_POLL_INTERVAL_MS);

    expect(player.state).toMatchObject({ positionSec: 80, isPlaying: true });
  });
});

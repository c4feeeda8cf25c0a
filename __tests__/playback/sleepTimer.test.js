import { SystemEvent } from '../../src/playback/audioPlayer';
import { FADE_DURATION_SEC } from '../../src/playback/sleepTimer';
import {
  advanceClock,
  flushPromises,
  startPlayback,
} from '../support/playback';

const TIMER_MS = 15 * 60_000;
const HALF_FADE_MS = FADE_DURATION_SEC * 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSleepTimer(options = { minutes: 15 }) {
  const fixture = await startPlayback();
  fixture.playback.setVolume(0.8);
  fixture.playback.setSleepTimer(options);
  return {
    ...fixture,
    async playFor(durationMs) {
      advanceClock(durationMs);
      fixture.player.advanceTo(100);
      await flushPromises();
    },
  };
}

test('fades before the deadline without changing the volume setting', async () => {
  const { playFor, player, getState } = await startSleepTimer();

  await playFor(TIMER_MS - HALF_FADE_MS);

  expect([player.state.volume, getState().volume]).toEqual([0.4, 0.8]);
});

test('pauses and restores the volume while timers are stalled', async () => {
  const { playFor, player, getState } = await startSleepTimer();
  await playFor(TIMER_MS - HALF_FADE_MS);

  await playFor(HALF_FADE_MS);

  expect(player.state).toMatchObject({ isPlaying: false, volume: 0.8 });
  expect(getState()).toMatchObject({ status: 'paused', sleepTimer: null });
});

test('cancelling during the fade restores the volume', async () => {
  const { playFor, playback, player } = await startSleepTimer();
  await playFor(TIMER_MS - HALF_FADE_MS);

  playback.setSleepTimer(null);
  await flushPromises();

  expect(player.state).toMatchObject({ isPlaying: true, volume: 0.8 });
});

test('"end of song" fades, then pauses on the next song at full volume', async () => {
  const { player, finishTrack } = await startSleepTimer({ endOfSong: true });
  player.advanceTo(240 - FADE_DURATION_SEC / 2);
  await flushPromises();
  expect(player.state.volume).toBe(0.4);

  await finishTrack();

  expect(player.state).toMatchObject({
    track: { title: 'Song 2' },
    isPlaying: false,
    volume: 0.8,
  });
});

test('a timer that expired during a pause does not stop the next play', async () => {
  const { playback, player, playFor } = await startSleepTimer();
  await playback.pause();
  advanceClock(TIMER_MS);

  await playback.play();
  await playFor(1000);

  expect(player.state).toMatchObject({ isPlaying: true, volume: 0.8 });
});

test('a timer that expires during a pause is cleared', async () => {
  const { playback, getState } = await startSleepTimer();
  await playback.pause();

  await jest.advanceTimersByTimeAsync(TIMER_MS);

  expect(getState().sleepTimer).toBeNull();
});

test('a timer that expires during a call prevents resuming', async () => {
  const { player } = await startSleepTimer();
  player.emit({ type: SystemEvent.interruptionBegan });
  advanceClock(TIMER_MS);

  player.emit({ type: SystemEvent.interruptionEnded, shouldResume: true });
  await flushPromises();

  expect(player.state.isPlaying).toBe(false);
});

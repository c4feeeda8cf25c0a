import {
  emitNativeEvent,
  failNativeTrack,
  getNativeTrack,
  native,
  setNativePlayWhenReady,
} from '../support/fakeTrackPlayer';

import { Platform } from 'react-native';

import { SUPPRESSION_TIMEOUT_MS } from '../../src/platform/trackPlayer/suppression';
import { buildSongs } from '../support/builders';
import { disk } from '../support/fakeFileSystem';
import {
  launchNativePlayback,
  startNativePlayback,
} from '../support/nativePlayback';
import { flushPromises } from '../support/playback';

const NEAR_END_SEC = 200;

async function emitDuck(payload) {
  emitNativeEvent('remote-duck', payload);
  await flushPromises();
}

/** During a call, Android sends no event at all. */
const startAndroidCall = () =>
  jest.advanceTimersByTimeAsync(SUPPRESSION_TIMEOUT_MS);

function defineAndroidTests() {
  test('lets ExoPlayer wait for 5 seconds of audio and handle interruptions', async () => {
    await launchNativePlayback();

    expect(native.setupOptions).toMatchObject({
      playBuffer: 5,
      autoHandleInterruptions: true,
    });
  });

  test('leaves pre-buffering of the queued song to ExoPlayer', async () => {
    const { advanceTo } = await startNativePlayback();

    await advanceTo(NEAR_END_SEC);

    expect(native.tracks[1].url).toMatch(/^https:/);
    expect(disk.downloadedUrls).toEqual([]);
  });

  test('shows a call as a pause, and leaves ExoPlayer to resume', async () => {
    const { getState } = await startNativePlayback();

    await startAndroidCall();

    expect([getState().status, native.playWhenReady]).toEqual(['paused', true]);
  });

  test('shows playback again when the call ends', async () => {
    const { getState, advanceTo } = await startNativePlayback();
    await startAndroidCall();

    await advanceTo(1);

    expect(getState().status).toBe('playing');
  });

  test('stays paused when play is pressed during a call', async () => {
    const { getState, playback } = await startNativePlayback();
    await startAndroidCall();
    native.isAudioFocusDenied = true;

    await playback.togglePlayback();
    await flushPromises();

    expect(getState().status).toBe('paused');
  });

  test('does not take steady progress for a call', async () => {
    const { getState, advanceTo } = await startNativePlayback();

    await jest.advanceTimersByTimeAsync(SUPPRESSION_TIMEOUT_MS - 1);
    await advanceTo(2);
    await jest.advanceTimersByTimeAsync(SUPPRESSION_TIMEOUT_MS - 1);

    expect(getState().status).toBe('playing');
  });
}

function defineIosTests() {
  test('starts only once 5 seconds are buffered', async () => {
    const { getState } = await startNativePlayback({ initialBufferSec: 4.9 });
    expect([native.state, getState().status]).toEqual(['paused', 'loading']);

    native.initialBufferSec = 5;
    await jest.advanceTimersByTimeAsync(1000);

    expect(getState().status).toBe('playing');
  });

  test('a pause while buffering cancels the start', async () => {
    const { playback } = await startNativePlayback({ initialBufferSec: 1 });

    await playback.pause();
    native.initialBufferSec = 30;
    await jest.advanceTimersByTimeAsync(1000);

    expect(native.playWhenReady).toBe(false);
  });

  test('does not wait for the buffer in the background', async () => {
    const { playback, lockScreen } = await startNativePlayback();
    lockScreen();
    native.initialBufferSec = 0;

    await playback.skipToNext();

    expect(native.state).toBe('playing');
  });

  test('resumes after a call that interrupted playback', async () => {
    await startNativePlayback();
    setNativePlayWhenReady(false);
    await flushPromises();
    await emitDuck({ paused: true });

    await emitDuck({ paused: false });

    expect(native.state).toBe('playing');
  });

  test('stays paused after a call if it was paused before', async () => {
    const { playback } = await startNativePlayback();
    await playback.pause();
    await emitDuck({ paused: true });

    await emitDuck({ paused: false });

    expect(native.state).toBe('paused');
  });

  test('stays paused when an interruption ends without resuming', async () => {
    await startNativePlayback();
    await emitDuck({ paused: true });

    await emitDuck({ paused: true, permanent: true });

    expect(native.state).toBe('paused');
  });

  test('retries when AVPlayer pauses just before it reports a failure', async () => {
    const { advanceTo } = await startNativePlayback();
    await advanceTo(42);
    setNativePlayWhenReady(false);
    await flushPromises();

    failNativeTrack();
    await flushPromises();

    expect(native).toMatchObject({ state: 'playing', position: 42 });
  });

  test('stays paused after a failure long after headphones were unplugged', async () => {
    await startNativePlayback();
    setNativePlayWhenReady(false);
    await flushPromises();
    await jest.advanceTimersByTimeAsync(5000);

    failNativeTrack();
    await flushPromises();

    expect(native.playWhenReady).toBe(false);
  });

  test('a repeated song that ends as it is paused stays paused', async () => {
    const { playback, finishTrack } = await startNativePlayback();
    playback.setRepeatMode('one');
    await playback.pause();

    await finishTrack();

    expect(native.playWhenReady).toBe(false);
  });

  test('plays the next song from its download', async () => {
    const { advanceTo, finishTrack, getCurrentTitle } =
      await startNativePlayback();

    await advanceTo(NEAR_END_SEC);
    await finishTrack();

    expect(getNativeTrack().url).toMatch(/^file:.*\.mp3$/);
    expect(getCurrentTitle()).toBe('Song 2');
  });

  test('streams the next song when its download fails', async () => {
    const { advanceTo, finishTrack } = await startNativePlayback();
    disk.isFull = true;

    await advanceTo(NEAR_END_SEC);
    await finishTrack();

    expect(getNativeTrack()).toMatchObject({
      title: 'Song 2',
      url: expect.stringMatching(/^https:/),
    });
  });

  test('streams a song whose download does not play', async () => {
    const { advanceTo, finishTrack } = await startNativePlayback();
    await advanceTo(NEAR_END_SEC);
    await finishTrack();

    failNativeTrack();
    await flushPromises();

    expect(getNativeTrack().url).toMatch(/^https:/);
  });

  test('does not download a song over 15 MB', async () => {
    const songs = buildSongs(2, { durationSec: 1000 });
    const { advanceTo } = await startNativePlayback({ songs });

    await advanceTo(990);

    expect(disk.downloadedUrls).toEqual([]);
  });

  test('keeps at most three downloads', async () => {
    const { advanceTo, finishTrack } = await startNativePlayback({
      songs: buildSongs(7),
    });

    for (let index = 0; index < 6; index += 1) {
      await advanceTo(NEAR_END_SEC);
      await finishTrack();
    }

    expect([disk.downloadedUrls.length, disk.files.size]).toEqual([6, 3]);
  });

  test('signing out deletes the downloads', async () => {
    const { advanceTo, session } = await startNativePlayback();
    await advanceTo(NEAR_END_SEC);

    session.signOut();
    await flushPromises();

    expect([disk.downloadedUrls.length, disk.files.size]).toEqual([1, 0]);
  });
}

describe(
  Platform.OS,
  Platform.select({ android: defineAndroidTests, ios: defineIosTests }),
);

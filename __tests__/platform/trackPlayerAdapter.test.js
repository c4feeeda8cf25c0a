import {
  emitNativeEvent,
  failNativeTrack,
  finishNativeTrack,
  getNativeTrack,
  native,
  setNativePlayWhenReady,
} from '../support/fakeTrackPlayer';

import { buildSong, buildSongs } from '../support/builders';
import {
  launchNativePlayback,
  startNativePlayback,
} from '../support/nativePlayback';
import { flushPromises } from '../support/playback';

const getNativeTitles = () => native.tracks.map(track => track.title);

async function pressRemoteButton(name, payload) {
  emitNativeEvent(`remote-${name}`, payload);
  await flushPromises();
}

test('Acceptance check 5: Queue edit', async () => {
  const { playback, getEntryId, getTitles, advanceTo } =
    await startNativePlayback({ songs: buildSongs(5) });
  await advanceTo(42);

  playback.moveEntry(getEntryId('Song 5'), 1);
  await playback.removeEntry(getEntryId('Song 3'));
  await flushPromises();

  expect(getTitles()).toEqual(['Song 1', 'Song 5', 'Song 2', 'Song 4']);
  expect(getNativeTitles()).toEqual(['Song 1', 'Song 5']);
  expect(native).toMatchObject({ index: 0, state: 'playing', position: 42 });
});

test('Acceptance check 7: Background playback', async () => {
  const { lockScreen, getCurrentTitle } = await startNativePlayback();
  lockScreen();

  await pressRemoteButton('next');

  expect(getCurrentTitle()).toBe('Song 2');
  expect(native).toMatchObject({
    state: 'playing',
    lockScreen: { title: 'Song 2' },
  });
});

test('offers play, pause, next, previous and seek on the lock screen', async () => {
  await launchNativePlayback();

  expect([...native.options.capabilities].sort()).toEqual([
    'next',
    'pause',
    'play',
    'previous',
    'seek',
  ]);
});

test('lock-screen previous plays the previous song', async () => {
  const { finishTrack, lockScreen } = await startNativePlayback();
  await finishTrack();
  lockScreen();

  await pressRemoteButton('previous');

  expect(native.lockScreen.title).toBe('Song 1');
});

test('lock-screen pause and play control the player', async () => {
  await startNativePlayback();

  await pressRemoteButton('pause');
  const stateAfterPause = native.state;
  await pressRemoteButton('play');

  expect([stateAfterPause, native.state]).toEqual(['paused', 'playing']);
});

test('lock-screen seek moves the position', async () => {
  const { getPositionSec } = await startNativePlayback();

  await pressRemoteButton('seek', { position: 90 });

  expect([native.position, getPositionSec()]).toEqual([90, 90]);
});

test('holds only the current and the next song as the queue advances', async () => {
  const { finishTrack, getCurrentTitle } = await startNativePlayback({
    songs: buildSongs(6),
  });

  await finishTrack(3);

  expect(getCurrentTitle()).toBe('Song 4');
  expect(getNativeTitles()).toEqual(['Song 4', 'Song 5']);
});

test('quick skips end on the song that the screen shows', async () => {
  const { playback, getCurrentTitle } = await startNativePlayback({
    songs: buildSongs(6),
  });

  [1, 2, 3].forEach(() => playback.skipToNext());
  await flushPromises();

  expect([getCurrentTitle(), getNativeTrack().title]).toEqual([
    'Song 4',
    'Song 4',
  ]);
});

test('a song removed as the player moves on to it does not stay playing', async () => {
  const { playback, getEntryId, getCurrentTitle } = await startNativePlayback();

  finishNativeTrack();
  playback.removeEntry(getEntryId('Song 2'));
  await flushPromises();

  expect([getCurrentTitle(), getNativeTitles()]).toEqual([
    'Song 3',
    ['Song 3'],
  ]);
});

test('a song without artwork does not keep the previous cover', async () => {
  const songs = [buildSong({ artworkUrl: '/artwork/abc' }), buildSong()];
  const { playback } = await startNativePlayback({ songs });
  const firstArtwork = native.lockScreen.artwork;

  await playback.skipToNext();

  expect(firstArtwork).toMatch(/\/artwork\/abc\?size=card$/);
  expect(native.lockScreen.artwork).toEqual({ uri: 'fallback-artwork.png' });
});

test('unplugging headphones shows playback as paused', async () => {
  const { getState } = await startNativePlayback();

  setNativePlayWhenReady(false);
  await flushPromises();

  expect(getState().status).toBe('paused');
});

test('a quick pause and play is not taken for a pause by the system', async () => {
  const { playback, getState } = await startNativePlayback();

  playback.pause();
  playback.play();
  await flushPromises();

  expect([getState().status, native.state]).toEqual(['playing', 'playing']);
});

test('stays paused when the system refuses audio focus', async () => {
  const { getState } = await startNativePlayback({ isAudioFocusDenied: true });

  expect(getState().status).toBe('paused');
});

test('plays a repeat count exactly, from one download, with the screen locked', async () => {
  const { playback, lockScreen, finishTrack, getState } =
    await startNativePlayback();
  playback.setRepeatCount({ totalPlays: 3, stopsAfter: false });
  lockScreen();

  await finishTrack(2);
  const thirdPlay = {
    ...getState().repeatCount,
    state: native.state,
    downloadCount: native.openedUrls.length,
  };
  await finishTrack();

  expect(thirdPlay).toMatchObject({
    currentPlay: 3,
    state: 'playing',
    downloadCount: 1,
  });
  expect(getNativeTrack().title).toBe('Song 2');
});

test('a retry keeps the position and the volume', async () => {
  const { playback, advanceTo } = await startNativePlayback();
  playback.setVolume(0.4);
  await advanceTo(75);

  failNativeTrack();
  await flushPromises();

  expect(native).toMatchObject({ state: 'playing', position: 75, volume: 0.4 });
});

test('the song after a failed one starts at its beginning', async () => {
  const { advanceTo } = await startNativePlayback();
  await advanceTo(75);

  for (let attempt = 1; attempt <= 3; attempt += 1) {
    failNativeTrack();
    await flushPromises();
  }

  expect([getNativeTrack().title, native.position]).toEqual(['Song 2', 0]);
});

test('plays after a bundle reload, when the player is already set up', async () => {
  await startNativePlayback({ setupOptions: {} });

  expect(native.state).toBe('playing');
});

test('plays in the foreground after a launch in the background', async () => {
  const { playback } = await launchNativePlayback({ isInBackground: true });
  native.isInBackground = false;

  await playback.playSongs(buildSongs(1));
  await flushPromises();

  expect(native.state).toBe('playing');
});

test('signing out empties the player and the lock screen', async () => {
  const { session } = await startNativePlayback();

  session.signOut();
  await flushPromises();

  expect(native).toMatchObject({ tracks: [], lockScreen: null });
});

import { STORAGE_KEYS } from '../../src/storage/keys';
import { buildSong, buildSongs } from '../support/builders';
import { relaunchServices } from '../support/createTestServices';
import {
  addPlaybackHelpers,
  flushPromises,
  startPlayback,
} from '../support/playback';

const relaunch = fixture => addPlaybackHelpers(relaunchServices(fixture));

const getRecentTitles = ({ getState }) =>
  getState().recentSongs.map(song => song.title);

describe('after a restart', () => {
  test('restores the queue and position, paused, with nothing downloaded', async () => {
    const fixture = await startPlayback({ startIndex: 1 });
    fixture.player.advanceTo(95);

    const restored = relaunch(fixture);
    await flushPromises();

    expect(restored.getTitles()).toEqual(['Song 1', 'Song 2', 'Song 3']);
    expect(restored.getPositionSec()).toBe(95);
    expect(restored.getState().status).toBe('paused');
    expect(restored.player.state.loadedTracks).toEqual([]);
  });

  test('play rebuilds the player at the saved position and volume', async () => {
    const fixture = await startPlayback({ startIndex: 1 });
    fixture.playback.setVolume(0.5);
    fixture.player.advanceTo(95);
    const { playback, player } = relaunch(fixture);

    await playback.play();
    await flushPromises();

    expect(player.state).toMatchObject({
      track: { title: 'Song 2' },
      nextTrack: { title: 'Song 3' },
      positionSec: 95,
      volume: 0.5,
      isPlaying: true,
    });
  });

  test('keeps the repeat count', async () => {
    const fixture = await startPlayback();
    fixture.playback.setRepeatCount({ totalPlays: 11, stopsAfter: true });
    await fixture.finishTrack(2);

    expect(relaunch(fixture).getState().repeatCount).toEqual({
      totalPlays: 11,
      currentPlay: 3,
      stopsAfter: true,
    });
  });

  test('starts at the first song when the position record is unreadable', async () => {
    const fixture = await startPlayback({ startIndex: 1 });
    fixture.platform.keyValueStore.setString(
      STORAGE_KEYS.playbackPosition,
      '{',
    );

    expect(relaunch(fixture).getCurrentTitle()).toBe('Song 1');
  });

  test('ignores a queue saved by another user', async () => {
    const fixture = await startPlayback();
    const { keyValueStore } = fixture.platform;
    const record = JSON.parse(
      keyValueStore.getString(STORAGE_KEYS.playbackQueue),
    );
    keyValueStore.setString(
      STORAGE_KEYS.playbackQueue,
      JSON.stringify({ ...record, userId: 'another-user' }),
    );

    expect(relaunch(fixture).getTitles()).toEqual([]);
  });
});

test('playing through songs never rewrites the queue record', async () => {
  const { platform, player, finishTrack } = await startPlayback();
  const setString = jest.spyOn(platform.keyValueStore, 'setString');

  player.advanceTo(60);
  await finishTrack();

  const writtenKeys = setString.mock.calls.map(([key]) => key);
  expect(writtenKeys).toContain(STORAGE_KEYS.playbackPosition);
  expect(writtenKeys).not.toContain(STORAGE_KEYS.playbackQueue);
});

test('signing out resets memory, disk and the player', async () => {
  const { session, playback, platform, player, getState } =
    await startPlayback();
  playback.setSleepTimer({ minutes: 15 });

  session.signOut();
  await flushPromises();

  expect(getState()).toEqual(playback.store.getInitialState());
  expect(player.state.track).toBeNull();
  expect(platform.keyValueStore.getAllKeys().join()).not.toMatch(/play/i);
});

describe('recently played', () => {
  test('lists each song once, newest first, across a restart', async () => {
    const fixture = await startPlayback();
    await fixture.finishTrack();

    await fixture.playback.playEntry(fixture.getEntryId('Song 1'));

    expect(getRecentTitles(relaunch(fixture))).toEqual(['Song 1', 'Song 2']);
  });

  test('leaves out a song that never played', async () => {
    const fixture = await startPlayback();
    fixture.player.state.canLoad = track => track.title !== 'Song 2';

    await fixture.finishTrack();

    expect(getRecentTitles(fixture)).toEqual(['Song 3', 'Song 1']);
  });

  test('keeps the last 20 songs', async () => {
    const fixture = await startPlayback({ songs: buildSongs(25) });

    await fixture.finishTrack(24);

    expect(getRecentTitles(fixture)).toHaveLength(20);
  });
});

describe('long recordings', () => {
  async function leaveSongAt(positionSec, durationSec) {
    const song = buildSong({ durationSec });
    const fixture = await startPlayback({ songs: [song] });
    fixture.player.advanceTo(positionSec);
    return { ...fixture, song };
  }

  test.each([
    [1201, 600],
    [1200, 0],
  ])(
    'a %i-second song left at 600 starts again at %i',
    async (durationSec, expectedSec) => {
      const { playback, player, song } = await leaveSongAt(600, durationSec);
      await playback.playSongs(buildSongs(1));

      await playback.playSongs([song]);

      expect(player.state.positionSec).toBe(expectedSec);
    },
  );

  test('resumes when the queue reaches it', async () => {
    const { playback, player, song, finishTrack } = await leaveSongAt(
      600,
      3600,
    );
    await playback.playSongs([buildSong(), song]);

    await finishTrack();

    expect(player.state.positionSec).toBe(600);
  });

  test('starts from the beginning once it has been finished', async () => {
    const { playback, player, song, finishTrack } = await leaveSongAt(
      600,
      3600,
    );
    await finishTrack();

    await playback.playSongs([song]);

    expect(player.state.positionSec).toBe(0);
  });
});

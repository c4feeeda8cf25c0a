import { startPlayback } from '../support/playback';

async function startRepeating(options) {
  const fixture = await startPlayback();
  fixture.playback.setRepeatCount({ stopsAfter: false, ...options });
  return fixture;
}

test.each([1, 3, 108])(
  'a count of %i is the total number of plays',
  async totalPlays => {
    const { finishTrack, getCurrentTitle } = await startRepeating({
      totalPlays,
    });

    await finishTrack(totalPlays - 1);
    const lastPlayTitle = getCurrentTitle();
    await finishTrack();

    expect([lastPlayTitle, getCurrentTitle()]).toEqual(['Song 1', 'Song 2']);
  },
);

test('stops after the last play when asked to', async () => {
  const { finishTrack, getState, player } = await startRepeating({
    totalPlays: 3,
    stopsAfter: true,
  });

  await finishTrack(3);

  expect(getState()).toMatchObject({ status: 'paused', repeatCount: null });
  expect(player.state.isPlaying).toBe(false);
});

test('seeking back to the start does not add to the count', async () => {
  const { playback, player, getState } = await startRepeating({
    totalPlays: 3,
  });
  player.advanceTo(238);

  await playback.seekTo(0);
  player.advanceTo(1);

  expect(getState().repeatCount.currentPlay).toBe(1);
});

test('seeking to the very end restarts the play without counting it', async () => {
  const { playback, player, getState } = await startRepeating({
    totalPlays: 3,
  });
  player.advanceTo(100);

  await playback.seekTo(player.state.track.durationSec);

  expect(player.state.positionSec).toBe(0);
  expect(getState().repeatCount.currentPlay).toBe(1);
});

test('seeking to the very end of the last play finishes it', async () => {
  const { playback, player, finishTrack } = await startRepeating({
    totalPlays: 2,
  });
  await finishTrack();
  const { durationSec } = player.state.track;

  await playback.seekTo(durationSec);

  expect(player.state.positionSec).toBe(durationSec);
});

test('repeats keep one URL even when the network changes', async () => {
  const { player, finishTrack, setNetwork } = await startRepeating({
    totalPlays: 3,
  });
  const { url } = player.state.track;

  await setNetwork({ isCellular: true });
  await finishTrack(2);

  expect(player.state.track.url).toBe(url);
});

test('changing the total keeps the plays so far', async () => {
  const { playback, finishTrack, getState } = await startRepeating({
    totalPlays: 7,
  });
  await finishTrack(2);

  playback.setRepeatCount({ totalPlays: 11, stopsAfter: false });

  expect(getState().repeatCount).toMatchObject({
    currentPlay: 3,
    totalPlays: 11,
  });
});

test('skipping to another song clears the count', async () => {
  const { playback, getState } = await startRepeating({ totalPlays: 7 });

  await playback.skipToNext();

  expect(getState().repeatCount).toBeNull();
});

test.each([0, 2.5, NaN])('rejects a total of %d', async totalPlays => {
  const { playback } = await startPlayback();

  expect(() => playback.setRepeatCount({ totalPlays })).toThrow(RangeError);
});

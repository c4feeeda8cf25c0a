import { selectBitrateKbps } from '../../src/playback/trackBuilder';
import { flushPromises, startPlayback } from '../support/playback';

test.each([
  ['auto', true, 64],
  ['auto', false, 128],
  ['low', false, 64],
  ['high', true, 128],
])(
  'quality %s with isCellular %s selects %i kbps',
  (quality, isCellular, kbps) => {
    expect(selectBitrateKbps(quality, isCellular)).toBe(kbps);
  },
);

test('moving to cellular changes the bitrate from the next song on', async () => {
  const { player, setNetwork } = await startPlayback();

  await setNetwork({ isCellular: true });

  expect(player.state.track.stream.bitrateKbps).toBe(128);
  expect(player.state.nextTrack.stream.bitrateKbps).toBe(64);
});

test('changing the quality setting applies to the next song', async () => {
  const { player, session } = await startPlayback();

  session.updateUser({
    ...session.store.getState().user,
    streamQuality: 'low',
  });
  await flushPromises();

  expect(player.state.nextTrack.stream.bitrateKbps).toBe(64);
});

test('a network change keeps a next song that is already pre-buffered', async () => {
  const { player, setNetwork } = await startPlayback();
  player.advanceTo(200);

  await setNetwork({ isCellular: true });

  expect(player.state.nextTrack).toBe(player.state.prefetchedTracks[0]);
});

test.each([
  ['not in the first seconds', 2, 60, 0],
  ['not while the current song is short of buffer', 180, 183, 0],
  ['early when the buffer is safe', 160, 200, 1],
  ['at least 15 seconds before the end in any case', 224, 225, 1],
])(
  'pre-buffers the next song: %s',
  async (_, positionSec, bufferedSec, count) => {
    const { player } = await startPlayback();

    player.advanceTo(positionSec, { bufferedSec });
    player.advanceTo(positionSec + 1, { bufferedSec });

    expect(player.state.prefetchedTracks).toHaveLength(count);
  },
);

test('progress subscribers hear nothing in the background, then catch up', async () => {
  const { playback, player, platform } = await startPlayback();
  const positions = [];
  playback.progressStore.subscribe(({ positionSec }) =>
    positions.push(positionSec),
  );

  platform.appState.setActive(false);
  [10, 20, 30].forEach(positionSec => player.advanceTo(positionSec));
  platform.appState.setActive(true);

  expect(positions).toEqual([30]);
});

test('a progress event does not notify subscribers of the queue', async () => {
  const { playback, player } = await startPlayback();
  const listener = jest.fn();
  playback.store.subscribe(listener);

  player.advanceTo(10);

  expect(listener).not.toHaveBeenCalled();
});

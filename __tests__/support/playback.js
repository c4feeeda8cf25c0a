import { setImmediate } from 'node:timers';

import { getCurrentEntry } from '../../src/playback/queue';
import { buildSongs } from './builders';
import { createTestServices } from './createTestServices';

export const STREAM_PATH = '/songs/{songId}/stream';

/** Resolves once every pending promise callback has run, also under fake timers. */
export const flushPromises = () => new Promise(setImmediate);

/** Moves the wall clock while no timer fires, as with the screen off. */
export const advanceClock = durationMs =>
  jest.setSystemTime(Date.now() + durationMs);

/** Adds shorthands for reading and driving playback to `services`. */
export function addPlaybackHelpers(services) {
  const { playback, platform, toastLog } = services;
  const { getState } = playback.store;
  return {
    ...services,
    player: platform.audioPlayer,
    getState,
    getTitles: () => getState().entries.map(entry => entry.song.title),
    getCurrentTitle: () => getCurrentEntry(getState())?.song.title,
    getPositionSec: () => playback.progressStore.getState().positionSec,
    getEntryId: title =>
      getState().entries.find(entry => entry.song.title === title).id,
    getMessages: () => toastLog.map(toast => toast.message),
    async finishTrack(playCount = 1) {
      for (let index = 0; index < playCount; index += 1) {
        await flushPromises();
        platform.audioPlayer.finishTrack();
      }
      await flushPromises();
    },
    async setNetwork(changes) {
      platform.network.setState(changes);
      await flushPromises();
    },
  };
}

export function createPlaybackFixture(options) {
  const services = createTestServices(options);
  services.fakeApi.intercept('HEAD', STREAM_PATH, () => ({ status: 200 }));
  return addPlaybackHelpers(services);
}

/** Plays "Song 1" to "Song 3", or the given songs. */
export async function startPlayback({
  songs = buildSongs(3),
  startIndex,
  ...options
} = {}) {
  const fixture = createPlaybackFixture(options);
  await fixture.playback.playSongs(songs, { startIndex });
  await flushPromises();
  return { ...fixture, songs };
}

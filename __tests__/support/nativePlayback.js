import {
  advanceNativePosition,
  finishNativeTrack,
  native,
  resetNativePlayer,
} from './fakeTrackPlayer';

import { AppRegistry, AppState, Image } from 'react-native';

import { registerPlaybackService } from '../../src/platform/playbackService';
import { createTrackPlayerAdapter } from '../../src/platform/trackPlayerAdapter';
import { buildSongs } from './builders';
import { resetDisk } from './fakeFileSystem';
import { createPlaybackFixture, flushPromises } from './playback';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));

/** The real controller, adapter and playback service, wired as in index.js, with no React tree. */
export async function launchNativePlayback(nativeOverrides) {
  // The previous test's sign-out finishes before the player is replaced.
  await flushPromises();
  // The fake sends progress only on request, which real timers would take for a suppression.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  resetNativePlayer();
  resetDisk();
  Object.assign(native, nativeOverrides);
  AppState.currentState = 'active';
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'fallback-artwork.png' });
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockClear()
    .mockImplementation(() => {});

  const audioPlayer = createTrackPlayerAdapter();
  const fixture = createPlaybackFixture({ audioPlayer });
  registerPlaybackService(audioPlayer);
  // Android starts the service from native code, here twice. iOS starts it on the next tick.
  const [, getTask] = registerHeadlessTask.mock.calls[0] ?? [];
  await getTask?.()();
  await getTask?.()();
  await flushPromises();

  return {
    ...fixture,
    lockScreen() {
      AppState.currentState = 'background';
      fixture.platform.appState.setActive(false);
    },
    async finishTrack(playCount = 1) {
      for (let index = 0; index < playCount; index += 1) {
        await flushPromises();
        finishNativeTrack();
      }
      await flushPromises();
    },
    async advanceTo(positionSec) {
      advanceNativePosition(positionSec);
      await flushPromises();
    },
  };
}

export async function startNativePlayback({
  songs = buildSongs(3),
  ...nativeOverrides
} = {}) {
  const fixture = await launchNativePlayback(nativeOverrides);
  await fixture.playback.playSongs(songs);
  await flushPromises();
  return fixture;
}

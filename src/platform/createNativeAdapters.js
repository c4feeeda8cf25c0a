import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { backButton } from './backButton';
import { deepLinks } from './deepLinks';
import { createKeyValueStore } from './keyValueStore';
import { createNetwork } from './network';
import { screenWakeLock } from './screenWakeLock';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { createTrackPlayerAdapter } from './trackPlayerAdapter';
import { VideoView } from './VideoView';

export function createNativeAdapters() {
  return {
    audioPlayer: createTrackPlayerAdapter(),
    keyValueStore: createKeyValueStore(),
    secureStore,
    network: createNetwork(),
    appState,
    backButton,
    deepLinks,
    shareSheet,
    screenWakeLock,
    VideoView,
    createUuid: randomUUID,
    createWebSocket: url => new WebSocket(url),
  };
}

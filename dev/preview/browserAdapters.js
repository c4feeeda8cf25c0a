import { createElement } from 'react';
import { View } from 'react-native';
import { appState } from '../../src/platform/appState';
import { createBrowserAudioPlayer } from './createBrowserAudioPlayer';

const SECURE_STORE_KEY = 'keychain';

function listenTo(target, eventNames, listener) {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => target.removeEventListener(name, listener));
}

const keyValueStore = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

const secureStore = {
  read: async () => localStorage.getItem(SECURE_STORE_KEY),
  write: async text => localStorage.setItem(SECURE_STORE_KEY, text),
  remove: async () => localStorage.removeItem(SECURE_STORE_KEY),
};

function createNetwork(isCellular) {
  const getState = () => ({ isOnline: navigator.onLine, isCellular });
  return {
    getState,
    subscribe: listener =>
      listenTo(window, ['online', 'offline'], () => listener(getState())),
  };
}

/** The Escape key stands in for Android's back button. */
const backButton = {
  intercept: handler =>
    listenTo(window, ['keyup'], event => event.key === 'Escape' && handler()),
};

function createDeepLinks(launchUrl) {
  return {
    subscribe(listener) {
      if (launchUrl) {
        listener(launchUrl);
      }
      return () => {};
    },
  };
}

/** Desktop browsers have no share sheet, so the message goes to the clipboard. */
const shareSheet = {
  share: ({ message }) => navigator.clipboard.writeText(message),
};

const screenWakeLock = { acquire: async () => {}, release: async () => {} };

function VideoView({ embedUrl, title, onError, style }) {
  return createElement(
    View,
    { style },
    createElement('iframe', {
      src: embedUrl,
      title,
      onError,
      allow: 'autoplay; encrypted-media; fullscreen',
      referrerPolicy: 'strict-origin-when-cross-origin',
      style: { width: '100%', height: '100%', border: 0 },
    }),
  );
}

/** @param {URLSearchParams} pageParameters `network=cellular` and `link=<deep link>` */
export function createBrowserAdapters(pageParameters) {
  return {
    audioPlayer: createBrowserAudioPlayer(),
    keyValueStore,
    secureStore,
    network: createNetwork(pageParameters.get('network') === 'cellular'),
    appState,
    backButton,
    deepLinks: createDeepLinks(pageParameters.get('link')),
    shareSheet,
    screenWakeLock,
    VideoView,
    createUuid: () => crypto.randomUUID(),
    createWebSocket: url => new WebSocket(url),
  };
}

import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { View } from 'react-native';
import { createFakeAudioPlayer } from './createFakeAudioPlayer';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function createMemorySecureStore() {
  let secret = null;
  return {
    read: async () => secret,
    write: async text => {
      secret = text;
    },
    remove: async () => {
      secret = null;
    },
  };
}

export function createFakeNetwork(initialState) {
  const { emit, subscribe } = createEmitter();
  let state = { isOnline: true, isCellular: false, ...initialState };
  return {
    subscribe,
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      emit(state);
    },
  };
}

function createFakeAppState() {
  const { emit, subscribe } = createEmitter();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      emit(value);
    },
  };
}

/** In-memory platform adapters. Members that the real ones lack (`setState`, `press`, `open`) drive them. */
export function createTestAdapters(overrides) {
  const backButton = createEmitter();
  const deepLinks = createEmitter();

  return {
    audioPlayer: createFakeAudioPlayer(),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    backButton: { intercept: backButton.subscribe, press: backButton.emit },
    deepLinks: { subscribe: deepLinks.subscribe, open: deepLinks.emit },
    shareSheet: { share: jest.fn(async () => {}) },
    screenWakeLock: {
      acquire: jest.fn(async () => {}),
      release: jest.fn(async () => {}),
    },
    VideoView: ({ title, ...props }) =>
      createElement(View, {
        ...props,
        'aria-label': title,
        testID: 'video-view',
      }),
    createUuid: randomUUID,
    createWebSocket: jest.fn(url => ({
      url,
      send: jest.fn(),
      close: jest.fn(),
      addEventListener: jest.fn(),
    })),
    ...overrides,
  };
}

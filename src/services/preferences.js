import { createStore } from 'zustand/vanilla';
import { STORAGE_KEYS } from '../storage/keys';

const DEFAULT_PREFERENCES = {
  theme: 'system',
  language: null,
  recentSearches: [],
  lyricsFontSize: 22,
  showsLatinLyrics: false,
};

export function createPreferences(storage) {
  const store = createStore(() => ({
    ...DEFAULT_PREFERENCES,
    ...storage.read(STORAGE_KEYS.preferences),
  }));

  return {
    store,
    update(changes) {
      store.setState(changes);
      storage.write(STORAGE_KEYS.preferences, store.getState());
    },
  };
}

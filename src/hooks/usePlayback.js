import { useStore } from 'zustand';

import { getCurrentEntry } from '../playback/queue';
import { useServices } from './useServices';

/** `selector` must return a stable value: a primitive or a part of the state. */
export function usePlayback(selector) {
  return useStore(useServices().playback.store, selector);
}

export function useCurrentSong() {
  return usePlayback(state => getCurrentEntry(state)?.song ?? null);
}

export function useIsCurrentSong(songId) {
  return usePlayback(state => getCurrentEntry(state)?.song.id === songId);
}

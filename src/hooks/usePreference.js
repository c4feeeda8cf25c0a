import { useStore } from 'zustand';
import { useServices } from './useServices';

/** The value of one preference. Change it with `preferences.update`. */
export function usePreference(name) {
  return useStore(useServices().preferences.store, state => state[name]);
}

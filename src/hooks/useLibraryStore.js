import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Selects from the library with pending changes applied; re-renders only if the result changes. */
export function useLibraryStore(selector) {
  return useStore(useServices().library.store, selector);
}

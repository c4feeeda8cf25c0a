import { useLibraryStore } from './useLibraryStore';

/** The number of changes that the server has not yet acknowledged. */
export function usePendingChangeCount() {
  return useLibraryStore(state => state.changes.length);
}

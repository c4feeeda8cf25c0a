import { buildQueryResult, useLibraryQuery } from './useLibraryQuery';
import { useLibraryStore } from './useLibraryStore';

/** `data` is the favourite songs, most recently added first. */
export function useFavourites() {
  const favourites = useLibraryStore(state => state.favourites);
  return buildQueryResult(favourites, useLibraryQuery('favourites'));
}

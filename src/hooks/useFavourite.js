import { useLibraryStore } from './useLibraryStore';
import { useServices } from './useServices';

export function useFavourite(song) {
  const { library } = useServices();
  const isFavourite = useLibraryStore(state => state.favouriteIds.has(song.id));
  return { isFavourite, toggleFavourite: () => library.toggleFavourite(song) };
}

import {
  buildEmptyRating,
  calculateAverageRating,
} from '../sync/feedbackRules';
import { useLibraryStore } from './useLibraryStore';
import { useServices } from './useServices';

/** The user's stars, and an average and count that include them exactly once. */
export function useSongRating(song) {
  const { library } = useServices();
  const rating =
    useLibraryStore(state => state.ratings?.[song.id]) ??
    buildEmptyRating(song);
  return {
    stars: rating.stars,
    averageRating: calculateAverageRating(rating),
    ratingCount: rating.ratingCount,
    setStars: stars => library.rateSong(song, stars),
  };
}

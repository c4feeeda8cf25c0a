import {
  buildEmptyRating,
  buildEmptyReaction,
  buildReactionKey,
  replaceReactionValue,
  replaceStars,
} from './feedbackRules';

/** @typedef {import('../api/schema').components['schemas']['Song']} Song */

/** Favourites, ratings and reactions. Every command is synchronous and works offline. */
export function createFeedbackCommands({ store, getCache, submitChange }) {
  // A device that has not loaded the resource has seen no value, so it cannot conflict with one.
  const getPreviousValue = (resource, value) =>
    getCache()?.read(resource) ? value : undefined;

  return {
    /** @param {Song} song */
    toggleFavourite(song) {
      const isFavourite = !store.getState().favouriteIds.has(song.id);
      submitChange('setFavourite', { song, isFavourite });
    },

    /**
     * @param {Song} song
     * @param {1 | 2 | 3 | 4 | 5} stars Replaces the user's earlier rating.
     */
    rateSong(song, stars) {
      const rating =
        store.getState().ratings?.[song.id] ?? buildEmptyRating(song);
      if (rating.stars !== stars) {
        submitChange('rateSong', {
          rating: replaceStars(rating, stars),
          previousValue: getPreviousValue('ratings', rating.stars),
        });
      }
    },

    /**
     * @param {'song' | 'album' | 'movie'} targetType
     * @param {{id: string, likeCount: number, dislikeCount: number}} target
     * @param {'like' | 'dislike'} value Clears the reaction if it is already `value`.
     */
    toggleReaction(targetType, target, value) {
      const emptyReaction = buildEmptyReaction(targetType, target);
      const reaction =
        store.getState().reactions?.[buildReactionKey(emptyReaction)] ??
        emptyReaction;
      const nextValue = reaction.value === value ? null : value;
      submitChange('setReaction', {
        reaction: replaceReactionValue(reaction, nextValue),
        previousValue: getPreviousValue('reactions', reaction.value),
      });
    },
  };
}

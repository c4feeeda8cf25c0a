import { buildEmptyReaction, buildReactionKey } from '../sync/feedbackRules';
import { useLibraryStore } from './useLibraryStore';
import { useServices } from './useServices';

/**
 * The user's reaction to `target`, and counts that include it exactly once.
 *
 * @param {'song' | 'album' | 'movie'} targetType
 */
export function useReaction(targetType, target) {
  const { library } = useServices();
  const emptyReaction = buildEmptyReaction(targetType, target);
  const key = buildReactionKey(emptyReaction);
  const { value, likeCount, dislikeCount } =
    useLibraryStore(state => state.reactions?.[key]) ?? emptyReaction;
  return {
    value,
    likeCount,
    dislikeCount,
    toggleReaction: toggledValue =>
      library.toggleReaction(targetType, target, toggledValue),
  };
}

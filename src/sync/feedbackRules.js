// A Song, Album or Movie does not say whether its counters include this user's feedback. A Rating
// or Reaction carries counters that do, so it replaces the target's counters wherever it exists.

/** Counters of a cleared reaction outlive the catalogue pages that may still include it. */
const CLEARED_REACTION_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function buildReactionKey({ targetType, targetId }) {
  return `${targetType}/${targetId}`;
}

export function buildEmptyRating({ id, ratingSum, ratingCount }) {
  return { songId: id, stars: null, ratingSum, ratingCount };
}

export function buildEmptyReaction(targetType, target) {
  const { id: targetId, likeCount, dislikeCount } = target;
  return { targetType, targetId, value: null, likeCount, dislikeCount };
}

/** Rounds half up to one decimal, in integers as the server does. Null if unrated. */
export function calculateAverageRating({ ratingSum, ratingCount }) {
  return ratingCount === 0
    ? null
    : Math.floor((20 * ratingSum + ratingCount) / (2 * ratingCount)) / 10;
}

export function replaceStars(rating, stars) {
  return {
    ...rating,
    stars,
    ratingSum: rating.ratingSum - (rating.stars ?? 0) + stars,
    ratingCount: rating.ratingCount + (rating.stars === null ? 1 : 0),
  };
}

export function replaceReactionValue(reaction, value) {
  const calculateDelta = countedValue =>
    Number(value === countedValue) - Number(reaction.value === countedValue);
  return {
    ...reaction,
    value,
    likeCount: reaction.likeCount + calculateDelta('like'),
    dislikeCount: reaction.dislikeCount + calculateDelta('dislike'),
  };
}

/**
 * Indexes the server's reactions by key. The server lists no cleared reaction, so each entry of
 * `cachedReactions` that it omits is kept as cleared until its lifetime ends.
 */
export function mergeReactions(cachedReactions, fetchedReactions, nowMs) {
  const clearedReactions = Object.values(cachedReactions)
    .map(reaction => ({
      ...replaceReactionValue(reaction, null),
      clearedAtMs: reaction.clearedAtMs ?? nowMs,
    }))
    .filter(
      reaction => nowMs - reaction.clearedAtMs < CLEARED_REACTION_LIFETIME_MS,
    );
  return Object.fromEntries(
    [...clearedReactions, ...fetchedReactions].map(reaction => [
      buildReactionKey(reaction),
      reaction,
    ]),
  );
}

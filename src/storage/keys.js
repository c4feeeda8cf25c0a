export const STORAGE_KEYS = {
  preferences: 'device.preferences.v1',
  rememberedUser: 'user.profile.v1',
  catalogueCacheIndex: 'user.catalogueIndex.v1',
  playbackQueue: 'user.playbackQueue.v1',
  playbackPosition: 'user.playbackPosition.v1',
  playbackVolume: 'user.playbackVolume.v1',
  recentlyPlayed: 'user.recentlyPlayed.v1',
  resumePositions: 'user.resumePositions.v1',
};

/** Keys with this prefix are removed when a session ends. */
export const USER_KEY_PREFIX = 'user.';

/** An outbox outlives an expired session, so that its changes sync when the same user returns. */
export const buildOutboxKey = userId => `outbox.v1.${userId}`;

export const CATALOGUE_KEY_PREFIX = `${USER_KEY_PREFIX}catalogue.v1.`;

export const buildCatalogueKey = (userId, queryHash) =>
  `${CATALOGUE_KEY_PREFIX}${userId}.${queryHash}`;

export const buildLibraryKeyPrefix = userId =>
  `${USER_KEY_PREFIX}library.v1.${userId}.`;

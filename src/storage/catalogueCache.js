import { buildCatalogueKey, STORAGE_KEYS } from './keys';

export const CATALOGUE_MAX_AGE_MS = 24 * 60 * 60 * 1000;
export const MAX_CATALOGUE_ENTRY_COUNT = 200;
export const MAX_CATALOGUE_CHARACTER_COUNT = 4_000_000;

/**
 * One user's catalogue responses on disk, one key each, so that a write costs the same however
 * full the cache is. An index, ordered from the most recent write, drives expiry and eviction.
 */
export function createCatalogueCache({ storage, userId }) {
  const buildKey = queryHash => buildCatalogueKey(userId, queryHash);
  let index = storage.read(STORAGE_KEYS.catalogueCacheIndex) ?? [];

  const findEntry = queryHash =>
    index.find(entry => entry.queryHash === queryHash);
  const isEntryExpired = entry => Date.now() >= entry.expiresAt;

  function saveIndex(entries) {
    let characterCount = 0;
    index = [];
    for (const entry of entries) {
      const isRetained =
        !isEntryExpired(entry) &&
        index.length < MAX_CATALOGUE_ENTRY_COUNT &&
        characterCount + entry.characterCount <= MAX_CATALOGUE_CHARACTER_COUNT;
      if (isRetained) {
        index.push(entry);
        characterCount += entry.characterCount;
      } else {
        storage.remove(buildKey(entry.queryHash));
      }
    }
    storage.write(STORAGE_KEYS.catalogueCacheIndex, index);
  }

  return {
    read(queryHash) {
      const entry = findEntry(queryHash);
      return entry && !isEntryExpired(entry)
        ? storage.read(buildKey(queryHash))
        : null;
    },

    write(queryHash, record, expiresAt) {
      const characterCount = JSON.stringify(record).length;
      // The index goes first: a kill between the writes must not leave a key that nothing evicts.
      saveIndex([
        { queryHash, expiresAt, characterCount },
        ...index.filter(entry => entry.queryHash !== queryHash),
      ]);
      if (findEntry(queryHash)) {
        storage.write(buildKey(queryHash), { ...record, expiresAt });
      }
    },
  };
}

import { buildLibraryKeyPrefix } from './keys';

/**
 * Restores one user's `library` queries, which never expire, and mirrors them on disk until the
 * result is called. Writes are synchronous, so a confirmed change is stored before it leaves the outbox.
 */
export function persistLibraryQueries({ queryClient, storage, userId }) {
  const keyPrefix = buildLibraryKeyPrefix(userId);

  for (const key of storage.listKeys(keyPrefix)) {
    const record = storage.read(key);
    if (record) {
      const { queryKey, data, updatedAt } = record;
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }

  return queryClient.getQueryCache().subscribe(({ type, query, action }) => {
    const { queryHash, queryKey, state } = query;
    if (queryKey[0] !== 'library') {
      return;
    }
    if (type === 'removed') {
      storage.remove(keyPrefix + queryHash);
    } else if (type === 'updated' && action.type === 'success') {
      storage.write(keyPrefix + queryHash, {
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      });
    }
  });
}

import { CATALOGUE_MAX_AGE_MS, createCatalogueCache } from './catalogueCache';
import { CATALOGUE_KEY_PREFIX } from './keys';

export const MAX_PERSISTED_PAGE_COUNT = 5;

function truncatePages(data) {
  return data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
}

/** Drops every catalogue response from memory and disk. The index keeps stale entries until they expire. */
export function clearCatalogueQueries({ queryClient, storage }) {
  storage.listKeys(CATALOGUE_KEY_PREFIX).forEach(storage.remove);
  queryClient.removeQueries({ queryKey: ['catalogue'] });
}

/**
 * Mirrors one user's `catalogue` queries on disk until the result is called. A query is restored
 * synchronously when it is first observed, so a launch reads only what Home shows.
 */
export function persistCatalogueQueries({
  queryClient,
  storage,
  appState,
  userId,
}) {
  const cache = createCatalogueCache({ storage, userId });
  const expiryTimes = new WeakMap();

  function restoreQuery(query) {
    const record = cache.read(query.queryHash);
    if (record) {
      expiryTimes.set(query, record.expiresAt);
      query.setState({
        status: 'success',
        data: record.data,
        dataUpdatedAt: record.updatedAt,
      });
    }
  }

  function saveQuery(query, { manual }) {
    const { data, dataUpdatedAt, fetchMeta } = query.state;
    // Appending a page or editing cached data does not renew the pages that were fetched earlier.
    const isCompleteFetch = !manual && !fetchMeta?.fetchMore;
    if (isCompleteFetch || !expiryTimes.has(query)) {
      expiryTimes.set(query, dataUpdatedAt + CATALOGUE_MAX_AGE_MS);
    }
    cache.write(
      query.queryHash,
      { data: truncatePages(data), updatedAt: dataUpdatedAt },
      expiryTimes.get(query),
    );
  }

  function handleCacheEvent({ type, query, action }) {
    if (query.queryKey[0] !== 'catalogue') {
      return;
    }
    if (type === 'added') {
      restoreQuery(query);
    } else if (type === 'updated' && action.type === 'success') {
      saveQuery(query, action);
    }
  }

  // Playback can keep the process, and so the pages in memory, alive for days.
  function handleAppStateChange(isActive) {
    if (isActive) {
      queryClient.resetQueries({
        predicate: query => Date.now() >= expiryTimes.get(query),
      });
    }
  }

  const subscriptions = [
    queryClient.getQueryCache().subscribe(handleCacheEvent),
    appState.subscribe(handleAppStateChange),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

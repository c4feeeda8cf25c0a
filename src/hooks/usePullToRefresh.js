import { useState } from 'react';

import { catalogueStrings } from '../strings/catalogue';
import { commonStrings } from '../strings/common';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Refetches `queries` together and reports a failure, which their cached data would otherwise hide. */
export function usePullToRefresh(queries) {
  const { toasts } = useServices();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    if (!isOnline) {
      toasts.show({ message: commonStrings.offlineTitle });
      return;
    }
    setIsRefreshing(true);
    const results = await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
    if (results.some(result => result.isRefetchError)) {
      toasts.show({ message: catalogueStrings.home.refreshFailed });
    }
  }

  // A refetch that loses the connection stays pending until the connection returns.
  return { isRefreshing: isRefreshing && isOnline, refreshQueries };
}

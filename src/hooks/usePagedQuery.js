import { useInfiniteQuery } from '@tanstack/react-query';

// Refetching a paged list requests every loaded page again, which is slow on a weak network.
const PAGED_LIST_STALE_TIME_MS = 10 * 60 * 1000;

const selectItemsOfPages = data => data.pages.flatMap(page => page.items);

/** An infinite query over `fetchPage(cursor)`, whose data is the items of every loaded page. */
export function usePagedQuery(queryKey, fetchPage, options) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItemsOfPages,
    staleTime: PAGED_LIST_STALE_TIME_MS,
    ...options,
  });
}

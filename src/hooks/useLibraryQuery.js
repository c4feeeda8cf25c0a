import { useQuery } from '@tanstack/react-query';
import { useLibraryStore } from './useLibraryStore';
import { useServices } from './useServices';

/** Observes the server's copy of a resource or, with `playlistId`, of one playlist. */
export function useLibraryQuery(resource, playlistId, isEnabled = true) {
  const { library } = useServices();
  const userId = useLibraryStore(state => state.userId);
  return useQuery({
    ...library.buildQueryOptions(userId, resource, playlistId),
    enabled: isEnabled && userId !== null,
  });
}

/** Combines projected `data` with its query's status. A failed refetch does not hide the data. */
export function buildQueryResult(data, query) {
  const hasData = data !== undefined;
  return {
    data,
    isPending: !hasData && !query.isError,
    isError: !hasData && query.isError,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}

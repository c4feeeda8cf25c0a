import { useIsOnline } from '../../hooks/useIsOnline';
import { commonStrings } from '../../strings/common';
import { CloudOff } from '../../theme/icons';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

/**
 * Renders a query's loading, offline, error, empty or loaded state. Cached data takes precedence over a failed refetch.
 *
 * @param {object} props
 * @param {{data: unknown, isError: boolean, isFetching?: boolean, refetch: () => void}} props.query
 * @param {import('react').ReactNode} props.skeleton
 * @param {import('react').ReactNode} [props.empty] Rendered when the data is an empty array.
 * @param {string} [props.errorTitle] Names what failed to load.
 * @param {(data: any) => import('react').ReactNode} [props.children]
 */
export function QueryStateView({
  query,
  skeleton,
  empty,
  errorTitle,
  children,
}) {
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return empty && query.data.length === 0 ? empty : children?.(query.data);
  }
  if (!isOnline) {
    // A query that is paused offline resumes by itself, and a retry could not start it sooner.
    return (
      <EmptyState
        icon={CloudOff}
        title={commonStrings.offlineTitle}
        message={commonStrings.offlineMessage}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState title={errorTitle} onRetry={query.refetch} />;
  }
  return skeleton;
}

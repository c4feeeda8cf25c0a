import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const REPORTS_QUERY_KEY = ['reports'];

/** The user's reports, newest first. */
export function useReportsQuery() {
  const { reports } = useServices().api;
  return usePagedQuery(
    REPORTS_QUERY_KEY,
    cursor => reports.listReports({ cursor }),
    { staleTime: 0 },
  );
}

export function useCreateReportMutation({ onSuccess }) {
  const { reports } = useServices().api;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: reports.createReport,
    onSuccess,
    // A request that failed may have lost only its response.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: REPORTS_QUERY_KEY });
    },
  });
}

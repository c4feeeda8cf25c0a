import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;
export const SEARCH_DEBOUNCE_MS = 300;

export function isSearchable(text) {
  return [...text.trim()].length >= MIN_SEARCH_LENGTH;
}

/**
 * Searches once `text` has been unchanged for the debounce interval. Each text has its own query key, so a
 * late response cannot replace a newer one. The previous results stay in place while the next ones load.
 */
export function useSearchQuery(text) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const trimmedText = text.trim();
  const [debouncedText, setDebouncedText] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setDebouncedText(trimmedText),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [trimmedText]);

  return useQuery({
    queryKey: ['catalogue', 'search', debouncedText],
    queryFn: ({ signal }) =>
      api.catalogue.searchCatalogue(debouncedText, { signal }),
    enabled: isSearchable(debouncedText),
    // Offline, the previous results would stay indefinitely under a text that they do not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

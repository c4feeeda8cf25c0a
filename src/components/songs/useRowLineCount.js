import { useIsLargeText } from '../ui/useIsLargeText';

/** Returns how many lines a title may take: at large text sizes one line holds too few letters to identify it. */
export function useRowLineCount() {
  return useIsLargeText() ? 2 : 1;
}

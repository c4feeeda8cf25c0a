import { useCallback, useState } from 'react';

// About where a detail header's title leaves the screen.
const SCROLL_THRESHOLD_DP = 90;

/** Tracks whether a list's header has scrolled away. Call `trackOffset` with each vertical scroll offset. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  const trackOffset = useCallback(
    offsetY => setIsScrolled(offsetY > SCROLL_THRESHOLD_DP),
    [],
  );
  return { isScrolled, trackOffset };
}

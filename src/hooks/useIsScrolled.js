import { useCallback, useState } from 'react';

/** Tracks whether a list has scrolled past `thresholdDp`. Pass `trackScroll` as its `onScroll`. */
export function useIsScrolled(thresholdDp) {
  const [isScrolled, setIsScrolled] = useState(false);
  const trackScroll = useCallback(
    event => setIsScrolled(event.nativeEvent.contentOffset.y > thresholdDp),
    [thresholdDp],
  );
  return { isScrolled, trackScroll };
}

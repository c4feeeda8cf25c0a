import { useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const MANUAL_SCROLL_HOLD_MS = 6000;
const ACTIVE_LINE_VIEWPORT_RATIO = 0.3;

/**
 * Keeps the active line in the upper part of a ScrollView, except just after the user scrolls.
 * Lines must be direct children of the ScrollView and report their offset to `setLineOffset`.
 */
export function useActiveLineScroll(activeIndex) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const metrics = useRef({
    lineOffsets: new Map(),
    viewportHeight: 0,
    holdUntilMs: 0,
    activeIndex,
  }).current;

  const scrollToActiveLine = useCallback(
    animated => {
      const offset = metrics.lineOffsets.get(metrics.activeIndex);
      if (offset !== undefined && Date.now() >= metrics.holdUntilMs) {
        const margin = metrics.viewportHeight * ACTIVE_LINE_VIEWPORT_RATIO;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, offset - margin),
          animated,
        });
      }
    },
    [metrics],
  );

  useEffect(() => {
    metrics.activeIndex = activeIndex;
    scrollToActiveLine(!isMotionReduced);
  }, [activeIndex, isMotionReduced, metrics, scrollToActiveLine]);

  const setLineOffset = useCallback(
    (index, offset) => {
      metrics.lineOffsets.set(index, offset);
      if (index === metrics.activeIndex) {
        scrollToActiveLine(false);
      }
    },
    [metrics, scrollToActiveLine],
  );

  const resumeScrolling = useCallback(() => {
    metrics.holdUntilMs = 0;
  }, [metrics]);

  return {
    setLineOffset,
    resumeScrolling,
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: event => {
        metrics.viewportHeight = event.nativeEvent.layout.height;
        scrollToActiveLine(false);
      },
      onScrollBeginDrag: () => {
        metrics.holdUntilMs = Infinity;
      },
      onScrollEndDrag: () => {
        metrics.holdUntilMs = Date.now() + MANUAL_SCROLL_HOLD_MS;
      },
    },
  };
}

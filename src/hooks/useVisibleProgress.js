import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

const selectProgress = progress => progress;

/**
 * Subscribes to playback progress only while the caller's screen is focused.
 * `selector` must return a primitive or the progress object itself.
 */
export function useVisibleProgress(selector = selectProgress) {
  const { progressStore } = useServices().playback;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    listener => (isFocused ? progressStore.subscribe(listener) : () => {}),
    [isFocused, progressStore],
  );
  return useSyncExternalStore(subscribe, () =>
    selector(progressStore.getState()),
  );
}

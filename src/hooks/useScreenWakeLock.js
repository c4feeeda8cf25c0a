import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

/** Keeps the display on while the caller is mounted on the focused screen. */
export function useScreenWakeLock() {
  const { screenWakeLock } = useServices().platform;
  useFocusEffect(
    useCallback(() => {
      screenWakeLock.acquire();
      return () => {
        screenWakeLock.release();
      };
    }, [screenWakeLock]),
  );
}

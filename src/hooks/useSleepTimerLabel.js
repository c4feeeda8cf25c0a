import { useEffect, useReducer } from 'react';

import { playerStrings } from '../strings/player';
import { usePlayback } from './usePlayback';

const MINUTE_MS = 60_000;
const REFRESH_INTERVAL_MS = 15_000;

/** Returns when the sleep timer stops the music, such as "Stops in 12 min", or null if it is off. */
export function useSleepTimerLabel() {
  const sleepTimer = usePlayback(state => state.sleepTimer);
  const [, refreshLabel] = useReducer(count => count + 1, 0);
  const hasDeadline = sleepTimer?.kind === 'duration';

  useEffect(() => {
    if (!hasDeadline) {
      return undefined;
    }
    const interval = setInterval(refreshLabel, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasDeadline]);

  if (!sleepTimer) {
    return null;
  }
  if (!hasDeadline) {
    return playerStrings.sleepTimer.stopsAfterSong;
  }
  const minuteCount = Math.ceil((sleepTimer.endsAt - Date.now()) / MINUTE_MS);
  return minuteCount > 0 ? playerStrings.sleepTimer.stopsIn(minuteCount) : null;
}

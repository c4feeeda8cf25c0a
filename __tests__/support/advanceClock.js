import { registerCleanup } from './cleanup';

export const HOUR_MS = 60 * 60 * 1000;

/** Moves `Date.now()` forward for the rest of the test, and leaves timers real. */
export function advanceClock(durationMs) {
  const nowMs = Date.now() + durationMs;
  const spy = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  registerCleanup(() => spy.mockRestore());
}

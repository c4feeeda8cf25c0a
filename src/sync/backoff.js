const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. Jitter keeps devices from retrying together after an outage. */
export function calculateBackoffMs(failureCount) {
  const delayMs = Math.min(
    MAX_DELAY_MS,
    BASE_DELAY_MS * 2 ** (failureCount - 1),
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns positionSec as a fraction from 0 to 1 of durationSec, or 0 while durationSec is unknown. */
export function getProgressFraction(positionSec, durationSec) {
  return durationSec > 0
    ? Math.min(1, Math.max(0, positionSec / durationSec))
    : 0;
}

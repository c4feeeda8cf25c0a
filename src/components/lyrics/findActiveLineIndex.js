/** Returns the index of the last line that starts at or before positionSec, or -1 if there is none. */
export function findActiveLineIndex(lines, positionSec) {
  return lines.findLastIndex(
    ({ startSec }) => startSec !== null && startSec <= positionSec,
  );
}

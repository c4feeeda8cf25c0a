// A seek lands on an audio frame boundary, which can be just before the line's start.
const START_TOLERANCE_SEC = 0.2;

/**
 * Returns the index of the last line with text that has started at positionSec, or -1 if there is
 * none. A line therefore stays active through the stanza break that follows it.
 */
export function findActiveLineIndex(lines, positionSec) {
  return lines.findLastIndex(
    ({ startSec, text }) =>
      text !== '' &&
      startSec !== null &&
      startSec <= positionSec + START_TOLERANCE_SEC,
  );
}

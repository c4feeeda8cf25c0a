const CYCLE_COUNT = 2.25;
const SEGMENT_LENGTH = 4;
const MIN_AMPLITUDE_RATIO = 0.25;

/**
 * @typedef {object} WaveBounds
 * @property {number} left The x coordinate at fraction 0.
 * @property {number} width The distance from fraction 0 to fraction 1.
 * @property {number} centerY
 * @property {number} amplitude The largest distance from centerY.
 */

/**
 * Returns the point at fraction (0 to 1) of a sine wave that flattens towards
 * both ends.
 * @param {WaveBounds} bounds
 */
export function getWavePoint({ left, width, centerY, amplitude }, fraction) {
  const envelope =
    MIN_AMPLITUDE_RATIO +
    (1 - MIN_AMPLITUDE_RATIO) * Math.sin(Math.PI * fraction);
  const phase = 2 * Math.PI * CYCLE_COUNT * fraction - Math.PI / 4;
  return {
    x: left + width * fraction,
    y: centerY + amplitude * envelope * Math.sin(phase),
  };
}

/**
 * Returns SVG path data for the wave from its start to endFraction.
 * @param {WaveBounds} bounds
 */
export function buildWavePath(bounds, endFraction) {
  const segmentCount = Math.max(
    1,
    Math.ceil((bounds.width * endFraction) / SEGMENT_LENGTH),
  );
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const { x, y } = getWavePoint(bounds, (endFraction * index) / segmentCount);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

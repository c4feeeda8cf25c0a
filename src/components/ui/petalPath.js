/**
 * Builds the SVG path of a ring of petals around the origin.
 *
 * @param {object} ring
 * @param {number} ring.petalCount
 * @param {number} ring.innerRadius Distance from the origin to a petal's base.
 * @param {number} ring.outerRadius Distance from the origin to a petal's tip.
 * @param {number} ring.curveWidth Sideways offset of the curves' control points.
 */
export function buildPetalRingPath({
  petalCount,
  innerRadius,
  outerRadius,
  curveWidth,
}) {
  const widestRadius = innerRadius + (outerRadius - innerRadius) * 0.42;

  return Array.from({ length: petalCount }, (_, petalIndex) => {
    const angle = (2 * Math.PI * petalIndex) / petalCount;
    const formatPoint = (radius, offset) => {
      const x = radius * Math.sin(angle) + offset * Math.cos(angle);
      const y = offset * Math.sin(angle) - radius * Math.cos(angle);
      return `${x.toFixed(2)} ${y.toFixed(2)}`;
    };
    const base = formatPoint(innerRadius, 0);
    const tip = formatPoint(outerRadius, 0);
    return `M${base}Q${formatPoint(widestRadius, curveWidth)} ${tip}Q${formatPoint(widestRadius, -curveWidth)} ${base}Z`;
  }).join('');
}

/** The logo, eight petals around a disc, within a radius of 50. */
export const ROSETTE_PATH =
  buildPetalRingPath({
    petalCount: 8,
    innerRadius: 17,
    outerRadius: 50,
    curveWidth: 15,
  }) + 'M-10 0a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z';

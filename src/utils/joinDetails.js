/** Joins the parts of a subtitle with middle dots and omits the absent ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

const ABSOLUTE_URL_PATTERN = /^https?:\/\//i;

/** Resolves a server-relative URL. Absolute URLs pass through, and a missing one gives null. */
export function resolveUrl(apiBaseUrl, url) {
  if (!url) {
    return null;
  }
  return ABSOLUTE_URL_PATTERN.test(url) ? url : `${apiBaseUrl}${url}`;
}

/** @param {'list' | 'card' | 'player'} size */
export function buildArtworkUrl(apiBaseUrl, artworkUrl, size) {
  return artworkUrl
    ? `${resolveUrl(apiBaseUrl, artworkUrl)}?size=${size}`
    : null;
}

import { resolveUrl } from './urls';

/** @typedef {{songId: string, bitrateKbps: number, audioVersion: number, token: string}} Stream */

const buildPath = stream => `/songs/${stream.songId}/stream`;

/** @param {Stream} stream */
export function buildStreamUrl(apiBaseUrl, stream) {
  const query = new URLSearchParams({
    q: stream.bitrateKbps,
    v: stream.audioVersion,
    token: stream.token,
  });
  return resolveUrl(apiBaseUrl, `${buildPath(stream)}?${query}`);
}

/** Resolves to the HTTP status, or to null when no response arrives. */
const readStatus = request =>
  request.then(
    response => response.status,
    error => error.status ?? null,
  );

/** Takes the public client: a stream's 401 concerns the stream token, not the access token. */
export function createStreamsApi(publicHttp) {
  return {
    // Without `v`, since a versioned URL is immutable and a cache could answer for the server.
    getStreamStatus: stream =>
      readStatus(
        publicHttp.head(buildPath(stream), {
          params: { q: stream.bitrateKbps, token: stream.token },
        }),
      ),
    isServerReachable: async () =>
      (await readStatus(publicHttp.get('/health'))) === 200,
  };
}

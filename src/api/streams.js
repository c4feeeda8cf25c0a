import { resolveUrl } from './urls';

/** @typedef {{songId: string, bitrateKbps: number, audioVersion: number, token: string}} Stream */

const buildPath = stream => `/songs/${stream.songId}/stream`;

const buildQuery = ({ bitrateKbps, audioVersion, token }) => ({
  q: bitrateKbps,
  v: audioVersion,
  token,
});

/** @param {Stream} stream */
export const buildStreamUrl = (apiBaseUrl, stream) =>
  resolveUrl(
    apiBaseUrl,
    `${buildPath(stream)}?${new URLSearchParams(buildQuery(stream))}`,
  );

/** Resolves to the HTTP status, or to null when no response arrives. */
const readStatus = request =>
  request.then(
    response => response.status,
    error => error.status ?? null,
  );

/** Takes the public client: a stream's 401 concerns the stream token, not the access token. */
export function createStreamsApi(publicHttp) {
  return {
    getStreamStatus: stream =>
      readStatus(
        publicHttp.head(buildPath(stream), { params: buildQuery(stream) }),
      ),
    isServerReachable: async () =>
      (await readStatus(publicHttp.get('/health'))) === 200,
  };
}

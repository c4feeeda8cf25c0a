import { ApiError } from '../api/ApiError';

// The player sends range requests with the token that a song started with, so the margin must outlast a long song.
const STREAM_TOKEN_RENEWAL_MARGIN_MS = 3 * 60 * 60 * 1000;

export const createSignedOutError = () =>
  new ApiError({
    status: 401,
    code: 'signed_out',
    message: 'No user is signed in',
  });

export function extractCredentials(authResponse) {
  return {
    refreshToken: authResponse.refreshToken,
    streamToken: authResponse.streamToken,
    streamTokenExpiresAt:
      Date.now() + authResponse.streamTokenExpiresInSec * 1000,
  };
}

/** The tokens of one session, from sign-in or launch until `close()`. */
export function createTokenManager({
  authApi,
  initialAccessToken = null,
  readCredentials,
  writeCredentials,
  onUserReceived,
  onExpired,
}) {
  let accessToken = initialAccessToken;
  let credentials = null;
  let pendingRefresh = null;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw createSignedOutError();
    }
  }

  async function loadCredentials() {
    if (!credentials) {
      const storedCredentials = await readCredentials();
      credentials ??= storedCredentials;
    }
    if (!credentials && !isClosed) {
      onExpired();
    }
    assertOpen();
  }

  const isStreamTokenNearExpiry = () =>
    credentials.streamTokenExpiresAt - Date.now() <
    STREAM_TOKEN_RENEWAL_MARGIN_MS;

  async function requestTokens() {
    await loadCredentials();
    let response;
    try {
      response = await authApi.refreshTokens(credentials.refreshToken);
    } catch (error) {
      if (error.code === 'invalid_refresh_token' && !isClosed) {
        onExpired();
      }
      throw error;
    }
    assertOpen();

    accessToken = response.accessToken;
    // The stream URL is the player's cache key, so a usable stream token is not replaced.
    credentials = isStreamTokenNearExpiry()
      ? extractCredentials(response)
      : { ...credentials, refreshToken: response.refreshToken };
    onUserReceived(response.user);
    await writeCredentials(credentials);
    assertOpen();
  }

  function refreshTokens() {
    pendingRefresh ??= requestTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    loadCredentials,
    refreshTokens,

    async getAccessToken() {
      await (accessToken ? pendingRefresh : refreshTokens());
      return accessToken;
    },

    async getStreamToken() {
      await loadCredentials();
      if (isStreamTokenNearExpiry()) {
        try {
          await refreshTokens();
        } catch (error) {
          if (isClosed || Date.now() >= credentials.streamTokenExpiresAt) {
            throw error;
          }
        }
      }
      return credentials.streamToken;
    },

    async renewStreamToken() {
      await loadCredentials();
      // A refresh that is already in flight may have decided to keep the rejected token.
      await pendingRefresh;
      credentials = { ...credentials, streamTokenExpiresAt: 0 };
      await refreshTokens();
      return credentials.streamToken;
    },

    /** Rejects all later use, and resolves to the refresh token that the server should revoke. */
    async close() {
      isClosed = true;
      return (credentials ?? (await readCredentials()))?.refreshToken;
    },
  };
}

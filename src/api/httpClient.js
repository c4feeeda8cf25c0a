import axios from 'axios';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function convertToApiError(error) {
  if (error instanceof ApiError || axios.isCancel(error)) {
    return error;
  }
  const { response } = error;
  if (!response) {
    return new ApiError({
      code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
      message: error.message,
    });
  }
  // The axios error is not kept as `cause`, because its config holds tokens and passwords.
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'http_error',
    message: response.data?.message ?? error.message,
    retryAfterSec: Number(response.headers['retry-after']) || null,
  });
}

function createAxiosInstance({ apiBaseUrl, adapter }) {
  return axios.create({
    baseURL: apiBaseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/** The client for routes that take no access token. */
export function createPublicHttpClient(options) {
  const http = createAxiosInstance(options);
  http.interceptors.response.use(undefined, error => {
    throw convertToApiError(error);
  });
  return http;
}

/** The client that sends the session's access token, and retries a 401 once after a refresh. */
export function createAuthenticatedHttpClient({ session, ...options }) {
  const http = createAxiosInstance(options);
  const getUserId = () => session.store.getState().user?.id;

  http.interceptors.request.use(async config => {
    config.userId ??= getUserId();
    config.accessToken = await session.getAccessToken();
    if (config.userId !== getUserId()) {
      throw new ApiError({
        status: 401,
        code: 'signed_out',
        message: 'The user who made the request is no longer signed in',
      });
    }
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  });

  http.interceptors.response.use(undefined, async error => {
    const { config, response } = error;
    if (response?.status !== 401 || config.isRetry) {
      throw convertToApiError(error);
    }
    // A slow request can report its 401 after another request has already refreshed the token.
    if (config.accessToken === (await session.getAccessToken())) {
      await session.refreshTokens();
    }
    return http.request({ ...config, isRetry: true });
  });

  return http;
}

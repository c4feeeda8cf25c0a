import { AxiosError } from 'axios';
import { respondWithError } from '../../dev/fakeApi/responses';
import {
  createPublicHttpClient,
  REQUEST_TIMEOUT_MS,
} from '../../src/api/httpClient';
import { createDeferred } from '../support/createDeferred';
import {
  createTestServices,
  TEST_ACCOUNT,
} from '../support/createTestServices';

const countRefreshes = fakeApi =>
  fakeApi.findRequests('POST', '/auth/refresh').length;

async function signIn() {
  const services = createTestServices({ isSignedIn: false });
  await services.session.signIn({ ...TEST_ACCOUNT, rememberMe: true });
  return services;
}

async function signInAndExpireAccessToken() {
  const services = await signIn();
  services.fakeApi.state.accessTokens.clear();
  return services;
}

/** Holds the next GET /me, then answers it with 401. */
function holdUserRequest(fakeApi) {
  const arrival = createDeferred();
  const release = createDeferred();
  const removeInterceptor = fakeApi.intercept('GET', '/me', async () => {
    removeInterceptor();
    arrival.resolve();
    await release.promise;
    return respondWithError(401, 'invalid_token');
  });
  return { arrival: arrival.promise, release: release.resolve };
}

test('ten simultaneous 401s share one refresh, and all are retried', async () => {
  const { api, fakeApi } = await signInAndExpireAccessToken();

  const users = await Promise.all(
    Array.from({ length: 10 }, api.accounts.getUser),
  );

  expect(users.map(user => user.email)).toEqual(
    Array(10).fill(TEST_ACCOUNT.email),
  );
  expect(countRefreshes(fakeApi)).toBe(1);
});

test('a retried request keeps its body', async () => {
  const { api } = await signInAndExpireAccessToken();

  const user = await api.accounts.updateUser({ streamQuality: 'low' });

  expect(user.streamQuality).toBe('low');
});

test('a 401 that arrives after the refresh causes no second refresh', async () => {
  const { api, session, fakeApi } = await signIn();
  const { arrival, release } = holdUserRequest(fakeApi);
  const request = api.accounts.getUser();
  await arrival;
  await session.refreshTokens();

  release();
  await request;

  expect(countRefreshes(fakeApi)).toBe(1);
});

test('a request is retried only once', async () => {
  const { api, fakeApi } = await signIn();
  fakeApi.intercept('GET', '/me', () => respondWithError(401, 'invalid_token'));

  await expect(api.accounts.getUser()).rejects.toMatchObject({ status: 401 });

  expect(fakeApi.findRequests('GET', '/me')).toHaveLength(2);
});

test("a request is never retried with another user's token", async () => {
  const { api, session, fakeApi } = await signIn();
  const { arrival, release } = holdUserRequest(fakeApi);
  const request = api.accounts.getUser();
  await arrival;
  session.signOut();
  await session.createAccount({ ...TEST_ACCOUNT, email: 'ravi@example.com' });

  release();

  await expect(request).rejects.toMatchObject({ code: 'signed_out' });
});

test('a rejected refresh ends the session', async () => {
  const { api, session, fakeApi } = await signInAndExpireAccessToken();
  fakeApi.state.refreshTokens.clear();

  await expect(api.accounts.getUser()).rejects.toMatchObject({ status: 401 });

  expect(session.store.getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'expired',
  });
});

test.each([
  ['a lost response', null],
  ['a 503', respondWithError(503, 'service_unavailable')],
  ['a 429', respondWithError(429, 'rate_limited')],
  ["a captive portal's 401", { status: 401, body: '<html>' }],
])('the session survives %s from refresh', async (description, response) => {
  const { api, fakeApi } = await signInAndExpireAccessToken();
  const restoreRoute = fakeApi.intercept(
    'POST',
    '/auth/refresh',
    () => response,
  );
  await expect(api.accounts.getUser()).rejects.toThrow();

  restoreRoute();

  await expect(api.accounts.getUser()).resolves.toMatchObject({
    email: TEST_ACCOUNT.email,
  });
});

test('a request has a timeout, which fails with code timeout', async () => {
  const adapter = jest.fn(async config => {
    throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
  });

  const request = createPublicHttpClient({ adapter }).get('/health');

  await expect(request).rejects.toMatchObject({
    status: null,
    code: 'timeout',
  });
  expect(adapter.mock.calls[0][0].timeout).toBe(REQUEST_TIMEOUT_MS);
});

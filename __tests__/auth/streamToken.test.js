import { advanceClock, HOUR_MS } from '../support/advanceClock';
import {
  createTestServices,
  relaunchServices,
} from '../support/createTestServices';

test('a cold start has its stream token without any request', async () => {
  const services = createTestServices();
  const streamToken = await services.session.getStreamToken();
  services.fakeApi.intercept('POST', '/auth/refresh', () => null);

  const { session } = relaunchServices(services);

  expect(await session.getStreamToken()).toBe(streamToken);
});

test('a refresh keeps a stream token that is far from expiry', async () => {
  const { session } = createTestServices();
  const streamToken = await session.getStreamToken();

  await session.refreshTokens();

  expect(await session.getStreamToken()).toBe(streamToken);
});

test('a stream token is renewed ahead of its expiry', async () => {
  const { session } = createTestServices();
  await session.refreshTokens();
  const streamToken = await session.getStreamToken();

  advanceClock(22 * HOUR_MS);

  expect(await session.getStreamToken()).not.toBe(streamToken);
});

test('an unexpired stream token is used when its renewal fails', async () => {
  const { session } = createTestServices({ isOnline: false });
  const streamToken = await session.getStreamToken();

  advanceClock(22 * HOUR_MS);

  expect(await session.getStreamToken()).toBe(streamToken);
});

test('an expired stream token is not used when its renewal fails', async () => {
  const { session } = createTestServices({ isOnline: false });

  advanceClock(25 * HOUR_MS);

  await expect(session.getStreamToken()).rejects.toMatchObject({
    code: 'network_error',
  });
});

test('a rejected stream token is replaced, also for the next launch', async () => {
  const services = createTestServices();
  const rejectedToken = await services.session.getStreamToken();

  const renewedToken = await services.session.renewStreamToken();

  expect(renewedToken).not.toBe(rejectedToken);
  expect(await relaunchServices(services).session.getStreamToken()).toBe(
    renewedToken,
  );
});

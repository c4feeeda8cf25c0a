const { randomUUID } = require('node:crypto');

const playwright = require('@playwright/test');

const { startPrivateStack } = require('../../dev/runner/privateStack');
const { signIn } = require('./app');

const STACK_TIMEOUT_MS = 180_000;

const test = playwright.test.extend({
  /** `{ apiUrl, previewUrl, inboxUrl, env }` of the server under test. */
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  stack: ({}, provide) => provide(JSON.parse(process.env.E2E_STACK)),

  /** `page.goto('')` opens the preview. */
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),

  /** A new account, so that tests share no library. */
  listener: async ({ request, stack }, provide) => {
    const account = {
      displayName: 'Test Listener',
      email: `${randomUUID()}@example.com`,
      password: 'raga1234',
    };
    const response = await request.post(`${stack.apiUrl}/auth/register`, {
      data: account,
      failOnStatusCode: true,
    });
    await provide({ ...account, ...(await response.json()) });
  },

  /** `api('GET', '/songs')` calls the API as `listener` and resolves with the JSON body. */
  api: ({ request, stack, listener }, provide) =>
    provide(async (method, path, data) => {
      const response = await request.fetch(stack.apiUrl + path, {
        method,
        data,
        headers: { Authorization: `Bearer ${listener.accessToken}` },
        failOnStatusCode: true,
      });
      return response.status() === 204 ? null : response.json();
    }),

  /** The preview on Home, signed in as `listener`. An uncaught error in it fails the test. */
  app: async ({ page, listener }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await signIn(page, listener);
    await provide(page);
    playwright.expect(pageErrors).toEqual([]);
  },
});

/** For tests that add songs. They get their own server, because others rely on the newest songs. */
const catalogueEditingTest = test.extend({
  privateStack: [
    async ({}, provide) => {
      const stack = await startPrivateStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],
  stack: ({ privateStack }, provide) => provide(privateStack),
});

module.exports = { catalogueEditingTest, test, expect: playwright.expect };

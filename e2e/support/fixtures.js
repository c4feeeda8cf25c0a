const { randomUUID } = require('node:crypto');

const playwright = require('@playwright/test');

const { signIn } = require('./app');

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

module.exports = { test, expect: playwright.expect };

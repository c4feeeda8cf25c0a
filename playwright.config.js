const { defineConfig } = require('@playwright/test');

const { buildLaunchOptions } = require('./dev/runner/chromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: buildLaunchOptions(),
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.capture.js',
    },
  ],
});

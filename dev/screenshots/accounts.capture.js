const { randomInt } = require('node:crypto');

const { seededListener, test } = require('./support/fixtures');
const { pressButton, scrollList, waitForText } = require('./support/steps');

const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

test('signed-out screens', async ({ page, capture }) => {
  await page.goto('');
  await fillField(page, 'Email', seededListener.email);
  await fillField(page, 'Password', seededListener.password);
  await capture('sign-in');
  // Reset requests are limited per email address.
  await fillField(page, 'Email', `listener${randomInt(1000)}@example.com`);
  await pressButton(page, 'Sign in');
  await waitForText(page, 'do not match');
  await capture('sign-in-error');
  await pressButton(page, 'Forgot password');
  await capture('forgot-password');
  await pressButton(page, 'Send reset link');
  await waitForText(page, 'If an account exists');
  await capture('forgot-password-sent');
  await pressButton(page, 'Back to sign in');
  await pressButton(page, 'Create account');
  await capture('create-account');
  await fillField(page, 'Password', 'bhajan');
  await pressButton(page, 'Create account');
  await capture('create-account-invalid');
});

test('settings', async ({ seededApp: page, capture }) => {
  await pressButton(page, 'Settings');
  await capture('settings');
  await scrollList(page, 2000);
  await pressButton(page, 'Delete account');
  await capture('settings-delete-account');
});

test('crash screen', async ({ seededApp: page, capture }) => {
  await waitForText(page, 'Top rated');
  // A top-rated song without an average cannot be rendered.
  await page.route('**/songs/top?*', async route => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({
      response,
      json: { items: [{ ...items[0], averageRating: null }] },
    });
  });
  await pressButton(page, 'See all top rated songs');
  await waitForText(page, 'Something went wrong');
  await capture('crash');
});

const { randomUUID } = require('node:crypto');

const { signIn } = require('./support/app');
const { expect, test } = require('./support/fixtures');

const RESET_MESSAGE = 'If an account exists, a reset link has been sent.';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });
const getHomeTab = page => page.getByRole('tab', { name: 'Home' });
const getSignInHeading = page =>
  page.getByRole('heading', { name: 'Welcome back' });

async function submitForm(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
  await getButton(page, buttonName).click();
}

async function requestPasswordReset(page, email) {
  await page.goto('');
  await getButton(page, 'Forgot password').click();
  await submitForm(page, { Email: email }, 'Send reset link');
}

async function waitForResetLink(request, inboxUrl, email) {
  let mail;
  await expect(async () => {
    const mails = await (await request.get(`${inboxUrl}/api/email`)).json();
    mail = mails.find(({ to }) => to[0].address === email);
    expect(mail).toBeDefined();
  }).toPass();
  return mail.text.match(/http\S+reset-password\S+/)[0];
}

test('Acceptance check 1: New account', async ({ page }) => {
  await page.goto('');
  await getButton(page, 'Create account').click();
  await submitForm(
    page,
    {
      'Display name': 'मीरा',
      Email: `${randomUUID()}@example.com`,
      Password: 'जयश्रीराम१०८',
      'Confirm password': 'जयश्रीराम१०८',
    },
    'Create account',
  );
  await expect(getHomeTab(page)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: /मीरा/ })).toBeVisible();
  await expect(getSignInHeading(page)).toHaveCount(0);
});

test('Acceptance check 2: Password reset', async ({ page, listener }) => {
  for (const email of [listener.email, `${randomUUID()}@example.com`]) {
    await requestPasswordReset(page, email);

    await expect(page.getByText(RESET_MESSAGE)).toBeVisible();
  }
});

test('the mailed link sets a password that signs in', async ({
  page,
  listener,
  request,
  stack,
}) => {
  const password = 'kirtan2024';
  await requestPasswordReset(page, listener.email);

  await page.goto(
    await waitForResetLink(request, stack.inboxUrl, listener.email),
  );
  await submitForm(
    page,
    { 'New password': password, 'Type it again': password },
    'Save password',
  );

  await expect(page.getByText('Password changed')).toBeVisible();
  await signIn(page, { email: listener.email, password });
});

test('with remember me off, a relaunch shows Sign in', async ({
  page,
  listener,
}) => {
  await page.goto('');
  await page.getByRole('switch', { name: 'Remember me' }).click();
  await submitForm(
    page,
    { Email: listener.email, Password: listener.password },
    'Sign in',
  );
  await expect(getHomeTab(page)).toBeVisible();

  await page.reload();

  await expect(getSignInHeading(page)).toBeVisible();
});

test('a relaunch shows cached songs while the API is unreachable', async ({
  app,
  api,
}) => {
  const { items } = await api('GET', '/songs?sort=added&limit=1');
  const newestSong = app.getByText(items[0].title, { exact: true }).first();
  await expect(newestSong).toBeVisible();
  await app.route('**/*', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );

  await app.reload();

  await expect(newestSong).toBeVisible();
});

test('the streaming quality is saved to the account', async ({ app, api }) => {
  await getButton(app, 'Settings').click();

  await app.getByRole('radio', { name: 'Data saver' }).click();

  await expect
    .poll(() => api('GET', '/me'))
    .toMatchObject({ streamQuality: 'low' });
});

test('signing out lasts through a relaunch', async ({ app }) => {
  await getButton(app, 'Settings').click();
  await getButton(app, 'Sign out').click();
  await expect(getSignInHeading(app)).toBeVisible();

  await app.reload();

  await expect(getSignInHeading(app)).toBeVisible();
});

test('a deleted account cannot sign in', async ({ app, listener }) => {
  await getButton(app, 'Settings').click();
  await getButton(app, 'Delete account').click();
  await getButton(app, 'Delete my account').click();
  await expect(app.getByText('Your account has been deleted.')).toBeVisible();

  await submitForm(
    app,
    { Email: listener.email, Password: listener.password },
    'Sign in',
  );

  await expect(app.getByText(/email and password do not match/)).toBeVisible();
});

test('a song link opens after signing in', async ({ page, listener, api }) => {
  const { items } = await api('GET', '/songs?limit=1');
  await page.goto(`?link=manjira://songs/${items[0].id}`);

  await submitForm(
    page,
    { Email: listener.email, Password: listener.password },
    'Sign in',
  );

  await expect(
    page.getByRole('heading', { name: items[0].title }),
  ).toBeVisible();
});

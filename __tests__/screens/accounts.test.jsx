import { act, fireEvent, screen } from '@testing-library/react-native';
import { respondWithError } from '../../dev/fakeApi/responses';
import {
  createTestServices,
  relaunchServices,
  TEST_ACCOUNT,
} from '../support/createTestServices';
import { renderApp } from '../support/render';

const NEW_ACCOUNT_FIELDS = {
  'Display name': 'Ravi',
  Email: 'ravi@example.com',
  Password: 'kirtan2024',
  'Confirm password': 'kirtan2024',
};

const renderSignedOutApp = options =>
  renderApp(createTestServices({ isSignedIn: false, ...options }));

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

async function submitForm(valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), value),
    );
  }
  await pressButton(buttonName);
}

const submitSignIn = overrides =>
  submitForm(
    {
      Email: TEST_ACCOUNT.email,
      Password: TEST_ACCOUNT.password,
      ...overrides,
    },
    'Sign in',
  );

async function submitNewAccount(overrides) {
  await pressButton('Create account');
  await submitForm({ ...NEW_ACCOUNT_FIELDS, ...overrides }, 'Create account');
}

describe('Sign in', () => {
  test('opens Home, whatever the case and spacing of the email', async () => {
    renderSignedOutApp();

    await submitSignIn({ Email: ' Meera@Example.com ' });

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('with remember me off, stores no token', async () => {
    const { platform } = renderSignedOutApp();
    fireEvent.press(
      screen.getByRole('switch', { name: 'Remember me', checked: true }),
    );

    await submitSignIn();

    await findHomeTab();
    expect(await platform.secureStore.read()).toBeNull();
  });

  test('shows inline errors for empty fields and sends nothing', async () => {
    const { fakeApi } = renderSignedOutApp();

    await pressButton('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(fakeApi.requests).toEqual([]);
  });

  test('accepts a second attempt after a wrong password', async () => {
    renderSignedOutApp();
    await submitSignIn({ Password: 'incorrect1' });
    await screen.findByText(/email and password do not match/);

    await submitSignIn();

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  test('explains a 429 with the time to wait', async () => {
    const { fakeApi } = renderSignedOutApp();
    fakeApi.intercept('POST', '/auth/login', () => ({
      ...respondWithError(429, 'rate_limited'),
      headers: { 'retry-after': '290' },
    }));

    await submitSignIn();

    expect(
      await screen.findByText('Too many attempts. Try again in 5 minutes.'),
    ).toBeOnTheScreen();
  });

  test('keeps the typed values when offline', async () => {
    renderSignedOutApp({ isOnline: false });

    await submitSignIn();

    await screen.findByText(/Check your connection/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      TEST_ACCOUNT.email,
    );
  });

  test('appears with a notice when the session is revoked', async () => {
    const services = createTestServices();
    services.fakeApi.state.refreshTokens.clear();

    renderApp(services);

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  test('Acceptance check 1: New account', async () => {
    const services = renderSignedOutApp();
    await submitNewAccount();
    await findHomeTab();
    screen.unmount();

    renderApp(relaunchServices(services));

    expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen();
    expect(await screen.findByText(/, Ravi$/)).toBeOnTheScreen();
  });

  test.each([
    [{ 'Confirm password': 'kirtan2025' }, 'The passwords do not match.'],
    [{ Password: 'short1' }, 'Use 8 to 64 characters.'],
    [{ Email: TEST_ACCOUNT.email }, /already has an account/],
  ])('rejects %j', async (overrides, expectedMessage) => {
    renderSignedOutApp();

    await submitNewAccount(overrides);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  test.each([TEST_ACCOUNT.email, 'unknown@example.com'])(
    'Acceptance check 2: Password reset (%s)',
    async email => {
      const { fakeApi } = renderSignedOutApp();
      await pressButton('Forgot password');

      await submitForm({ Email: email }, 'Send reset link');

      expect(
        await screen.findByText(
          'If an account exists, a reset link has been sent.',
        ),
      ).toBeOnTheScreen();
      expect(fakeApi.findRequests('POST', '/auth/forgot')).toMatchObject([
        { body: { email } },
      ]);
    },
  );

  test('does not claim that a link was sent when offline', async () => {
    renderSignedOutApp({ isOnline: false });
    await pressButton('Forgot password');

    await submitForm({ Email: TEST_ACCOUNT.email }, 'Send reset link');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});

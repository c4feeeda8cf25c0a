import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { createTestServices } from '../support/createTestServices';
import { renderWithServices } from '../support/render';

const renderSettings = options =>
  renderWithServices(<SettingsScreen />, createTestServices(options));

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

const getSession = services => services.session.store.getState();

test('the streaming quality is saved to the account', async () => {
  const services = renderSettings();

  await pressControl('radio', 'Data saver');

  await waitFor(() =>
    expect(getSession(services).user.streamQuality).toBe('low'),
  );
  expect(services.fakeApi.state.accounts[0].user.streamQuality).toBe('low');
});

test('an unsaved streaming quality reverts, with a message', async () => {
  const { toastLog } = renderSettings({ isOnline: false });

  await pressControl('radio', 'High');

  await waitFor(() => expect(toastLog).toHaveLength(1));
  expect(toastLog[0].message).toMatch(/^Streaming quality was not saved/);
  expect(
    await screen.findByRole('radio', { name: 'Auto', checked: true }),
  ).toBeOnTheScreen();
});

test('the theme can be overridden', async () => {
  const { preferences } = renderSettings();

  await pressControl('tab', 'Dark');

  expect(preferences.store.getState().theme).toBe('dark');
});

test('signing out needs no confirmation when everything is synced', async () => {
  const services = renderSettings();

  await pressControl('button', 'Sign out');

  expect(getSession(services).status).toBe('signedOut');
});

test('signing out with pending changes asks first', async () => {
  const services = renderSettings({ isOnline: false });
  await act(async () => services.library.createPlaylist('Morning puja'));

  await pressControl('button', 'Sign out');

  expect(screen.getByText(/^1 change has not been saved/)).toBeOnTheScreen();
  expect(getSession(services).status).toBe('signedIn');
});

test('a confirmed deletion removes the account and signs out', async () => {
  const services = renderSettings();
  await pressControl('button', 'Delete account');

  await pressControl('button', 'Delete my account');

  await waitFor(() =>
    expect(getSession(services).signOutReason).toBe('deleted'),
  );
  expect(services.fakeApi.state.accounts).toEqual([]);
});

test('a cancelled deletion sends no request', async () => {
  const { fakeApi } = renderSettings();
  await pressControl('button', 'Delete account');

  await pressControl('button', 'Cancel');

  expect(fakeApi.findRequests('DELETE', '/me')).toEqual([]);
});

test('a failed deletion keeps the session, with a message', async () => {
  const services = renderSettings({ isOnline: false });
  await pressControl('button', 'Delete account');

  await pressControl('button', 'Delete my account');

  await waitFor(() => expect(services.toastLog).toHaveLength(1));
  expect(services.toastLog[0].message).toMatch(/^Your account was not deleted/);
  expect(getSession(services).status).toBe('signedIn');
});

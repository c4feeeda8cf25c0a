import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStore } from '../../src/platform/secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('the secret stays readable while the phone is locked', async () => {
  await secureStore.write('secret');

  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'secret',
    expect.objectContaining({ accessible: 'afterFirstUnlock' }),
  );
});

test('a missing entry reads as null', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStore.read()).toBeNull();
});

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.manjira.session';

/** One secret string in the iOS keychain or the Android keystore. */
export const secureStore = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  write: text =>
    setGenericPassword('session', text, {
      service,
      // Background playback refreshes tokens while the phone is locked, so no prompt may guard them.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  remove: () => resetGenericPassword({ service }),
};

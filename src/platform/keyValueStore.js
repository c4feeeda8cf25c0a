import { MMKV } from 'react-native-mmkv';

export function createKeyValueStore() {
  const mmkv = new MMKV();

  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.delete(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}

export function createJsonStorage(keyValueStore) {
  return {
    /** Returns null for a missing key, and for a value that is not valid JSON. */
    read(key) {
      const text = keyValueStore.getString(key);
      try {
        return text ? JSON.parse(text) : null;
      } catch {
        return null;
      }
    },
    write: (key, value) => keyValueStore.setString(key, JSON.stringify(value)),
    remove: key => keyValueStore.remove(key),
    listKeys: prefix =>
      keyValueStore.getAllKeys().filter(key => key.startsWith(prefix)),
  };
}

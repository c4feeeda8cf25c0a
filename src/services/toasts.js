export function createToasts() {
  const listeners = new Set();

  return {
    /** @param {{ message: string, action?: { label: string, onPress: () => void } }} toast */
    show(toast) {
      listeners.forEach(listener => listener(toast));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

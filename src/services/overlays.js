import { createStore } from 'zustand/vanilla';

/** At most one overlay is open; opening another replaces it. */
export function createOverlays() {
  const store = createStore(() => ({ overlay: null }));
  let lastOverlayId = 0;

  return {
    store,
    open(name, props = {}) {
      lastOverlayId += 1;
      store.setState({ overlay: { id: lastOverlayId, name, props } });
    },
    close() {
      store.setState({ overlay: null });
    },
    /** Closes only the given overlay, so that a sheet's late `onClose` spares the one that replaced it. */
    closeById(overlayId) {
      if (store.getState().overlay?.id === overlayId) {
        store.setState({ overlay: null });
      }
    },
  };
}

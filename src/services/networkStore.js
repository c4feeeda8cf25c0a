import { createStore } from 'zustand/vanilla';

/** A store of `{ isOnline, isCellular }` that follows the network adapter. */
export function createNetworkStore(network) {
  const store = createStore(() => network.getState());
  network.subscribe(state => store.setState(state));
  return store;
}

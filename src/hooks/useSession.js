import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Selects from `{ status, user, signOutReason }`. */
export function useSession(selector) {
  return useStore(useServices().session.store, selector);
}

export function useIsSignedIn() {
  return useSession(state => state.status === 'signedIn');
}

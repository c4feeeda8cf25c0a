import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsOnline() {
  return useStore(useServices().networkStore, state => state.isOnline);
}

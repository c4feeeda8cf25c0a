import { AppState } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(status === 'active'),
    );
    return () => subscription.remove();
  },
};

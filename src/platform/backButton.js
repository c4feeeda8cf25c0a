import { BackHandler } from 'react-native';

export const backButton = {
  /** Sends Android's back action to `handler` instead of the navigator, until the result is called. */
  intercept(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

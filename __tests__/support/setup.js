import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { runCleanups } from './cleanup';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured a viewport, and its own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
  };
});

// TanStack Query notifies components from a timer, outside any act scope of the test.
notifyManager.setNotifyFunction(notify => act(notify));

// These library components update themselves from timers, which no test can wrap in act.
const SELF_UPDATING_COMPONENTS = [
  'BottomTabView',
  'ViewHolderCollection',
  'VirtualizedList',
];
const logError = console.error;
console.error = (message, ...details) => {
  const isLibraryTimerWarning =
    String(message).includes('not wrapped in act') &&
    SELF_UPDATING_COMPONENTS.includes(details[0]);
  if (!isLibraryTimerWarning) {
    logError(message, ...details);
  }
};

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
afterEach(runCleanups);

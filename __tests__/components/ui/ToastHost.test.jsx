import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastHost } from '../../../src/components/ui/ToastHost';
import { renderWithServices } from '../../support/render';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

function showToast(toast) {
  const { toasts } = renderWithServices(<ToastHost />);
  act(() => toasts.show(toast));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('announces the message to screen readers', () => {
  showToast({ message: 'Report sent' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Report sent',
  );
});

test('hides a plain toast within three seconds', async () => {
  showToast({ message: 'Report sent' });
  screen.getByText('Report sent');

  await advanceTime(3000);

  expect(screen.queryByText('Report sent')).toBeNull();
});

test('keeps a toast with an action for five seconds', async () => {
  showToast({
    message: 'Removed',
    action: { label: 'Undo', onPress: jest.fn() },
  });

  await advanceTime(4900);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('removes the toast when its action runs', () => {
  const onPress = jest.fn();
  showToast({ message: 'Removed', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

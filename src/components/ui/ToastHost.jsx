import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { useTabBarLayout } from '../navigation/useTabBarLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { FloatingSurface } from './FloatingSurface';
import { useIsLargeText } from './useIsLargeText';

const TOAST_DURATION_MS = 2000;
const ACTION_TOAST_DURATION_MS = 5000;

function Toast({ message: { message, action } }) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const tabBarHeight = useTabBarLayout(layout =>
    layout.isVisible ? layout.height : 0,
  );
  const bottomOffset = Math.max(tabBarHeight, insets.bottom) + spacing.md;

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <FloatingSurface
        role="alert"
        style={[
          styles.toast,
          action && (isLargeText ? styles.stackedToast : styles.actionToast),
        ]}
      >
        <AppText variant="chip" style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="text" {...action} />}
      </FloatingSurface>
    </View>
  );
}

export function ToastHost() {
  const { toasts } = useServices();
  const flashMessageRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // FlashMessage does not cancel its own auto-hide timer when it unmounts.
    let hideTimeoutId;
    const unsubscribe = toasts.subscribe(({ message, action }) => {
      AccessibilityInfo.announceForAccessibility(message);
      clearTimeout(hideTimeoutId);
      hideTimeoutId = setTimeout(
        () => flashMessageRef.current.hideMessage(),
        action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      );
      flashMessageRef.current.showMessage({
        message,
        action: action && {
          label: action.label,
          onPress: () => {
            clearTimeout(hideTimeoutId);
            // Without a message, showMessage removes the toast at once, so the action cannot run twice.
            flashMessageRef.current.showMessage(null);
            action.onPress();
          },
        },
      });
    });
    return () => {
      unsubscribe();
      clearTimeout(hideTimeoutId);
    };
  }, [toasts]);

  return (
    <FlashMessage
      ref={flashMessageRef}
      position="bottom"
      autoHide={false}
      animated={!isMotionReduced}
      canRegisterAsDefault={false}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: spacing.gutter,
  },
  actionToast: { paddingRight: spacing.md },
  stackedToast: { flexDirection: 'column', gap: 0 },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ToastHost } from '../components/ui/ToastHost';
import { useServices } from '../hooks/useServices';
import { OverlayHost } from '../overlays/OverlayHost';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { useSongLinks } from './useSongLinks';

function buildNavigationTheme(colors, isDark) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
    },
  };
}

/** Hides the screens from screen readers while an overlay covers them. */
function ScreenLayer({ children }) {
  const { overlays } = useServices();
  const isCovered = useStore(overlays.store, state => state.overlay !== null);
  return (
    <View
      style={styles.screenLayer}
      aria-hidden={isCovered}
      collapsable={false}
    >
      {children}
    </View>
  );
}

export function AppNavigation() {
  const { overlays } = useServices();
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => buildNavigationTheme(colors, isDark),
    [colors, isDark],
  );
  useSongLinks(isReady);

  // After a render error, an overlay that stayed open could fail again on every restart.
  useEffect(() => overlays.close, [overlays]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <ScreenLayer>
        <RootNavigator />
      </ScreenLayer>
      <OverlayHost />
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screenLayer: { flex: 1 },
});

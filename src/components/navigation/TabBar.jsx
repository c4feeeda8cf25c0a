import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '../../hooks/usePlayback';
import { commonStrings } from '../../strings/common';
import { House, LayoutGrid, Library, Search } from '../../theme/icons';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { MiniPlayer } from '../player/MiniPlayer';
import { AppText } from '../ui/AppText';
import { BackgroundFade } from '../ui/BackgroundFade';
import { FloatingSurface } from '../ui/FloatingSurface';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { useTabBarLayout } from './useTabBarLayout';

const TAB_ICONS = {
  HomeTab: House,
  SearchTab: Search,
  BrowseTab: LayoutGrid,
  LibraryTab: Library,
};
const FADE_STOPS = [
  { offset: 0.1, opacity: 0 },
  { offset: 0.55, opacity: 1 },
];

function Tab({ routeName, isSelected, onPress }) {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={TAB_ICONS[routeName]} color={color} />
      <AppText
        variant="small"
        color={color}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {commonStrings.tabs[routeName]}
      </AppText>
    </PressableScale>
  );
}

function storeTabBarHeight(event) {
  useTabBarLayout.setState({ height: event.nativeEvent.layout.height });
}

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const isVisible = useIsFocused();
  const hasQueue = usePlayback(playback => playback.entries.length > 0);

  useEffect(() => {
    useTabBarLayout.setState({ isVisible });
    return () => useTabBarLayout.setState({ isVisible: false });
  }, [isVisible]);

  function selectTab(route, isSelected) {
    // The selected tab's stack and list listen for tabPress to return to their start.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View onLayout={storeTabBarHeight} style={styles.container}>
      <BackgroundFade stops={FADE_STOPS} />
      <FloatingSurface
        style={{ marginBottom: Math.max(insets.bottom, spacing.barInset) }}
      >
        {hasQueue && (
          <>
            <MiniPlayer />
            <View
              style={[styles.divider, { backgroundColor: colors.border }]}
            />
          </>
        )}
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              routeName={route.name}
              isSelected={index === state.index}
              onPress={() => selectTab(route, index === state.index)}
            />
          ))}
        </View>
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.barInset,
  },
  divider: { height: 1, marginHorizontal: 10 },
  tabs: { flexDirection: 'row', minHeight: sizes.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: 2,
  },
});

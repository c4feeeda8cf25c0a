import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { useTabBarLayout } from './useTabBarLayout';

/** Returns the bottom padding that lets a list scroll clear of the tab bar or, outside the tabs, the home indicator. */
export function useBottomBarInset() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = useTabBarLayout(layout => layout.height);
  const insets = useSafeAreaInsets();
  return (isInsideTabs ? tabBarHeight : insets.bottom) + spacing.lg;
}

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/useTheme';
import { FadingLayer } from './FadingLayer';

/**
 * A screen's background, with its content below the status bar and `backdrop` behind both.
 * The backdrop fades out while `isScrolled`, because rows lose contrast over its top.
 */
export function Screen({ backdrop, isScrolled = false, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {backdrop && <FadingLayer isHidden={isScrolled}>{backdrop}</FadingLayer>}
      <View style={[styles.fill, safeAreaPadding, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

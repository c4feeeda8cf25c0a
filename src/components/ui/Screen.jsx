import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/useTheme';

/** A screen's background, with its content below the status bar and `backdrop` behind both. */
export function Screen({ backdrop, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {backdrop}
      <View style={[styles.fill, safeAreaPadding, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

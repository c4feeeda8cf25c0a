import { StyleSheet, View } from 'react-native';

import { radii, shadows } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** The opaque pill with a rim and a shadow that bars and toasts share. */
export function FloatingSurface({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: colors.surfaceRim },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { ...shadows.bar, borderRadius: radii.bar, borderWidth: 1 },
});

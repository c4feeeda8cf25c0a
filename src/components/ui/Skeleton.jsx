import { View } from 'react-native';

import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** One placeholder block. SkeletonGroup animates and labels a set of them. */
export function Skeleton({ width, height, radius = radii.artwork, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.fill },
        style,
      ]}
    />
  );
}

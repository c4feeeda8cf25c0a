import { StyleSheet, View } from 'react-native';

import { Heart } from '../../theme/icons';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

const ICON_SIZE_RATIO = 0.43;

export function FavouritesCover({ size, hasSongs }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.cover, { width: size, backgroundColor: colors.accent }]}
    >
      <Icon
        icon={Heart}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color="onAccent"
        isFilled={hasSongs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});

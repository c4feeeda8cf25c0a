import { StyleSheet, View } from 'react-native';

import { WIDE_PRESSED_SCALE } from '../../theme/motion';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export function SheetAction({
  icon,
  isIconFilled = false,
  label,
  description,
  isDestructive = false,
  onPress,
}) {
  const iconColor = isIconFilled ? 'accent' : 'textSecondary';
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={description}
      pressedScale={WIDE_PRESSED_SCALE}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        icon={icon}
        color={isDestructive ? 'error' : iconColor}
        isFilled={isIconFilled}
      />
      <View style={styles.text}>
        <AppText
          variant="rowTitle"
          color={isDestructive ? 'error' : 'textPrimary'}
        >
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {description}
          </AppText>
        ) : null}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 50,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});

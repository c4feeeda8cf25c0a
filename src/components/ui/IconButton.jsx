import { StyleSheet, View } from 'react-native';

import { opacities, radii, shadows, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = {
  plain: 'textPrimary',
  surface: 'textPrimary',
  tonal: 'onAccentContainer',
  primary: 'onAccent',
};

function getVariantStyle(variant, colors) {
  return {
    plain: null,
    surface: {
      ...shadows.bar,
      backgroundColor: colors.surface,
      borderColor: colors.surfaceRim,
      borderWidth: 1,
    },
    tonal: { backgroundColor: colors.accentContainer },
    primary: { backgroundColor: colors.accent },
  }[variant];
}

/**
 * @param {object} props
 * @param {string} props.label Accessibility label.
 * @param {'plain'|'surface'|'tonal'|'primary'} [props.variant]
 * @param {number} [props.size] Diameter of the visible circle; the touch target is at least 44 dp.
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize,
  color = ICON_COLORS[variant],
  isFilled,
  disabled,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          getVariantStyle(variant, colors),
          disabled && styles.disabled,
        ]}
      >
        <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});

import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { artworkColors } from '../../theme/colors';
import { radii, sizes, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { usePressScale } from './usePressScale';

// Paper keeps a label on one line. At this scale, 27 dp, the longest label still fits a 360 dp screen.
const MAX_LABEL_FONT_SCALE = 1.8;

function getVariantProps(variant, colors) {
  return {
    primary: { mode: 'contained' },
    tonal: { mode: 'contained-tonal' },
    outlined: { mode: 'outlined', textColor: colors.textPrimary },
    text: { mode: 'text' },
    destructive: {
      mode: 'contained',
      buttonColor: colors.error,
      textColor: colors.onError,
    },
    onArtwork: {
      mode: 'contained',
      buttonColor: artworkColors.foreground,
      textColor: artworkColors.onForeground,
    },
  }[variant];
}

/**
 * @param {object} props
 * @param {'primary'|'tonal'|'outlined'|'text'|'destructive'|'onArtwork'} [props.variant]
 * @param {'compact'|'regular'|'large'} [props.size] `large` is for a form's submit button.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  isIconFilled = false,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  onPress,
  style,
  'aria-label': accessibilityLabel = label,
}) {
  const { colors } = useTheme();
  const { pressStyle, animatePressIn, animatePressOut } = usePressScale();
  const renderIcon = ({ color }) => (
    <Icon
      icon={icon}
      size={sizes.smallIcon}
      color={color}
      isFilled={isIconFilled}
    />
  );

  return (
    <Animated.View style={[styles.container, style, pressStyle]}>
      <PaperButton
        {...getVariantProps(variant, colors)}
        compact
        icon={icon && renderIcon}
        loading={isLoading}
        disabled={disabled}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        rippleColor="transparent"
        onPress={() => !isLoading && onPress()}
        onPressIn={animatePressIn}
        onPressOut={animatePressOut}
        style={[
          styles.button,
          { borderColor: disabled ? colors.border : colors.buttonOutline },
        ]}
        contentStyle={[styles[size], variant === 'text' && styles.compact]}
        labelStyle={[styles.label, size === 'compact' && styles.compactLabel]}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: { borderRadius: radii.round },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  regular: { minHeight: sizes.touchTarget, paddingHorizontal: 8 },
  large: { minHeight: sizes.input, paddingHorizontal: 8 },
  label: { ...typography.button, flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});

import { Text } from 'react-native';

import { maxFontScales, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] Key of the theme's colours.
 */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

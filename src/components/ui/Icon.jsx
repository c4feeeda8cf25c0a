import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const STROKE_WIDTH = 1.8;

/**
 * Draws a decorative icon from theme/icons; the control around it carries the label.
 * `color` is a key of the theme's colours or a literal colour.
 */
export function Icon({
  icon: LucideIcon,
  size = sizes.icon,
  color = 'textPrimary',
  isFilled = false,
}) {
  const { colors } = useTheme();
  const strokeColor = colors[color] ?? color;
  return (
    <LucideIcon
      size={size}
      color={strokeColor}
      fill={isFilled ? strokeColor : 'none'}
      strokeWidth={STROKE_WIDTH}
    />
  );
}

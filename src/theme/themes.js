import {
  MD3DarkTheme,
  MD3LightTheme,
  configureFonts,
} from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './tokens';

function buildTheme(colors, isDark) {
  const basePaperTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const paperTheme = {
    ...basePaperTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...basePaperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.accentContainer,
      onSecondaryContainer: colors.onAccentContainer,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      error: colors.error,
    },
  };
  return { colors, isDark, paperTheme };
}

export const lightTheme = buildTheme(lightColors, false);
export const darkTheme = buildTheme(darkColors, true);

import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { usePreference } from '../hooks/usePreference';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }) {
  const themePreference = usePreference('theme');
  const systemColorScheme = useColorScheme();
  const colorScheme =
    themePreference === 'system' ? systemColorScheme : themePreference;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={theme.paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}

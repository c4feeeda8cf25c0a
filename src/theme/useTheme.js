import { createContext, useContext } from 'react';

import { lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

/** @returns {{colors: typeof lightTheme.colors, isDark: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}

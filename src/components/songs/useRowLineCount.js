import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns how many lines a title may take: at large text sizes one line holds too few letters to identify it. */
export function useRowLineCount() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 2 : 1;
}

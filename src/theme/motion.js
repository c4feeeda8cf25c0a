import { Easing } from 'react-native-reanimated';

// Reanimated skips these animations when the system's reduced-motion setting is on.
const standardEasing = Easing.bezier(0.2, 0.7, 0.2, 1);
export const pressTiming = { duration: 120, easing: standardEasing };
export const standardTiming = { duration: 240, easing: standardEasing };
export const playerSpring = { stiffness: 260, damping: 30, mass: 1 };

export const PRESSED_SCALE = 0.94;
/** For full-width rows and cards, whose edges would move too far at PRESSED_SCALE. */
export const WIDE_PRESSED_SCALE = 0.98;

import { create } from 'zustand';

/** Written by TabBar. `height` includes the mini-player and the bottom safe area. */
export const useTabBarLayout = create(() => ({ height: 0, isVisible: false }));

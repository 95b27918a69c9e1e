import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export type ThemeName = 'dark' | 'light';

/** Provide a value to force a theme on a subtree, such as the controls over the camera. */
export const ThemeNameContext = createContext<ThemeName>('dark');

export function useTheme(): { themeName: ThemeName; colors: Colors } {
  const themeName = use(ThemeNameContext);
  return { themeName, colors: themeName === 'dark' ? DARK_COLORS : LIGHT_COLORS };
}

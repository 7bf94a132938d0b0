import { createContext, useContext } from 'react';

import { LIGHT_THEME, type Theme } from '@/constants/theme';

/** A context, because `useColorScheme` would add an Appearance listener for every text and icon. */
export const ThemeContext = createContext<Theme>(LIGHT_THEME);

/** Returns the theme for the system colour scheme. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

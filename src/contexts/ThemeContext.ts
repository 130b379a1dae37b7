import { createContext } from 'react';

import type { Palette } from '../theme/colors';
import type { Typeface } from '../theme/typography';
import type { ColorScheme } from '../types/settings';
import { useRequiredContext } from './useRequiredContext';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  typeface: Typeface;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

import { createContext, use } from 'react';

import type { Colors } from '../constants/theme';
import type { TextLayout } from '../services/layout/textLayout';

export interface Theme extends TextLayout {
  colors: Colors;
  isDark: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}

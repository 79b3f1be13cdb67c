import { createContext, useContext } from 'react';

import { THEME_COLORS, type ThemeColors } from '@/constants/theme';

export const ColorsContext = createContext<ThemeColors>(THEME_COLORS.light);

export function useColors(): ThemeColors {
  return useContext(ColorsContext);
}

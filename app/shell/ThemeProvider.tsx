import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useColors';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector((state) => selectSettings(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ColorsContext value={THEME_COLORS[scheme]}>{children}</ColorsContext>;
}

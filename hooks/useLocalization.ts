import { createContext, useContext } from 'react';

import type { Localization } from '@/lib/localization/createLocalization';

export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationContext provider.');
  return localization;
}

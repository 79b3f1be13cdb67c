import { useCalendars, useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { LocalizationContext } from '@/hooks/useLocalization';
import { createLocalization } from '@/lib/localization/createLocalization';
import { resolveLocale, type Weekday } from '@/lib/localization/resolveLocale';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useAppSelector((state) => selectSettings(state).language);
  const deviceLocales = useLocales();
  const [{ firstWeekday, uses24hourClock }] = useCalendars();

  const localization = useMemo(
    () =>
      createLocalization(
        resolveLocale(language, {
          languageTags: deviceLocales.map(({ languageTag }) => languageTag),
          // expo-localization numbers Sunday as 1.
          firstWeekday: firstWeekday ? ((firstWeekday - 1) as Weekday) : null,
          uses24HourClock: uses24hourClock,
        }),
      ),
    [language, deviceLocales, firstWeekday, uses24hourClock],
  );

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

import { I18n } from 'i18n-js';

import { en } from '@/locales/en';
import { ja } from '@/locales/ja';
import type { TranslationKey } from '@/locales/types';

import type { Locale } from './resolveLocale';

const MS_PER_MINUTE = 60_000;

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  year: { year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Localization = Locale & {
  /** `count` selects the plural form. Numbers in `values` are formatted for the locale. */
  t(key: TranslationKey, values?: Record<string, string | number>): string;
  formatNumber(value: number): string;
  formatDate(date: Date, style: DateStyle): string;
};

/** The `hour12` option would write 00:05 as 24:05 in en-US, and as 0:05 am in en-GB. */
function getHourCycle(locale: Locale): Intl.DateTimeFormatOptions['hourCycle'] {
  if (locale.uses24HourClock === null) return undefined;
  if (locale.uses24HourClock) return 'h23';
  return locale.language === 'ja' ? 'h11' : 'h12';
}

export function createLocalization(locale: Locale): Localization {
  const numberFormat = new Intl.NumberFormat(locale.languageTag);
  const formatNumber = (value: number): string => numberFormat.format(value);

  const i18n = new I18n({ en, ja }, { locale: locale.language });
  // A single pass, so that a placeholder inside a value that the user typed is not expanded.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: string | number = values[name];
      return typeof value === 'number' ? formatNumber(value) : value;
    });

  // Constructing a format costs milliseconds on Android.
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  function formatDate(date: Date, style: DateStyle): string {
    const format =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...DATE_STYLES[style],
        hourCycle: getHourCycle(locale),
        timeZone: 'UTC',
      });
    dateFormats.set(style, format);
    // The local fields are formatted as UTC. After travel, a format's own time zone can differ from
    // that of `Date`, which would move a local midnight to the previous day.
    return format.format(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  }

  return { ...locale, t: (key, values) => i18n.t(key, values), formatNumber, formatDate };
}

import type { Language } from '@/locales/types';

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type Locale = {
  language: Language;
  /** BCP 47 tag for dates, numbers and speech. */
  languageTag: string;
  firstWeekday: Weekday;
  /** Null leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
};

type DeviceLocale = {
  /** The user's languages, most preferred first. */
  languageTags: readonly string[];
  firstWeekday: Weekday | null;
  uses24HourClock: boolean | null;
};

const LANGUAGE_DEFAULTS: Record<Language, Pick<Locale, 'languageTag' | 'firstWeekday'>> = {
  en: { languageTag: 'en-GB', firstWeekday: 1 },
  ja: { languageTag: 'ja-JP', firstWeekday: 0 },
};

function getSupportedLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.split('-');
  return languageCode === 'en' || languageCode === 'ja' ? languageCode : undefined;
}

/** The device's regional formats apply unless the user chose a language other than the device's. */
export function resolveLocale(setting: Language | 'system', device: DeviceLocale): Locale {
  const deviceLanguage = device.languageTags.map(getSupportedLanguage).find(Boolean) ?? 'en';
  const language = setting === 'system' ? deviceLanguage : setting;
  const defaults = LANGUAGE_DEFAULTS[language];
  const deviceTag = device.languageTags.find((tag) => getSupportedLanguage(tag) === language);
  const deviceFirstWeekday = language === deviceLanguage ? device.firstWeekday : null;
  return {
    language,
    languageTag: deviceTag ?? defaults.languageTag,
    firstWeekday: deviceFirstWeekday ?? defaults.firstWeekday,
    uses24HourClock: device.uses24HourClock,
  };
}

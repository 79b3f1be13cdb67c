import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`; only the real one changes the time zone.
const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = realEnvironment.TZ;
const { DateTimeFormat } = Intl;

export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}

/** Models Hermes after a change of time zone: `Intl` follows it and `Date` does not. */
export function setIntlTimeZone(timeZone: string) {
  Intl.DateTimeFormat = function (locale, options) {
    return new DateTimeFormat(locale, { timeZone, ...options });
  } as typeof DateTimeFormat;
}

export function restoreTimeZone() {
  Intl.DateTimeFormat = DateTimeFormat;
  if (originalTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = originalTimeZone;
}

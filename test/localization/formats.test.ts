import { parseISO } from 'date-fns/parseISO';

import { createLocalization } from '@/lib/localization/createLocalization';
import { formatDuration } from '@/lib/localization/formatDuration';
import { resolveLocale } from '@/lib/localization/resolveLocale';

import { restoreTimeZone, setIntlTimeZone, setTimeZone } from '../support/timeZone';

function createDevice(languageTags, fields = {}) {
  return { languageTags, firstWeekday: null, uses24HourClock: null, ...fields };
}

function createDeviceLocalization(languageTag, fields = {}) {
  return createLocalization(resolveLocale('system', createDevice([languageTag], fields)));
}

describe('resolveLocale', () => {
  test('the system setting takes the first supported device language', () => {
    expect(resolveLocale('system', createDevice(['fr-FR', 'ja-JP', 'en-US']))).toMatchObject({
      language: 'ja',
      languageTag: 'ja-JP',
    });
  });

  test('a device without a supported language gets English', () => {
    expect(resolveLocale('system', createDevice(['fr-FR'])).language).toBe('en');
  });

  test("the device's region and first weekday apply to its own language", () => {
    expect(resolveLocale('en', createDevice(['en-US'], { firstWeekday: 0 }))).toMatchObject({
      languageTag: 'en-US',
      firstWeekday: 0,
    });
  });

  test('another language brings its own region and first weekday', () => {
    expect(resolveLocale('ja', createDevice(['en-GB'], { firstWeekday: 1 }))).toMatchObject({
      languageTag: 'ja-JP',
      firstWeekday: 0,
    });
  });
});

describe('createLocalization', () => {
  const evening = new Date(2027, 0, 11, 18, 5);

  test.each([
    ['en-GB', '11 January 2027'],
    ['en-US', 'January 11, 2027'],
    ['ja-JP', '2027年1月11日'],
  ])('a date in %s reads %s', (languageTag, expected) => {
    expect(createDeviceLocalization(languageTag).formatDate(evening, 'long')).toBe(expected);
  });

  test.each([
    ['en-US', true, /^18:05$/],
    ['en-GB', false, /^6:05\spm$/],
  ])("a time in %s follows the device's 24-hour setting %s", (tag, uses24HourClock, expected) => {
    const { formatDate } = createDeviceLocalization(tag, { uses24HourClock });
    expect(formatDate(evening, 'time')).toMatch(expected);
  });

  test.each([
    ['en-US', true, /^00:05$/],
    ['en-GB', false, /^12:05\sam$/],
  ])(
    'the first hour of the day in %s with 24-hour setting %s',
    (tag, uses24HourClock, expected) => {
      const { formatDate } = createDeviceLocalization(tag, { uses24HourClock });
      expect(formatDate(new Date(2027, 0, 11, 0, 5), 'time')).toMatch(expected);
    },
  );

  test.each([
    ['en-GB', 0, '0 punches'],
    ['en-GB', 1, '1 punch'],
    ['en-GB', 18_888, '18,888 punches'],
    ['ja-JP', 18_888, '18,888本'],
  ])('a count in %s of %d reads %s', (languageTag, count, expected) => {
    expect(createDeviceLocalization(languageTag).t('common.punches', { count })).toBe(expected);
  });

  test("a placeholder or replacement pattern in a user's text stays text", () => {
    const { t } = createDeviceLocalization('en-GB');
    const text = t('storage.preview.dateRange', { firstDate: '%{lastDate} $&', lastDate: 'end' });
    expect(text).toBe('%{lastDate} $& – end');
  });
});

describe('a calendar day keeps its date', () => {
  afterEach(restoreTimeZone);

  test.each(['Pacific/Pago_Pago', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
    'in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const { formatDate } = createDeviceLocalization('en-GB');
      expect(formatDate(parseISO('2027-01-11'), 'long')).toBe('11 January 2027');
    },
  );

  test("after travel to a zone whose winter offset is the previous zone's summer offset", () => {
    setTimeZone('Europe/London');
    const { formatDate } = createDeviceLocalization('en-GB');
    formatDate(parseISO('2026-07-01'), 'long');

    setTimeZone('Europe/Paris');

    expect(formatDate(parseISO('2027-01-11'), 'long')).toBe('11 January 2027');
  });

  test('while Date and Intl are in different time zones', () => {
    setTimeZone('Asia/Tokyo');
    setIntlTimeZone('America/Los_Angeles');
    const { formatDate } = createDeviceLocalization('en-GB');
    expect(formatDate(parseISO('2027-01-11'), 'long')).toBe('11 January 2027');
  });
});

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [134_000, '2:14'],
  [3_599_999, '59:59'],
  [3_605_000, '1:00:05'],
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

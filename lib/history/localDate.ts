import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, YearMonth } from './types';

const MS_PER_DAY = 86_400_000;
/** Day index 0, 1970-01-01, was a Thursday. */
const EPOCH_WEEKDAY = 4;

export const DAYS_PER_WEEK = 7;

export function getYearMonth(localDate: LocalDate): YearMonth {
  return localDate.slice(0, 7);
}

export function getMonthDayCount(yearMonth: YearMonth): number {
  return getDaysInMonth(parseISO(yearMonth));
}

/** Days since 1970-01-01. A date-only string parses as UTC, so the time zone has no effect. */
export function getDayIndex(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function getDateOfDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekStartIndex(dayIndex: number, firstWeekday: number): number {
  return dayIndex - ((dayIndex + EPOCH_WEEKDAY + DAYS_PER_WEEK - firstWeekday) % DAYS_PER_WEEK);
}

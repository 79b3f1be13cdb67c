import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import {
  DAYS_PER_WEEK,
  getDateOfDayIndex,
  getDayIndex,
  getMonthDayCount,
  getWeekStartIndex,
} from './localDate';
import type { DayTotal, LocalDate, YearMonth } from './types';

export const MONTHS_PER_YEAR = 12;

/** Both bounds are inclusive. */
export type MonthRange = { first: YearMonth; last: YearMonth };

type ShadeLevel = 0 | 1 | 2 | 3 | 4;

export function shiftMonth(yearMonth: YearMonth, monthCount: number): YearMonth {
  return lightFormat(addMonths(parseISO(yearMonth), monthCount), 'yyyy-MM');
}

/** The whole weeks that cover `yearMonth`, with the adjacent months' dates at either end. */
export function getMonthWeeks(yearMonth: YearMonth, firstWeekday: number): LocalDate[][] {
  const monthStartIndex = getDayIndex(`${yearMonth}-01`);
  const gridStartIndex = getWeekStartIndex(monthStartIndex, firstWeekday);
  const dayCount = monthStartIndex - gridStartIndex + getMonthDayCount(yearMonth);
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, columnIndex) =>
      getDateOfDayIndex(gridStartIndex + weekIndex * DAYS_PER_WEEK + columnIndex),
    ),
  );
}

/** Levels 3 and 4 are exactly the days that met their goal. */
export function getShadeLevel({ total, goal }: Pick<DayTotal, 'total' | 'goal'>): ShadeLevel {
  if (total === 0) return 0;
  if (total < goal * 0.5) return 1;
  if (total < goal) return 2;
  return total < goal * 1.5 ? 3 : 4;
}

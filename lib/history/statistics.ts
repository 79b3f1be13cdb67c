import { getDateOfDayIndex, getDayIndex } from './localDate';
import type { LocalDate, Session } from './types';

/** A day with a total of at least 1. Lists of these are in ascending `dayIndex` order. */
export type PracticeDay = { dayIndex: number; total: number };

export type Statistics = {
  lifetimeTotal: number;
  currentStreak: number;
  bestStreak: number;
  /** The earliest day with the highest total. */
  bestDay: { localDate: LocalDate; total: number } | null;
};

export function getPracticeDays(sessions: readonly Session[]): PracticeDay[] {
  const totalsByDate = new Map<LocalDate, number>();
  for (const { localDate, correctedCount } of sessions) {
    totalsByDate.set(localDate, (totalsByDate.get(localDate) ?? 0) + correctedCount);
  }
  return Array.from(totalsByDate, (entry) => ({ dayIndex: getDayIndex(entry[0]), total: entry[1] }))
    .filter(({ total }) => total > 0)
    .sort((first, second) => first.dayIndex - second.dayIndex);
}

/** The current streak ends today or yesterday; days after `todayIndex` do not extend it. */
function getStreaks(
  practiceDays: readonly PracticeDay[],
  todayIndex: number,
): Pick<Statistics, 'currentStreak' | 'bestStreak'> {
  let currentStreak = 0;
  let bestStreak = 0;
  let runLength = 0;
  let previousIndex = -Infinity;
  for (const { dayIndex } of practiceDays) {
    runLength = dayIndex === previousIndex + 1 ? runLength + 1 : 1;
    previousIndex = dayIndex;
    if (runLength > bestStreak) bestStreak = runLength;
    if (dayIndex === todayIndex - 1 || dayIndex === todayIndex) currentStreak = runLength;
  }
  return { currentStreak, bestStreak };
}

export function getStatistics(practiceDays: readonly PracticeDay[], today: LocalDate): Statistics {
  let bestDay = practiceDays[0];
  let lifetimeTotal = 0;
  for (const day of practiceDays) {
    lifetimeTotal += day.total;
    if (bestDay && day.total > bestDay.total) bestDay = day;
  }
  return {
    lifetimeTotal,
    ...getStreaks(practiceDays, getDayIndex(today)),
    bestDay: bestDay
      ? { localDate: getDateOfDayIndex(bestDay.dayIndex), total: bestDay.total }
      : null,
  };
}

/** Totals of `periodCount` consecutive periods of `periodDayCount` days from `firstDayIndex`. */
export function getPeriodTotals(
  practiceDays: readonly PracticeDay[],
  firstDayIndex: number,
  periodCount: number,
  periodDayCount: number,
): { startDate: LocalDate; total: number }[] {
  const periods = Array.from({ length: periodCount }, (_, periodIndex) => ({
    startDate: getDateOfDayIndex(firstDayIndex + periodIndex * periodDayCount),
    total: 0,
  }));
  for (const { dayIndex, total } of practiceDays) {
    if (dayIndex < firstDayIndex) continue;
    const period = periods[Math.floor((dayIndex - firstDayIndex) / periodDayCount)];
    if (!period) break;
    period.total += total;
  }
  return periods;
}

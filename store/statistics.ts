import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getGoalOnDate } from '@/lib/history/goalLog';
import {
  DAYS_PER_WEEK,
  getDayIndex,
  getMonthDayCount,
  getWeekStartIndex,
  getYearMonth,
} from '@/lib/history/localDate';
import { appendSession, listMonths, sumCorrectedCounts } from '@/lib/history/records';
import {
  getPeriodTotals,
  getPracticeDays,
  getStatistics,
  type PracticeDay,
  type Statistics,
} from '@/lib/history/statistics';
import type { DayTotal, History, LocalDate, WeekTotal, YearMonth } from '@/lib/history/types';

import type { RootState } from './createStore';
import { selectToday } from './today';

/** Memoised by reference, so a change to one month recomputes only that month. */
const getMonthPracticeDays = weakMapMemoize(getPracticeDays);

function getHistoryPracticeDays(history: History): PracticeDay[] {
  const monthlyDays = listMonths(history).map((month) => getMonthPracticeDays(month.sessions));
  return ([] as PracticeDay[]).concat(...monthlyDays);
}

const selectHistory = (state: RootState): History => state.history;
const selectPracticeDays = createSelector([selectHistory], getHistoryPracticeDays);

export const selectStatistics = createSelector([selectPracticeDays, selectToday], getStatistics);

export const selectLifetimeTotal = (state: RootState): number =>
  selectStatistics(state).lifetimeTotal;

/** Punches in the filed sessions of `localDate`. */
function selectTotalOnDate(state: RootState, localDate: LocalDate): number {
  const sessions = state.history[getYearMonth(localDate)]?.sessions ?? [];
  return sumCorrectedCounts(sessions.filter((session) => session.localDate === localDate));
}

const selectDayTotals = createSelector(
  [
    selectPracticeDays,
    (state: RootState) => state.profile.goalLog,
    (state: RootState) => state.profile.settings.dailyGoal,
    (_state: RootState, firstDayIndex: number) => firstDayIndex,
    (_state: RootState, _firstDayIndex: number, dayCount: number) => dayCount,
  ],
  (practiceDays, goalLog, dailyGoal, firstDayIndex, dayCount): DayTotal[] =>
    getPeriodTotals(practiceDays, firstDayIndex, dayCount, 1).map(({ startDate, total }) => {
      const goal = getGoalOnDate(goalLog, startDate) ?? dailyGoal;
      return { localDate: startDate, total, goal, goalMet: total >= goal };
    }),
);

export const selectDayTotal = (state: RootState, localDate: LocalDate): DayTotal =>
  selectDayTotals(state, getDayIndex(localDate), 1)[0] as DayTotal;

/** One entry for every day of `yearMonth` (`YYYY-MM`), in order. */
export const selectMonthDayTotals = (state: RootState, yearMonth: YearMonth): DayTotal[] =>
  selectDayTotals(state, getDayIndex(`${yearMonth}-01`), getMonthDayCount(yearMonth));

/** Oldest first, ending today. */
export const selectLastSevenDayTotals = (state: RootState): DayTotal[] =>
  selectDayTotals(state, getDayIndex(selectToday(state)) - DAYS_PER_WEEK + 1, DAYS_PER_WEEK);

/**
 * `weekCount` weeks, oldest first, ending with the current week. `firstWeekday` is 0 for Sunday to
 * 6 for Saturday, like `weekStartsOn` in date-fns.
 */
export const selectWeeklyTotals = createSelector(
  [
    selectPracticeDays,
    selectToday,
    (_state: RootState, firstWeekday: number) => firstWeekday,
    (_state: RootState, _firstWeekday: number, weekCount: number) => weekCount,
  ],
  (practiceDays, today, firstWeekday, weekCount): WeekTotal[] => {
    const currentWeekIndex = getWeekStartIndex(getDayIndex(today), firstWeekday);
    const firstDayIndex = currentWeekIndex - (weekCount - 1) * DAYS_PER_WEEK;
    return getPeriodTotals(practiceDays, firstDayIndex, weekCount, DAYS_PER_WEEK);
  },
);

/** The statistics that filing the pending session would give. */
export const selectStatisticsWithPending = createSelector(
  [selectStatistics, selectHistory, (state: RootState) => state.pending.session, selectToday],
  (statistics, history, session, today): Statistics =>
    session
      ? getStatistics(getHistoryPracticeDays(appendSession(history, session, null)), today)
      : statistics,
);

export const selectCurrentStreakWithPending = (state: RootState): number =>
  selectStatisticsWithPending(state).currentStreak;

/** Today, unless a session is pending: that session keeps its own date after midnight. */
export const selectPracticeDate = (state: RootState): LocalDate =>
  state.pending.session?.localDate ?? selectToday(state);

/** Punches on the date of `selectPracticeDate`, including those of the pending session. */
export function selectTotalWithPending(state: RootState): number {
  const pendingCount = state.pending.session?.correctedCount ?? 0;
  return selectTotalOnDate(state, selectPracticeDate(state)) + pendingCount;
}

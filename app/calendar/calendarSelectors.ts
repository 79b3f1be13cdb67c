import { createSelector } from '@reduxjs/toolkit';

import { getYearMonth } from '@/lib/history/localDate';
import { type MonthRange, MONTHS_PER_YEAR, shiftMonth } from '@/lib/history/monthGrid';
import { sumCorrectedCounts } from '@/lib/history/records';
import type { YearMonth } from '@/lib/history/types';
import type { RootState } from '@/store/createStore';
import { selectToday } from '@/store/today';

/** In order. Unlike the statistics, this includes a session whose count was edited to 0. */
const selectMonthsWithSessions = createSelector([(state: RootState) => state.history], (history) =>
  Object.keys(history)
    .filter((yearMonth) => history[yearMonth]?.sessions.length)
    .sort(),
);

export const selectHasSessions = (state: RootState): boolean =>
  selectMonthsWithSessions(state).length > 0;

/** The past year, extended to cover every session. Travel west can leave one in the next month. */
export const selectMonthRange = createSelector(
  [selectMonthsWithSessions, selectToday],
  (monthsWithSessions, today): MonthRange => {
    const currentMonth = getYearMonth(today);
    const yearAgo = shiftMonth(currentMonth, -MONTHS_PER_YEAR);
    const months = [...monthsWithSessions, yearAgo, currentMonth].sort();
    return { first: months[0] as YearMonth, last: months[months.length - 1] as YearMonth };
  },
);

export const selectMonthTotal = (state: RootState, yearMonth: YearMonth): number =>
  sumCorrectedCounts(state.history[yearMonth]?.sessions ?? []);

import type { DayTotal } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectDayTotal, selectPracticeDate } from '@/store/statistics';

/** The filed total and the goal of the day on which the session started, also after midnight. */
export function useSessionDay(): DayTotal {
  return useAppSelector((state) => selectDayTotal(state, selectPracticeDate(state)));
}

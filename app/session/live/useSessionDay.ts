import type { DayTotal } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectPendingSession } from '@/store/pendingSession';
import { selectDayTotal } from '@/store/statistics';
import { selectToday } from '@/store/today';

/** The filed total and the goal of the day on which the session started, also after midnight. */
export function useSessionDay(): DayTotal {
  return useAppSelector((state) =>
    selectDayTotal(state, selectPendingSession(state)?.localDate ?? selectToday(state)),
  );
}

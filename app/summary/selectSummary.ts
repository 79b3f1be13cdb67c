import { createSelector } from '@reduxjs/toolkit';

import type { TitleDefinition } from '@/constants/titles';
import type { Clip, DayTotal, Session } from '@/lib/history/types';
import { selectPendingClip } from '@/store/clips';
import type { RootState } from '@/store/createStore';
import { selectPendingSession } from '@/store/pendingSession';
import { selectDayTotal, selectTotalWithPending } from '@/store/statistics';
import { selectProvisionalTitles } from '@/store/titles';

type Summary = {
  session: Session;
  clip: Clip | null;
  newTitles: TitleDefinition[];
  /** The session's own date, which is yesterday after midnight. It includes the session. */
  day: DayTotal;
};

function selectFiledDayTotal(state: RootState): DayTotal | null {
  const session = selectPendingSession(state);
  return session && selectDayTotal(state, session.localDate);
}

/** Undefined when no session is pending. */
export const selectSummary = createSelector(
  [
    selectPendingSession,
    selectPendingClip,
    selectProvisionalTitles,
    selectFiledDayTotal,
    selectTotalWithPending,
  ],
  (session, clip, newTitles, filedDay, total): Summary | undefined => {
    if (!session || !filedDay) return undefined;
    const day = { ...filedDay, total, goalMet: total >= filedDay.goal };
    return { session, clip, newTitles, day };
  },
);

import { createSelector } from '@reduxjs/toolkit';

import { getYearMonth } from '@/lib/history/localDate';
import { assertIntegerInRange, EDITED_COUNT_RANGE } from '@/lib/history/numberInput';
import { findSession } from '@/lib/history/records';
import type { LocalDate, Session } from '@/lib/history/types';

import { deleteClipFile, selectClipById } from './clips';
import type { AppThunk, RootState } from './createStore';
import { sessionDeleted } from './slices/actions';
import { historySlice } from './slices/history';
import { awardTitles } from './titles';
import { refreshToday } from './today';

const { sessionCountEdited, watchSessionReceived } = historySlice.actions;

export const selectSessionById = createSelector(
  [(state: RootState) => state.history, (_state: RootState, sessionId: string) => sessionId],
  findSession,
);

/** Earliest first. */
export const selectSessionsOnDate = createSelector(
  [
    (state: RootState, localDate: LocalDate) => state.history[getYearMonth(localDate)]?.sessions,
    (_state: RootState, localDate: LocalDate) => localDate,
  ],
  (monthSessions, localDate): Session[] =>
    (monthSessions ?? [])
      .filter((session) => session.localDate === localDate)
      .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt)),
);

export const selectIsSessionDeleted = (state: RootState, sessionId: string): boolean =>
  state.profile.deletedSessionIds.includes(sessionId);

/** Saving the current count again does not mark the session as edited. */
export function editSessionCount(sessionId: string, count: number): AppThunk {
  return (dispatch, getState) => {
    assertIntegerInRange('count', count, EDITED_COUNT_RANGE);
    const session = selectSessionById(getState(), sessionId);
    if (!session || session.correctedCount === count) return;
    dispatch(sessionCountEdited({ session, count }));
    dispatch(awardTitles());
  };
}

export function deleteSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = selectSessionById(getState(), sessionId);
    if (!session) return;
    const clip = selectClipById(getState(), session.clipId);
    dispatch(sessionDeleted(session));
    await dispatch(deleteClipFile(clip));
  };
}

/**
 * Resolves to true when the delivery may be acknowledged: the session is in storage, or is ignored
 * because it has no punches or was deleted. Resolves to false before the load and on a failed write.
 */
export function receiveWatchSession(session: Session): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    const state = getState();
    if (state.runtime.loadStatus !== 'ready') return false;
    const isKnown =
      selectIsSessionDeleted(state, session.id) || selectSessionById(state, session.id);
    if (!isKnown && session.correctedCount > 0) {
      dispatch(refreshToday());
      dispatch(watchSessionReceived(session));
      dispatch(awardTitles());
    }
    return persistence.flush();
  };
}

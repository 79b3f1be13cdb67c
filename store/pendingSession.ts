import { getYearMonth } from '@/lib/history/localDate';
import type { Session } from '@/lib/history/types';

import { deleteClipFile } from './clips';
import type { AppThunk, RootState } from './createStore';
import { selectIsSessionDeleted } from './sessions';
import { pendingSessionDiscarded, pendingSessionFiled } from './slices/actions';
import { pendingSlice } from './slices/pending';
import { awardTitles } from './titles';
import { refreshToday } from './today';

export const selectPendingSession = (state: RootState): Session | null => state.pending.session;

function selectIsFiledOrDeleted(state: RootState, session: Session): boolean {
  const monthSessions = state.history[getYearMonth(session.localDate)]?.sessions ?? [];
  return (
    monthSessions.some(({ id }) => id === session.id) || selectIsSessionDeleted(state, session.id)
  );
}

/**
 * Stores `session` as the pending session, after filing any other. A late checkpoint of a filed or
 * discarded session is ignored. `session.clipId` is ignored too: `attachClip` sets it.
 */
export function checkpointSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    if (selectIsFiledOrDeleted(getState(), session)) return;
    if (selectPendingSession(getState())?.id !== session.id) void dispatch(filePendingSession());
    dispatch(pendingSlice.actions.sessionCheckpointed(session));
  };
}

/**
 * Moves the pending session into the history, or drops it and its clip when it has no punches. The
 * state changes synchronously; the promise covers only the deletion of a file.
 */
export function filePendingSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { session, clip } = getState().pending;
    if (!session) return;
    if (selectIsFiledOrDeleted(getState(), session)) {
      // The app was terminated before the pending row was cleared.
      dispatch(pendingSlice.actions.cleared());
    } else if (session.correctedCount === 0) {
      dispatch(pendingSlice.actions.cleared());
      await dispatch(deleteClipFile(clip));
    } else {
      dispatch(refreshToday());
      dispatch(pendingSessionFiled({ session, clip }));
      dispatch(awardTitles());
    }
  };
}

export function discardPendingSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { session, clip } = getState().pending;
    if (!session) return;
    dispatch(pendingSessionDiscarded(session));
    await dispatch(deleteClipFile(clip));
  };
}

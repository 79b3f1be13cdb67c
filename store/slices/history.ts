import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { getYearMonth } from '@/lib/history/localDate';
import { appendSession } from '@/lib/history/records';
import type { Clip, History, Session } from '@/lib/history/types';

import { allDataReset, backupMerged, pendingSessionFiled, sessionDeleted } from './actions';

const initialState: History = {};

/** Reading the plain state avoids the proxy that Immer creates for each visited month and session. */
function getPlainHistory(state: Draft<History>): History {
  return original(state) ?? state;
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    watchSessionReceived: (state, action: PayloadAction<Session>) =>
      appendSession(getPlainHistory(state), action.payload, null),

    sessionCountEdited(state, { payload }: PayloadAction<{ session: Session; count: number }>) {
      const month = state[getYearMonth(payload.session.localDate)];
      const session = month?.sessions.find(({ id }) => id === payload.session.id);
      if (!session) return;
      session.correctedCount = payload.count;
      session.edited = true;
    },

    /** Adds, replaces or, with null, removes the clip of a filed session. */
    sessionClipSet(state, { payload }: PayloadAction<{ session: Session; clip: Clip | null }>) {
      const month = state[getYearMonth(payload.session.localDate)];
      const session = month?.sessions.find(({ id }) => id === payload.session.id);
      if (!month || !session) return;
      session.clipId = payload.clip?.id ?? null;
      month.clips = month.clips.filter(({ sessionId }) => sessionId !== session.id);
      if (payload.clip) month.clips.push(payload.clip);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(pendingSessionFiled, (state, { payload }) =>
        appendSession(getPlainHistory(state), payload.session, payload.clip),
      )
      .addCase(sessionDeleted, (state, { payload: session }) => {
        const month = state[getYearMonth(session.localDate)];
        if (!month) return;
        month.sessions = month.sessions.filter(({ id }) => id !== session.id);
        month.clips = month.clips.filter(({ sessionId }) => sessionId !== session.id);
      })
      .addCase(backupMerged, (state, { payload }) => ({
        ...getPlainHistory(state),
        ...payload.changedMonths,
      }))
      .addCase(allDataReset, () => initialState),
});

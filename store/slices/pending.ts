import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Clip, Session } from '@/lib/history/types';

import { allDataReset, pendingSessionDiscarded, pendingSessionFiled } from './actions';

/** The session in progress or on the summary screen. */
export type PendingState = { session: Session | null; clip: Clip | null };

const initialState: PendingState = { session: null, clip: null };

export const pendingSlice = createSlice({
  name: 'pending',
  initialState,
  reducers: {
    sessionCheckpointed(state, action: PayloadAction<Session>) {
      state.session = { ...action.payload, clipId: state.clip?.id ?? null };
    },
    clipAttached(state, action: PayloadAction<Clip>) {
      if (!state.session) return;
      state.session.clipId = action.payload.id;
      state.clip = action.payload;
    },
    cleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(pendingSessionFiled, pendingSessionDiscarded, allDataReset),
      () => initialState,
    ),
});

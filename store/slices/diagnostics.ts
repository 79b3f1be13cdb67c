import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { enqueueEvent } from '@/lib/diagnostics/queue';
import type { DiagnosticsEvent } from '@/lib/diagnostics/types';

import { allDataReset } from './actions';
import { profileSlice } from './profile';

const initialState: DiagnosticsEvent[] = [];

export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState,
  reducers: {
    eventQueued: (queue, action: PayloadAction<DiagnosticsEvent>) =>
      enqueueEvent(queue, action.payload),
    eventsAccepted: (queue, { payload: acceptedIds }: PayloadAction<string[]>) =>
      queue.filter(({ id }) => !acceptedIds.includes(id)),
    queueCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileSlice.actions.settingsUpdated, (queue, { payload }) =>
        payload.diagnosticsOptIn === false ? initialState : queue,
      )
      .addCase(allDataReset, () => initialState),
});

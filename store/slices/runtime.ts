import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/lib/history/types';

export type LoadStatus = 'loading' | 'ready' | 'failed';
export type LoadFailureCause = 'unreadable' | 'corrupt' | 'newerVersion';

/** State that is never persisted. */
type RuntimeState = {
  today: LocalDate;
  /** `idle` lasts until the first load starts. */
  loadStatus: 'idle' | LoadStatus;
  loadFailureCause: LoadFailureCause | null;
  hasWriteFailure: boolean;
  isFlushingDiagnostics: boolean;
};

const initialState: RuntimeState = {
  // `createAppStore` replaces this with the clock's date.
  today: '1970-01-01',
  loadStatus: 'idle',
  loadFailureCause: null,
  hasWriteFailure: false,
  isFlushingDiagnostics: false,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    todayChanged(state, action: PayloadAction<LocalDate>) {
      state.today = action.payload;
    },
    loadStarted(state) {
      state.loadStatus = 'loading';
      state.loadFailureCause = null;
    },
    loadSucceeded(state) {
      state.loadStatus = 'ready';
    },
    loadFailed(state, action: PayloadAction<LoadFailureCause>) {
      state.loadStatus = 'failed';
      state.loadFailureCause = action.payload;
    },
    writeFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasWriteFailure = action.payload;
    },
    diagnosticsFlushingChanged(state, action: PayloadAction<boolean>) {
      state.isFlushingDiagnostics = action.payload;
    },
  },
});

import { combineSlices } from '@reduxjs/toolkit';

import { diagnosticsSlice } from './diagnostics';
import { historySlice } from './history';
import { pendingSlice } from './pending';
import { profileSlice } from './profile';
import { runtimeSlice } from './runtime';

export const rootReducer = combineSlices(
  profileSlice,
  historySlice,
  pendingSlice,
  diagnosticsSlice,
  runtimeSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export const PERSISTED_SLICE_NAMES = ['profile', 'history', 'pending', 'diagnostics'] as const;

export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICE_NAMES)[number]>;

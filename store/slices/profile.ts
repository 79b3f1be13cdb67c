import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { appendGoal } from '@/lib/history/goalLog';
import { DEFAULT_SETTINGS } from '@/lib/history/settings';
import type { EarnedTitle, GoalLogEntry, LocalDate, Settings } from '@/lib/history/types';

import { allDataReset, backupMerged, pendingSessionDiscarded, sessionDeleted } from './actions';

/** Only a recent session can be delivered again, so older ids are dropped to bound the row size. */
const MAX_DELETED_SESSION_ID_COUNT = 1_000;

export type ProfileState = {
  settings: Settings;
  goalLog: GoalLogEntry[];
  earnedTitles: EarnedTitle[];
  lastCelebrationDate: LocalDate | null;
  /** Sessions that a watch redelivery or a stale checkpoint must not bring back. */
  deletedSessionIds: string[];
};

const initialState: ProfileState = {
  settings: DEFAULT_SETTINGS,
  goalLog: [],
  earnedTitles: [],
  lastCelebrationDate: null,
  deletedSessionIds: [],
};

function appendDeletedIds(state: ProfileState, sessionIds: readonly string[]): string[] {
  return [...state.deletedSessionIds, ...sessionIds].slice(-MAX_DELETED_SESSION_ID_COUNT);
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    settingsUpdated(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, action.payload);
    },
    dailyGoalSet(state, action: PayloadAction<GoalLogEntry>) {
      state.settings.dailyGoal = action.payload.goal;
      state.goalLog = appendGoal(state.goalLog, action.payload);
    },
    titlesEarned(state, action: PayloadAction<EarnedTitle[]>) {
      state.earnedTitles.push(...action.payload);
    },
    goalCelebrated(state, action: PayloadAction<LocalDate>) {
      state.lastCelebrationDate = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(backupMerged, (state, { payload }) => {
        state.goalLog = payload.goalLog;
        state.earnedTitles = payload.earnedTitles;
        state.settings.shareTitleId = payload.shareTitleId;
      })
      .addCase(allDataReset, (state, { payload }) => ({
        ...initialState,
        deletedSessionIds: appendDeletedIds(state, payload.watchSessionIds),
      }))
      .addMatcher(isAnyOf(sessionDeleted, pendingSessionDiscarded), (state, { payload }) => {
        state.deletedSessionIds = appendDeletedIds(state, [payload.id]);
      }),
});

import { assertIntegerInRange, DAILY_GOAL_RANGE } from '@/lib/history/numberInput';
import type { LocalDate, Settings } from '@/lib/history/types';

import type { AppThunk, RootState } from './createStore';
import { profileSlice } from './slices/profile';
import { refreshToday } from './today';

const { settingsUpdated, dailyGoalSet, goalCelebrated } = profileSlice.actions;

export const selectSettings = (state: RootState): Settings => state.profile.settings;

export const selectLastCelebrationDate = (state: RootState): LocalDate | null =>
  state.profile.lastCelebrationDate;

/** `dailyGoal` is excluded because `setDailyGoal` must also write the goal log. */
export function updateSettings(changes: Partial<Omit<Settings, 'dailyGoal'>>): AppThunk {
  return (dispatch) => {
    dispatch(settingsUpdated(changes));
  };
}

/** Applies from today on; past days keep their goal. */
export function setDailyGoal(goal: number): AppThunk {
  return (dispatch) => {
    assertIntegerInRange('goal', goal, DAILY_GOAL_RANGE);
    dispatch(dailyGoalSet({ localDate: dispatch(refreshToday()), goal }));
  };
}

export function completeOnboarding(goal: number): AppThunk {
  return (dispatch) => {
    dispatch(setDailyGoal(goal));
    dispatch(settingsUpdated({ onboarded: true }));
  };
}

export const markGoalCelebrated = goalCelebrated;

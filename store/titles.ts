import { createSelector } from '@reduxjs/toolkit';

import { getNewTitles, getNextTitle, getTitleProgress } from '@/lib/history/titles';
import type { EarnedTitle } from '@/lib/history/types';

import type { AppThunk, RootState } from './createStore';
import { profileSlice } from './slices/profile';
import { selectStatistics, selectStatisticsWithPending } from './statistics';

/** In the order in which they were earned. */
export const selectEarnedTitles = (state: RootState): EarnedTitle[] => state.profile.earnedTitles;

/** One entry for every title, in the order of `TITLES`. */
export const selectTitleProgress = createSelector(
  [selectStatistics, selectEarnedTitles],
  getTitleProgress,
);

export const selectNextTitle = createSelector([selectTitleProgress], getNextTitle);

/** The titles that filing the pending session would earn. */
export const selectProvisionalTitles = createSelector(
  [selectStatisticsWithPending, selectEarnedTitles],
  getNewTitles,
);

export function awardTitles(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const newTitles = getNewTitles(selectStatistics(getState()), selectEarnedTitles(getState()));
    if (newTitles.length === 0) return;
    const earnedAt = clock.getCurrentDate().toISOString();
    dispatch(
      profileSlice.actions.titlesEarned(newTitles.map(({ id }) => ({ titleId: id, earnedAt }))),
    );
  };
}

import type { LocalDate } from '@/lib/history/types';

import type { AppThunk, RootState } from './createStore';
import { runtimeSlice } from './slices/runtime';

export const selectToday = (state: RootState): LocalDate => state.runtime.today;

/** Reads the date from the clock and returns it. */
export function refreshToday(): AppThunk<LocalDate> {
  return (dispatch, getState, { clock }) => {
    const today = clock.getLocalDate(clock.getCurrentDate());
    if (today !== selectToday(getState())) dispatch(runtimeSlice.actions.todayChanged(today));
    return today;
  };
}

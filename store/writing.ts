import type { AppThunk, RootState } from './createStore';
import { recordDiagnostic } from './diagnostics';
import { runtimeSlice } from './slices/runtime';

const { writeFailureChanged } = runtimeSlice.actions;

export const selectHasWriteFailure = (state: RootState): boolean => state.runtime.hasWriteFailure;

/**
 * Also writes the rows that failed earlier. Resolves to true once every change so far is in
 * storage, and to false on failure or before the load.
 */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}

export function reportWriteResult(isWritten: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectHasWriteFailure(getState()) === !isWritten) return;
    dispatch(writeFailureChanged(!isWritten));
    if (!isWritten) dispatch(recordDiagnostic('storageWriteFailed'));
  };
}

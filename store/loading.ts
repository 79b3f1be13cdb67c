import { deleteUnreferencedClipFiles } from './clips';
import type { AppThunk, RootState } from './createStore';
import { filePendingSession } from './pendingSession';
import { readRowTexts, setRowAside } from './persistence/rowReader';
import { parseRows, SET_ASIDE_KEY_PREFIX } from './persistence/rows';
import { selectSettings } from './settings';
import { diagnosticsSlice } from './slices/diagnostics';
import { runtimeSlice, type LoadFailureCause, type LoadStatus } from './slices/runtime';
import { awardTitles } from './titles';
import { refreshToday } from './today';

const { loadStarted, loadSucceeded, loadFailed } = runtimeSlice.actions;

export const selectLoadStatus = (state: RootState): LoadStatus =>
  state.runtime.loadStatus === 'idle' ? 'loading' : state.runtime.loadStatus;

/** Null unless the load status is `failed`. */
export const selectLoadFailureCause = (state: RootState): LoadFailureCause | null =>
  state.runtime.loadFailureCause;

/** Completes what a termination of the app left unfinished. */
function recoverAfterLoad(hasSetAsideRows: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(refreshToday());
    void dispatch(filePendingSession());
    dispatch(awardTitles());
    if (!selectSettings(getState()).diagnosticsOptIn && getState().diagnostics.length > 0) {
      dispatch(diagnosticsSlice.actions.queueCleared());
    }
    // A row that was set aside may be the only reference to a clip.
    if (!hasSetAsideRows) await dispatch(deleteUnreferencedClipFiles());
  };
}

function loadRows(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, persistence }) => {
    const textsByKey = await readRowTexts(storage).catch(() => null);
    if (!textsByKey) {
      dispatch(loadFailed('unreadable'));
      return;
    }
    const { state, rejectedRows } = parseRows(textsByKey);
    if (rejectedRows.length > 0) {
      const isNewer = rejectedRows.some(({ cause }) => cause === 'newerVersion');
      dispatch(loadFailed(isNewer ? 'newerVersion' : 'corrupt'));
      return;
    }
    const setAsideKeys = Array.from(textsByKey.keys()).filter((key) =>
      key.startsWith(SET_ASIDE_KEY_PREFIX),
    );
    await persistence.start(state, setAsideKeys);
    // Recording becomes possible at `ready`, so the file clean-up must finish first.
    await dispatch(recoverAfterLoad(setAsideKeys.length > 0));
    dispatch(loadSucceeded());
  };
}

/** Never rejects. Does nothing while a load is running or after one has succeeded. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { loadStatus } = getState().runtime;
    if (loadStatus === 'loading' || loadStatus === 'ready') return;
    dispatch(loadStarted());
    await dispatch(loadRows());
  };
}

/**
 * For a load that failed as `corrupt` or `newerVersion`: moves the rejected rows to keys where they
 * are kept, then loads the others. Never rejects; the load status gives the result.
 */
export function setAsideRejectedRows(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, idGenerator }) => {
    if (selectLoadStatus(getState()) !== 'failed') return;
    dispatch(loadStarted());
    try {
      const { rejectedRows } = parseRows(await readRowTexts(storage));
      for (const row of rejectedRows) await setRowAside(storage, row, idGenerator.createUuid());
    } catch {
      // The rows are still in place, and the load below reports the cause.
    }
    await dispatch(loadRows());
  };
}

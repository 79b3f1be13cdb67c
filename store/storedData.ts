import { listSessions } from '@/lib/history/records';

import { deleteUnreferencedClipFiles } from './clips';
import type { AppThunk, RootState } from './createStore';
import { recordDiagnostic } from './diagnostics';
import { filePendingSession } from './pendingSession';
import { readRawRows, readRowTexts, setRowAside } from './persistence/rowReader';
import { parseRows, SET_ASIDE_KEY_PREFIX } from './persistence/rows';
import { selectSettings } from './settings';
import { allDataReset } from './slices/actions';
import { diagnosticsSlice } from './slices/diagnostics';
import { runtimeSlice, type LoadFailureCause, type LoadStatus } from './slices/runtime';
import { awardTitles } from './titles';
import { refreshToday } from './today';

const { loadStarted, loadSucceeded, loadFailed, writeFailureChanged } = runtimeSlice.actions;

export const selectLoadStatus = (state: RootState): LoadStatus =>
  state.runtime.loadStatus === 'idle' ? 'loading' : state.runtime.loadStatus;

/** Null unless the load status is `failed`. */
export const selectLoadFailureCause = (state: RootState): LoadFailureCause | null =>
  state.runtime.loadFailureCause;

export const selectHasWriteFailure = (state: RootState): boolean => state.runtime.hasWriteFailure;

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

/** Shares every stored row as it is. Rejects when the keys cannot be listed or sharing fails. */
export function exportRawData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, fileExchange }) => {
    const text = JSON.stringify({ rows: await readRawRows(storage) }, null, 2);
    await fileExchange.shareJsonFile(`senbon-raw-data-${dispatch(refreshToday())}.json`, text);
  };
}

/** Resolves to true once every change so far is in storage; false on failure or before the load. */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}

/** Every flush also writes the rows that failed earlier. */
export function retryFailedWrites(): AppThunk<Promise<boolean>> {
  return flushWrites();
}

export function reportWriteResult(isWritten: boolean): AppThunk {
  return (dispatch, getState) => {
    if (selectHasWriteFailure(getState()) === !isWritten) return;
    dispatch(writeFailureChanged(!isWritten));
    if (!isWritten) dispatch(recordDiagnostic('storageWriteFailed'));
  };
}

/**
 * Removes every record, row and file; resolves to false when something could not be removed. Only
 * session ids remain, so that the watch cannot deliver a removed session again.
 */
export function resetAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { fileExchange, persistence }) => {
    if (selectLoadStatus(getState()) !== 'ready') return false;
    const watchSessionIds = listSessions(getState().history)
      .filter(({ source }) => source === 'watch')
      .map(({ id }) => id);
    persistence.discardSetAsideRows();
    dispatch(allDataReset({ watchSessionIds }));
    const results = await Promise.all([
      persistence.flush(),
      dispatch(deleteUnreferencedClipFiles()),
      fileExchange.deleteTemporaryFiles().then(
        () => true,
        () => false,
      ),
    ]);
    return results.every(Boolean);
  };
}

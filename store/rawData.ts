import type { AppThunk } from './createStore';
import { readRawRows } from './persistence/rowReader';
import { refreshToday } from './today';

/** Shares every stored row as it is. Rejects when the keys cannot be listed or sharing fails. */
export function exportRawData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, fileExchange }) => {
    const text = JSON.stringify({ rows: await readRawRows(storage) }, null, 2);
    await fileExchange.shareJsonFile(`senbon-raw-data-${dispatch(refreshToday())}.json`, text);
  };
}

import { listSessions } from '@/lib/history/records';

import { deleteUnreferencedClipFiles } from './clips';
import type { AppThunk } from './createStore';
import { selectLoadStatus } from './loading';
import { allDataReset } from './slices/actions';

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

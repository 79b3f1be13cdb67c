import type { AppThunk } from './createStore';
import { SET_ASIDE_KEY_PREFIX } from './persistence/rows';

/** Rejects when the keys cannot be listed. */
export function listSetAsideKeys(): AppThunk<Promise<string[]>> {
  return async (_dispatch, _getState, { storage }) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(SET_ASIDE_KEY_PREFIX));
}

import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { getRows } from './rows';
import { createRowWriter, type RowWriter } from './rowWriter';
import {
  PERSISTED_SLICE_NAMES,
  rootReducer,
  type PersistedState,
  type RootState,
} from '../slices/rootReducer';

export type Persistence = {
  /** Rehydrates the store with validated `state` and enables writing. Call it once. */
  start(state: PersistedState, setAsideKeys: readonly string[]): Promise<void>;
  /** Resolves to true once storage holds the current state; false before `start` or on failure. */
  flush(): Promise<boolean>;
  /** Makes the next write remove the rows that were set aside. */
  discardSetAsideRows(): void;
};

type PersistenceOptions = {
  storage: KeyValueStorage;
  getStore(): Store<RootState>;
  onWriteResult(isWritten: boolean): void;
};

/**
 * redux-persist answers a failed, corrupt or slow read by storing the initial state. It is therefore
 * started only with state that is already validated, and has no path to storage until then.
 */
export function createPersistence({ storage, getStore, onWriteResult }: PersistenceOptions): {
  reducer: Reducer<RootState>;
  persistence: Persistence;
} {
  let loaded: { state: PersistedState; setAsideKeys: readonly string[]; writer: RowWriter } | null =
    null;

  // `deserialize` is a redux-persist option that its type declarations omit.
  const config: PersistConfig<RootState> & { deserialize: boolean } = {
    key: 'root',
    whitelist: [...PERSISTED_SLICE_NAMES],
    timeout: 0,
    // Objects instead of one JSON string let the writer skip unchanged months by reference.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => loaded?.state,
      setItem: async (_key: string, state: PersistedState) => {
        loaded?.writer.setTargetRows(getRows(state));
      },
      removeItem: () => Promise.reject(new Error('purge is unsupported; dispatch resetAllData')),
    },
  };

  async function flushRows(): Promise<boolean> {
    if (!loaded) return false;
    const isWritten = await loaded.writer.writeRows();
    onWriteResult(isWritten);
    return isWritten;
  }

  async function startPersistor(
    state: PersistedState,
    setAsideKeys: readonly string[],
  ): Promise<void> {
    const store = getStore();
    loaded = { state, setAsideKeys, writer: createRowWriter(storage, getRows(state)) };
    const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
      const startingPersistor = persistStore(store, null, () => resolve(startingPersistor));
    });

    // redux-persist defers writes to a timer, and timers stop when the app goes to the background.
    let flushedState = state;
    store.subscribe(() => {
      const currentState = store.getState();
      if (PERSISTED_SLICE_NAMES.every((name) => currentState[name] === flushedState[name])) return;
      flushedState = currentState;
      void persistor.flush();
      void flushRows();
    });
  }

  return {
    // The reducer adds `_persist` itself; the app's types omit it because nothing reads it.
    reducer: persistReducer(config, rootReducer) as unknown as Reducer<RootState>,
    persistence: {
      start: startPersistor,
      flush: flushRows,
      discardSetAsideRows: () => loaded?.writer.markForRemoval(loaded.setAsideKeys),
    },
  };
}

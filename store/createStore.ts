import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { createPersistence, type Persistence } from './persistence/createPersistence';
import type { RootState } from './slices/rootReducer';
import { refreshToday } from './today';
import { reportWriteResult } from './writing';

export type { RootState };

type ThunkServices = Services & { persistence: Persistence };

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** The store holds defaults and writes nothing until `loadStoredData` succeeds. */
export function createAppStore(services: Services): AppStore {
  const { reducer, persistence } = createPersistence({
    storage: services.storage,
    getStore: () => store,
    onWriteResult: (isWritten) => store.dispatch(reportWriteResult(isWritten)),
  });
  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, persistence } },
        // Both development checks traverse the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshToday());
  return store;
}

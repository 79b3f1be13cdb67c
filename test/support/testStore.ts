import { randomUUID } from 'node:crypto';

import { createFakeClipStorage } from '@/dev/fakes/clipStorage';
import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakeStorage } from '@/dev/fakes/storage';
import { createSession } from '@/dev/recordFactories';
import { createStorageRows, type StoredRecords } from '@/dev/storedRecords';
import type { Session } from '@/lib/history/types';
import { systemClock } from '@/services/device/clock';
import type { Services } from '@/services/types';
import { createAppStore, type RootState } from '@/store/createStore';
import { loadStoredData } from '@/store/loading';
import { checkpointSession, filePendingSession } from '@/store/pendingSession';

import { createFakeDiagnosticsSink } from './diagnosticsSink';
import { createFakeFileExchange } from './fileExchange';

export const TODAY = '2026-03-18';

/** A store on `rows` that has not loaded yet, with the services that the store uses. */
export function createTestStore(rows: Record<string, string> = {}, clipFileUris: string[] = []) {
  const clipStorage = createFakeClipStorage();
  const addClipFile = (fileUri: string) => clipStorage.files.set(fileUri, { byteCount: 1 });
  clipFileUris.forEach(addClipFile);
  const clock = {
    ...systemClock,
    date: new Date(`${TODAY}T12:00`),
    getCurrentDate: () => clock.date,
  };
  const services = {
    clock,
    storage: createFakeStorage(rows),
    network: createFakeNetwork(),
    diagnosticsSink: createFakeDiagnosticsSink(),
    idGenerator: { createUuid: randomUUID },
    clipStorage,
    fileExchange: createFakeFileExchange(),
  };
  const { dispatch, getState } = createAppStore(services as unknown as Services);
  return {
    ...services,
    addClipFile,
    getClipFileUris: () => [...clipStorage.files.keys()],
    dispatch,
    getState,
    select: <Args extends unknown[], Result>(
      selector: (state: RootState, ...args: Args) => Result,
      ...args: Args
    ) => selector(getState(), ...args),
    getSharedText: () => services.fileExchange.shareJsonFile.mock.lastCall![1],
  };
}

export type TestStore = ReturnType<typeof createTestStore>;

export async function loadRows(rows: Record<string, string>, clipFileUris: string[] = []) {
  const store = createTestStore(rows, clipFileUris);
  await store.dispatch(loadStoredData());
  await waitForIdle();
  return store;
}

export function loadRecords(records: StoredRecords = {}) {
  return loadRows(
    createStorageRows(records),
    records.clips?.map(({ fileUri }) => fileUri),
  );
}

/** The next launch after `store` was terminated, with the writes that it had completed. */
export async function relaunchStore(store: TestStore) {
  await waitForIdle();
  return loadRows(store.storage.getRows(), store.getClipFileUris());
}

/** Runs every promise callback that is ready, without asking the store to write. */
export function waitForIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createSessionOn(localDate: string, count: number, fields: Partial<Session> = {}) {
  return createSession({ id: randomUUID(), localDate, count, ...fields });
}

export async function saveSession(store: TestStore, session: Session) {
  store.dispatch(checkpointSession(session));
  await store.dispatch(filePendingSession());
  await waitForIdle();
}

import { randomUUID } from 'node:crypto';

import { createFakeNetwork } from '@/dev/fakes/network';
import { createFakeStorage } from '@/dev/fakes/storage';
import { createSession } from '@/dev/recordFactories';
import { createStorageRows, type StoredRecords } from '@/dev/storedRecords';
import type { Session } from '@/lib/history/types';
import { systemClock } from '@/services/device/clock';
import type { PickedFile } from '@/services/fileExchange';
import type { Services } from '@/services/types';
import { createAppStore, type RootState } from '@/store/createStore';
import { loadStoredData } from '@/store/loading';
import { checkpointSession, filePendingSession } from '@/store/pendingSession';

import { createFakeDiagnosticsSink } from '../support/diagnosticsSink';

export const TODAY = '2026-03-18';

/** A store on `rows` that has not loaded yet, with the services that the store uses. */
export function createTestStore(rows: Record<string, string> = {}, clipFileUris: string[] = []) {
  const clipFiles = new Set(clipFileUris);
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
    clipStorage: {
      listFiles: jest.fn(async () => [...clipFiles]),
      deleteFile: jest.fn(async (fileUri: string) => void clipFiles.delete(fileUri)),
    },
    fileExchange: {
      shareJsonFile: jest.fn(async (_fileName: string, _text: string) => {}),
      pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
  };
  const { dispatch, getState } = createAppStore(services as unknown as Services);
  return {
    ...services,
    clipFiles,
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
export async function relaunch(store: TestStore) {
  await waitForIdle();
  return loadRows(store.storage.getRows(), [...store.clipFiles]);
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

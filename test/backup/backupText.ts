import { applyBackup, exportBackup, pickBackup } from '@/store/backup';

import fixture from '../fixtures/backupVersion1.json';
import { type TestStore } from '../support/testStore';

export const fixtureText = JSON.stringify(fixture);
export const replaceFields = (fields: object) => JSON.stringify({ ...fixture, ...fields });

export function pickText(store: TestStore, text: string) {
  const file = { name: 'backup.json', sizeBytes: text.length, readText: async () => text };
  store.fileExchange.pickFile.mockResolvedValueOnce(file);
  return store.dispatch(pickBackup());
}

export async function importText(store: TestStore, text: string) {
  const result = await pickText(store, text);
  if (result.status !== 'ready') throw new Error(`pickBackup gave ${JSON.stringify(result)}`);
  return store.dispatch(applyBackup(result.backup));
}

export async function exportText(store: TestStore) {
  await store.dispatch(exportBackup());
  return store.getSharedText();
}

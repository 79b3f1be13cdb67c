import type { KeyValueStorage } from '@/services/keyValueStorage';

import { KEY_PREFIX, SET_ASIDE_KEY_PREFIX, type RejectedRow } from './rows';

async function listKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Resolves to null when the row cannot be read. */
async function readRowText(storage: KeyValueStorage, key: string): Promise<string | null> {
  const entries = await storage.multiGet([key]).catch(() => []);
  return entries[0]?.[1] ?? null;
}

/** Rejects when a listed row has no value: treating it as absent would later overwrite it. */
export async function readRowTexts(storage: KeyValueStorage): Promise<Map<string, string>> {
  const keys = await listKeys(storage);
  const storedTexts = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  return new Map(
    keys.map((key) => {
      const text = storedTexts.get(key);
      if (typeof text !== 'string') throw new Error(`multiGet returned no value for key ${key}`);
      return [key, text];
    }),
  );
}

/** Reads rows one by one, so that an unreadable row, given as null, does not hide the others. */
export async function readRawRows(
  storage: KeyValueStorage,
): Promise<Record<string, string | null>> {
  const rawRows: Record<string, string | null> = {};
  for (const key of (await listKeys(storage)).sort()) {
    rawRows[key] = await readRowText(storage, key);
  }
  return rawRows;
}

/**
 * Copies `row` to a key that is never loaded or overwritten, then removes the original. If the copy
 * reads back differently, the fault is in reading and the original may be intact, so it stays.
 */
export async function setRowAside(
  storage: KeyValueStorage,
  row: RejectedRow,
  uniqueId: string,
): Promise<void> {
  const copyKey = `${SET_ASIDE_KEY_PREFIX}${row.key}:${uniqueId}`;
  await storage.setItem(copyKey, row.text);
  const isCopyVerified = (await readRowText(storage, copyKey)) === row.text;
  await storage.removeItem(isCopyVerified ? row.key : copyKey);
}

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { KEY_PREFIX, SET_ASIDE_KEY_PREFIX, type RejectedRow } from './rows';

async function listKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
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
    const entries = await storage.multiGet([key]).catch(() => []);
    rawRows[key] = entries[0]?.[1] ?? null;
  }
  return rawRows;
}

/** Copies `row` to a key that is never loaded or overwritten, then removes the original. */
export async function setRowAside(
  storage: KeyValueStorage,
  row: RejectedRow,
  uniqueId: string,
): Promise<void> {
  await storage.setItem(`${SET_ASIDE_KEY_PREFIX}${row.key}:${uniqueId}`, row.text);
  await storage.removeItem(row.key);
}

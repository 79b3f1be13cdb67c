import type { KeyValueStorage } from '@/services/keyValueStorage';

import { serializeRow, type Rows } from './rows';

export type RowWriter = {
  /** Sets the rows that storage should hold; `writeRows` applies them. */
  setTargetRows(rows: Rows): void;
  /** Makes the next `writeRows` remove `keys`. */
  markForRemoval(keys: readonly string[]): void;
  /** Resolves to true once storage holds the target rows, and to false when a write failed. */
  writeRows(): Promise<boolean>;
};

/**
 * Writes only the rows whose data changed by reference, one at a time and in order. A pass stops at
 * the first failure, because each later row relies on the earlier ones; the next pass resumes there.
 */
export function createRowWriter(storage: KeyValueStorage, loadedRows: Rows): RowWriter {
  /** Null marks a row whose stored content is unknown. */
  const storedRows = new Map<string, object | null>(loadedRows);
  let targetRows = loadedRows;
  let lastPass = Promise.resolve(true);
  let isPassQueued = false;

  async function writeChangedRows(): Promise<boolean> {
    isPassQueued = false;
    const rows = targetRows;
    try {
      // Only a reset removes rows. Removing first means that onboarding never shows old records.
      for (const key of Array.from(storedRows.keys())) {
        if (rows.has(key)) continue;
        storedRows.set(key, null);
        await storage.removeItem(key);
        storedRows.delete(key);
      }
      for (const [key, data] of rows) {
        if (storedRows.get(key) === data) continue;
        storedRows.set(key, null);
        await storage.setItem(key, serializeRow(data));
        storedRows.set(key, data);
      }
      return true;
    } catch {
      return false;
    }
  }

  return {
    setTargetRows(rows) {
      targetRows = rows;
    },
    markForRemoval(keys) {
      keys.forEach((key) => storedRows.set(key, null));
    },
    writeRows() {
      if (!isPassQueued) {
        isPassQueued = true;
        lastPass = lastPass.then(writeChangedRows);
      }
      return lastPass;
    },
  };
}

import type { KeyValueStorage } from '@/services/keyValueStorage';

type StorageFaults = {
  /** `stalled` reads wait for `releaseReads`; `corrupt` reads return truncated values. */
  read: 'none' | 'rejected' | 'stalled' | 'corrupt';
  write: 'none' | 'rejected';
  /** Writes beyond this many never take effect or settle, as when the app is terminated. */
  remainingWriteCount: number;
};

export type FakeStorage = KeyValueStorage & {
  /** Change these at any time. */
  faults: StorageFaults;
  /** Every write that took effect, in order; `value` is null for a removal. */
  writes: { key: string; value: string | null }[];
  /** A copy of the contents. Pass it to `createFakeStorage` to model the next launch. */
  getRows(): Record<string, string>;
  releaseReads(): void;
};

/** An in-memory `KeyValueStorage`. Like AsyncStorage, it writes each row atomically. */
export function createFakeStorage(initialRows: Record<string, string> = {}): FakeStorage {
  const rows = new Map(Object.entries(initialRows));
  const faults: StorageFaults = { read: 'none', write: 'none', remainingWriteCount: Infinity };
  const writes: FakeStorage['writes'] = [];
  const stalledReads: (() => void)[] = [];

  async function applyReadFault(): Promise<void> {
    if (faults.read === 'rejected') throw new Error('Injected read failure');
    if (faults.read === 'stalled') await new Promise<void>((resolve) => stalledReads.push(resolve));
  }

  function readValue(key: string): string | null {
    const value = rows.get(key) ?? null;
    return value !== null && faults.read === 'corrupt' ? value.slice(0, value.length / 2) : value;
  }

  async function writeValue(key: string, value: string | null): Promise<void> {
    if (faults.write === 'rejected') throw new Error(`Injected write failure for key ${key}`);
    if (faults.remainingWriteCount === 0) await new Promise<never>(() => undefined);
    faults.remainingWriteCount -= 1;
    if (value === null) rows.delete(key);
    else rows.set(key, value);
    writes.push({ key, value });
  }

  return {
    faults,
    writes,
    getRows: () => Object.fromEntries(rows),
    releaseReads() {
      faults.read = 'none';
      stalledReads.splice(0).forEach((resolve) => resolve());
    },
    async getAllKeys() {
      await applyReadFault();
      return Array.from(rows.keys());
    },
    async multiGet(keys) {
      await applyReadFault();
      return keys.map((key) => [key, readValue(key)] as const);
    },
    setItem: writeValue,
    removeItem: (key) => writeValue(key, null),
  };
}

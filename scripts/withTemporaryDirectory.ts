import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function withTemporaryDirectory(callback: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'senbon-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

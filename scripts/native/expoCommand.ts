import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commandLine';

/** Runs a program of the `expo` package without network access and returns its output. */
export function runExpoProgram(
  program: 'expo' | 'expo-modules-autolinking',
  args: string[],
  workingDirectory: string,
): string {
  return execFileSync(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', program), args, {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function withTemporaryDirectory(callback: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'senbon-'));
  try {
    callback(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

/** Prints each named result, and sets a failing exit code if any is false. */
export function reportResults(heading: string, results: Record<string, boolean>): void {
  for (const [description, hasPassed] of Object.entries(results)) {
    console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${heading}: ${description}`);
    if (!hasPassed) process.exitCode = 1;
  }
}

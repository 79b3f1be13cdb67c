import { execFileSync } from 'node:child_process';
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

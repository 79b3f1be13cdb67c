import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/scripts/commandLine';
import { findChromium } from '@/scripts/findChromium';

const PORT = 8081;

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: path.join(REPOSITORY_DIRECTORY, '.cache/e2e/results'),
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'ja', use: { locale: 'ja-JP' } },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: REPOSITORY_DIRECTORY,
    env: { BROWSER: 'none' },
    port: PORT,
    reuseExistingServer: true,
  },
});

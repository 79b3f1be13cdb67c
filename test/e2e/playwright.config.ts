import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '@/scripts/findChromium';

const PORT = 8081;
const projectDirectory = path.resolve(__dirname, '../..');

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: path.join(projectDirectory, '.cache/e2e/results'),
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
    cwd: projectDirectory,
    env: { BROWSER: 'none' },
    port: PORT,
    reuseExistingServer: true,
  },
});

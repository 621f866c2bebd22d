import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { createEndToEndEnvironment } from './dev/scripts/environment.mjs';

const { API_PORT, PREVIEW_PORT, CHROMIUM_PATH } = createEndToEndEnvironment();
const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  metadata: { apiUrl: `http://127.0.0.1:${API_PORT}` },
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        CHROMIUM_PATH ??
        execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  webServer: {
    command: 'node dev/scripts/start.mjs --e2e',
    url: `${baseURL}/api/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
    stderr: 'ignore',
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});

import { defineConfig } from '@playwright/test';

import endToEndConfig from '../../playwright.config.mjs';
import { rootDirectory } from '../scripts/environment.mjs';

export default defineConfig({
  ...endToEndConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-failures',
  globalSetup: './seedDemo.ts',
  fullyParallel: true,
  timeout: 300_000,
  webServer: { ...endToEndConfig.webServer, cwd: rootDirectory },
});

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../scripts/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results/engine',
  reporter: 'dot',
  timeout: 120_000,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  use: { launchOptions: getChromiumLaunchOptions() },
  projects: [{ name: 'chromium' }, { name: 'webkit', grep: /@webkit/, workers: 1 }],
});

import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testMatch: 'captureScreens.ts',
  outputDir: '../../test-results/screenshots',
  reporter: 'list',
  timeout: 900_000,
});

import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['json', { outputFile: 'build/browser-results.json' }]],
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000 },
});

import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/support/chromium.mjs';
import { PHONE, WORK_DIR } from './support/settings';

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: join(WORK_DIR, 'results'),
  globalSetup: './support/prepare.ts',
  workers: process.env.E2E_DIR ? 1 : '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});

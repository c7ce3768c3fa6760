import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  outputDir: 'test-results/journeys',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: Number(process.env.E2E_WORKERS) || Math.min(availableParallelism(), 4),
  // A journey that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: true,
  reporter: [['list'], ['json', { outputFile: 'test-results/journeys.json' }]],
  use: { launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});

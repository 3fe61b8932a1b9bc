import { defineConfig } from '@playwright/test';

import type { Options } from './e2e/support/fixtures';
import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig<Options>(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 300_000,
  // The times of the sample account's events are relative to the real time.
  use: { hasRealClock: true, deviceScaleFactor: 2 },
  // A phone does not resize, and an open sheet keeps its position, so each viewport has its own run.
  projects: VIEWPORTS.map(viewport => ({
    name: String(viewport.width),
    use: { viewport },
  })),
});

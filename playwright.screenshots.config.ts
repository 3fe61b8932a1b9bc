import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  // A phone does not resize, and an open sheet keeps its position, so each viewport has its own run.
  projects: VIEWPORTS.map(viewport => ({
    name: String(viewport.width),
    use: { viewport },
  })),
});

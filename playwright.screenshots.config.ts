import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});

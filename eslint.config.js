import eslint from '@eslint/js';
import playwright from 'eslint-plugin-playwright';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  // backend/ and mobile/ have their own configurations.
  globalIgnores(['backend/', 'mobile/', 'playwright-report/', 'test-results/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['e2e/**/*.spec.ts'],
    extends: [playwright.configs['flat/recommended']],
    rules: {
      'playwright/expect-expect': 'error',
      'playwright/no-skipped-test': 'error',
      'playwright/no-wait-for-timeout': 'error',
    },
  },
);

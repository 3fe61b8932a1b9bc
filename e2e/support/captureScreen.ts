import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
// The default viewport and colour scheme come last, so that the page ends as it began.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
// Safe-area insets and open sheets animate to a new viewport, and signal no completion.
const LAYOUT_DURATION_MS = 500;

/** Writes `screenshots/<name>.<colorScheme>.<width>.png` for both colour schemes and both phone sizes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => setTimeout(resolve)),
          ),
      );
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}.${colorScheme}.${viewport.width}.png`,
        ),
        animations: 'disabled',
      });
    }
  }
}

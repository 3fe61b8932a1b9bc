import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
// The default colour scheme comes last, so that the page ends as it began.
const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
// The default viewport comes first, because an open sheet does not fully adapt to a resize.
const VIEWPORTS = [DEFAULT_VIEWPORT, { width: 320, height: 568 }];
const IDLE_DURATION_MS = 200;
const IDLE_TIMEOUT_MS = 3_000;

/** Waits until the DOM stops changing. A sheet animates by script, and signals no completion. */
async function waitForIdleLayout(page: Page): Promise<void> {
  const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
  let previousHtml: string;
  let html = await page.content();
  do {
    previousHtml = html;
    await page.waitForTimeout(IDLE_DURATION_MS);
    html = await page.content();
  } while (html !== previousHtml && Date.now() < deadlineMs);
}

/** Writes `screenshots/<name>.<colorScheme>.<width>.png` for both colour schemes and both phone sizes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForIdleLayout(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      // The app renders the new theme in the next frame.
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
  await page.setViewportSize(DEFAULT_VIEWPORT);
}

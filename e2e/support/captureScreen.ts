import path from 'node:path';

import { test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
// The default colour scheme comes last, so that the page ends as it began.
const COLOR_SCHEMES = ['light', 'dark'] as const;
const IDLE_DURATION_MS = 200;
const IDLE_TIMEOUT_MS = 3_000;
// A smaller overflow is only bottom padding.
const MIN_OVERFLOW_PX = 32;
const MAX_SCROLL_COUNT = 10;
const FRAME_DURATION_MS = 16;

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

/** Writes `screenshots/<name>.<colorScheme>.<width>.png` for both colour schemes. */
async function captureColorSchemes(
  page: Page,
  name: string,
  renderFrame: () => Promise<unknown>,
): Promise<void> {
  const width = test.info().project.name;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await renderFrame();
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${width}.png`),
      animations: 'disabled',
    });
  }
}

function captureViewport(page: Page, name: string): Promise<void> {
  return captureColorSchemes(page, name, () =>
    page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => setTimeout(resolve)),
        ),
    ),
  );
}

/** Captures one frame of an animation. The page's clock must be paused. */
export function capturePausedFrame(page: Page, name: string): Promise<void> {
  return captureColorSchemes(page, name, async () => {
    await waitForIdleLayout(page);
    await page.clock.runFor(FRAME_DURATION_MS);
  });
}

/** Returns the scroll view of the top screen or sheet, or null when it has nothing more to show below. */
function findScrollView(minOverflowPx: number): Element | null {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (element) {
    const overflowPx =
      element.scrollHeight - element.clientHeight - element.scrollTop;
    if (
      getComputedStyle(element).overflowY === 'auto' &&
      element.tagName !== 'TEXTAREA' &&
      overflowPx > minOverflowPx
    ) {
      return element;
    }
    element = element.parentElement;
  }
  return null;
}

/** Captures the screen as `name` and, when it scrolls further, also its end as `<name>.end`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForIdleLayout(page);
  await captureViewport(page, name);

  const handle = await page.evaluateHandle(findScrollView, MIN_OVERFLOW_PX);
  const scrollView = handle.asElement();
  if (!scrollView) {
    return;
  }
  const initialScrollTop = await scrollView.evaluate(view => view.scrollTop);
  // A virtualized list grows after each scroll, as it mounts more rows.
  for (let index = 0; index < MAX_SCROLL_COUNT; index += 1) {
    const hasMoved = await scrollView.evaluate(view => {
      const previousScrollTop = view.scrollTop;
      view.scrollTop = view.scrollHeight;
      return view.scrollTop > previousScrollTop;
    });
    if (!hasMoved) {
      break;
    }
    await waitForIdleLayout(page);
  }
  await captureViewport(page, `${name}.end`);
  await scrollView.evaluate((view, scrollTop) => {
    view.scrollTop = scrollTop;
  }, initialScrollTop);
  await waitForIdleLayout(page);
}

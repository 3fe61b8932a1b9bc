import type { Locator, Page } from '@playwright/test';

/** Excludes the preview's notification banner, a button that repeats the text of an Inbox row. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page
    .getByRole('button', { name, exact: true })
    .and(page.locator(':not(.system-banner)'));
}

/** Screens below the top of the stack, and other tabs, stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openFriend(page: Page, name: string): Promise<void> {
  await openTab(page, 'Friends');
  await getButton(page, new RegExp(`^${name}`)).click();
}

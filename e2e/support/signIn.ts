import { expect, type Page } from '@playwright/test';

import type { Api } from './Api';

/** Waits until the code field appears, then types the last code that was sent to `phone`. */
export async function enterLastCode(
  page: Page,
  api: Api,
  phone: string,
): Promise<void> {
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeFocused();
  await codeInput.pressSequentially(await api.getLastCode(phone));
}

export async function signInThroughScreens(
  page: Page,
  api: Api,
  phone: string,
): Promise<void> {
  await page.getByLabel('Your phone number').fill(phone);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await enterLastCode(page, api, phone);
}

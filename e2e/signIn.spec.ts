import type { Page } from '@playwright/test';

import { createPhone, type Api } from './support/Api';
import { expect, test } from './support/fixtures';

async function signInThroughScreens(
  page: Page,
  api: Api,
  phone: string,
): Promise<void> {
  await page.getByLabel('Your phone number').fill(phone);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeFocused();
  await codeInput.pressSequentially(await api.getLastCode(phone));
}

test('acceptance 1: a new account goes through Profile setup to an empty Home', async ({
  api,
  openDevice,
}) => {
  const { page } = await openDevice();

  await signInThroughScreens(page, api, createPhone());
  await page.getByLabel('Your name').fill('Alex Rivera');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(
    page.getByRole('button', { name: 'Add your first friend' }),
  ).toBeVisible();
});

test('a later sign-in leads straight to Home', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const { page } = await openDevice();

  await signInThroughScreens(page, api, member.phone);

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

test('a member who left during Profile setup returns to it', async ({
  openDevice,
}) => {
  const device = await openDevice({ phone: createPhone() });

  await device.launch();

  await expect(device.page.getByLabel('Your name')).toBeVisible();
});

test('the session survives a restart without a connection', async ({
  api,
  openDevice,
}) => {
  const device = await openDevice({ phone: (await api.createMember()).phone });

  await device.setOnline(false);
  await device.launch();

  await expect(
    device.page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
});

import type { Page } from '@playwright/test';

import { createPhone } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function submitPhone(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your phone number').fill(text);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

async function captureError(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, name);
}

test('Welcome', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;

  await page.getByLabel('Your phone number').fill('2025550123');
  await captureScreen(page, 'sign-in/welcome');

  await submitPhone(page, '202555');
  await captureError(page, 'sign-in/welcome-invalid');

  await device.setOnline(false);
  await submitPhone(page, '2025550123');
  await captureError(page, 'sign-in/welcome-offline');

  await page.getByRole('button', { name: /^Country/ }).click();
  await captureScreen(page, 'sign-in/welcome-countries');
});

test('Welcome after a revoked session', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const device = await openDevice({ phone: member.phone });
  const { sessions } = await member.call<{
    sessions: { id: string; isCurrent: boolean }[];
  }>('GET', '/account/sessions');

  await member.call(
    'DELETE',
    `/account/sessions/${sessions.find(session => !session.isCurrent)?.id}`,
  );
  await device.launch();

  await expect(device.page.getByText('You were signed out')).toBeVisible();
  await captureScreen(device.page, 'sign-in/welcome-signed-out');
});

test('Code', async ({ api, openDevice }) => {
  const { page } = await openDevice({ now: new Date() });
  const phone = createPhone();
  const codeInput = page.getByLabel('6-digit code');

  await submitPhone(page, phone);
  await codeInput.fill('481');
  await captureScreen(page, 'sign-in/code');

  const wrongCode =
    (await api.getLastCode(phone)) === '000000' ? '111111' : '000000';
  await codeInput.fill(wrongCode);
  await captureError(page, 'sign-in/code-wrong');

  await page.route('/auth/verify', route =>
    route.fulfill({ status: 400, json: { error: { code: 'code_expired' } } }),
  );
  await codeInput.fill(wrongCode);
  await page.clock.fastForward('10:00');
  await captureError(page, 'sign-in/code-expired');
});

test('Profile setup', async ({ openDevice }) => {
  const device = await openDevice({
    phone: createPhone(),
    settings: { notificationPermission: 'undetermined' },
  });
  const { page } = device;
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await captureScreen(page, 'sign-in/profile-empty');

  await continueButton.click();
  await captureError(page, 'sign-in/profile-invalid');

  await page.getByLabel('Your name').fill('Alex Rivera');
  await page.getByRole('button', { name: 'Birthday, Optional' }).click();
  await device.pickDate('1994-09-23');
  await page.getByRole('switch', { name: 'Share my birthday' }).click();
  await captureScreen(page, 'sign-in/profile-full');

  await device.setOnline(false);
  await continueButton.click();
  await captureError(page, 'sign-in/profile-offline');
});

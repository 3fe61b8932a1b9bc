import type { Page } from '@playwright/test';

import { createPhone, SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { getDateFromToday } from '../support/dates';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maria-Fernanda Wolfeschlegelsteinhausen de la Cruz y Borbón';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

test('settings with the sample account', async ({ openDevice }) => {
  const device = await openDevice({ phone: SAMPLE_PHONE });
  const { page } = device;
  await device.navigate('Settings');
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureScreen(page, 'settings/main');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
  await pressButton(page, 'Cancel');

  await device.navigate('ProfileEdit');
  await captureScreen(page, 'settings/profile');
  await device.navigate('NotificationSettings');
  await captureScreen(page, 'settings/notifications');
  await device.navigate('Privacy');
  await captureScreen(page, 'settings/privacy');
});

test('settings on a break, then offline', async ({ api, openDevice }) => {
  const member = await api.createMember({
    displayName: LONG_NAME,
    remindersPausedUntil: getDateFromToday(14),
  });
  const device = await openDevice({
    phone: member.phone,
    settings: { notificationPermission: 'denied' },
  });
  const { page } = device;
  await device.navigate('Settings');
  await pressButton(page, /^Take a break/);
  await captureScreen(page, 'settings/break');
  await page.keyboard.press('Escape');

  await device.setOnline(false);
  await page.getByRole('switch', { name: 'Let friends find me' }).click();
  await captureScreen(page, 'settings/offline');
  await expect(page.getByRole('alert')).toBeHidden();
  await device.navigate('Devices');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'settings/devices-offline');
  await device.navigate('NotificationSettings');
  await captureScreen(page, 'settings/notifications-denied');
});

test('sign-out with an unsent change', async ({ api, openDevice }) => {
  const member = await api.createMember({ displayName: 'ليلى المنصور' });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.setOnline(false);
  await device.navigate('FriendEdit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await pressButton(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  await device.navigate('Settings');
  await captureScreen(page, 'settings/right-to-left-name');

  await pressButton(page, 'Sign out');
  await page
    .getByRole('alertdialog')
    .getByText('Sign out', { exact: true })
    .click();
  await expect(page.getByText('1 change isn’t synced')).toBeVisible();
  await captureScreen(page, 'settings/sign-out-warning');
});

test('devices, phone change and deletion', async ({ api, openDevice }) => {
  const { phone } = await api.createMember();
  const device = await openDevice({ phone });
  const { page } = device;
  await device.navigate('Devices');
  await expect(page.getByText('This device')).toBeVisible();
  await captureScreen(page, 'settings/devices');
  await pressButton(page, 'Sign out Test client');
  await captureScreen(page, 'settings/device-sign-out');
  await pressButton(page, 'Cancel');

  await device.navigate('PhoneChange');
  await captureScreen(page, 'settings/phone-change');
  await page.getByLabel('New phone number').fill(phone);
  await pressButton(page, 'Send me a code');
  await captureScreen(page, 'settings/phone-change-error');
  await page.getByLabel('New phone number').fill(createPhone());
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your texts')).toBeVisible();
  await captureScreen(page, 'settings/phone-change-code');

  await device.navigate('AccountDeletion');
  await captureScreen(page, 'settings/deletion');
  await pressButton(page, 'Send a code to confirm');
  await expect(page.getByText('Confirm it’s you')).toBeVisible();
  await captureScreen(page, 'settings/deletion-code');
});

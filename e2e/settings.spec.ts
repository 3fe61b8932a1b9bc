import type { Page } from '@playwright/test';

import { createPhone } from './support/Api';
import { getDateFromToday } from './support/dates';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/screens';
import { enterLastCode, signInThroughScreens } from './support/signIn';

async function openSettings(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
}

async function addFriendOffline(device: Device, name: string): Promise<void> {
  const nameField = device.page.getByRole('textbox', { name: 'Name' });
  await device.setOnline(false);
  await getButton(device.page, 'Add your first friend').click();
  await nameField.fill(name);
  await getButton(device.page, 'Save').click();
  await expect(nameField).toBeHidden();
}

/** Returns the dates of the reminders of `category`, earliest first. */
async function getReminderDates(
  device: Device,
  category: 'reachOuts' | 'dates',
): Promise<string[]> {
  return (await device.getReminders(category)).map(({ triggerAtMs }) =>
    new Date(triggerAtMs).toISOString().slice(0, 10),
  );
}

async function getFirstReachOutDate(device: Device): Promise<string> {
  return (await getReminderDates(device, 'reachOuts'))[0];
}

function getMonthDay(date: string): { month: number; day: number } {
  const [, month, day] = date.split('-').map(Number);
  return { month, day };
}

test('acceptance check 12: signing in after a deletion starts an empty account', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addConnect(await member.addFriend({ name: 'Maya Okafor' }));
  const { page } = await openDevice({ phone: member.phone });

  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Send a code to confirm').click();
  await enterLastCode(page, api, member.phone);
  await getButton(page, 'Delete my account').click();
  await signInThroughScreens(page, api, member.phone);
  await page.getByLabel('Your name').fill('Alex Again');
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Add your first friend')).toBeVisible();
});

test('a break stops reach-out reminders on both devices, and date reminders continue', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const dueDate = getDateFromToday(2);
  const birthday = getDateFromToday(5);
  const friendId = await member.addFriend({ name: 'Maya', intervalDays: 2 });
  await member.addSpecialDate(friendId, getMonthDay(birthday));
  const first = await openDevice({ phone: member.phone });
  const second = await openDevice({ phone: member.phone });
  await expect.poll(() => getFirstReachOutDate(second)).toBe(dueDate);

  await openSettings(first.page);
  await getButton(first.page, 'Take a break, Off').click();
  await getButton(first.page, /^For 2 weeks/).click();

  await expect(second.page.getByText('You’re on a break')).toBeVisible();
  for (const device of [first, second]) {
    await expect
      .poll(
        async () =>
          (await getFirstReachOutDate(device)) >= getDateFromToday(14),
      )
      .toBe(true);
    expect(await getReminderDates(device, 'dates')).toContain(birthday);
  }
});

test('ending a break restores reach-out reminders', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember({
    remindersPausedUntil: getDateFromToday(30),
  });
  await member.addFriend({ name: 'Maya', intervalDays: 2 });
  const device = await openDevice({ phone: member.phone });

  await openSettings(device.page);
  await getButton(device.page, /^Take a break, Until/).click();
  await getButton(device.page, 'End break').click();

  await expect
    .poll(() => getFirstReachOutDate(device))
    .toBe(getDateFromToday(2));
});

test('a notification toggle cancels reminders on its own device only', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Maya' });
  const first = await openDevice({ phone: member.phone });
  const second = await openDevice({ phone: member.phone });
  await expect.poll(() => getFirstReachOutDate(first)).toBeDefined();

  await openSettings(first.page);
  await getButton(first.page, 'Notifications, On').click();
  await first.page.getByRole('switch', { name: 'Time to reach out' }).click();

  await expect.poll(() => getReminderDates(first, 'reachOuts')).toEqual([]);
  await expect.poll(() => getFirstReachOutDate(second)).toBeDefined();
});

test('an account switch reaches the other device', async ({
  api,
  openDevice,
}) => {
  const { phone } = await api.createMember();
  const first = await openDevice({ phone });
  const second = await openDevice({ phone });
  const switchOptions = { name: 'Let friends find me' };
  await openSettings(first.page);
  await openSettings(second.page);

  await first.page.getByRole('switch', switchOptions).click();

  await expect(
    second.page.getByRole('switch', switchOptions),
  ).not.toBeChecked();
});

test('signing another device out returns it to Welcome', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.call('POST', '/auth/logout');
  const first = await openDevice({ phone: member.phone });
  const second = await openDevice({ phone: member.phone });

  await openSettings(first.page);
  await getButton(first.page, 'Devices').click();
  await getButton(first.page, /^Sign out (?!this device)/).click();
  await getButton(first.page, 'Sign it out').click();

  await expect(second.page.getByText('You were signed out')).toBeVisible();
});

test('the new number signs in to the same account after a phone change', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const newPhone = createPhone();
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.suspendLongTimers();

  await openSettings(page);
  await getButton(page, 'Phone number').click();
  await page.getByLabel('New phone number').fill(newPhone);
  await getButton(page, 'Send me a code').click();
  await enterLastCode(page, api, newPhone);

  await expect(page.getByText('Your number is changed')).toBeVisible();
  expect((await api.signIn(newPhone)).id).toBe(member.id);
});

test('sign-out warns about an unsent change, and can discard it', async ({
  api,
  openDevice,
}) => {
  const { phone } = await api.createMember();
  const device = await openDevice({ phone });
  const { page } = device;
  await addFriendOffline(device, 'Maya Okafor');

  await device.navigate('Settings');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByText('1 change isn’t synced')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await expect(page.getByLabel('Your phone number')).toBeVisible();
  await device.setOnline(true);
  await signInThroughScreens(page, api, phone);

  await expect(getButton(page, 'Add your first friend')).toBeVisible();
});

import type { Locator } from '@playwright/test';

import { getDateFromToday } from './support/dates';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import type { Member } from './support/Member';
import { getButton } from './support/screens';

const INTERVAL_DAYS = 14;

function addOverdueFriend(
  member: Member,
  name: string,
  overdueDayCount: number,
): Promise<string> {
  return member.addFriend({
    name,
    phone: '+13035550188',
    intervalDays: INTERVAL_DAYS,
    createdDate: getDateFromToday(-INTERVAL_DAYS - overdueDayCount),
  });
}

/** Excludes the tray, whose labels have a comma before the status. */
function getDueRows(device: Device): Locator {
  return getButton(device.page, /[^,] (\d+ days overdue|Due in \d+ days)/);
}

async function logContact(device: Device, note: string): Promise<void> {
  await getButton(device.page, 'Log contact').click();
  await device.page.getByRole('textbox', { name: 'Note' }).fill(note);
  await getButton(device.page, 'Save').click();
  await expect(device.page.getByRole('textbox', { name: 'Note' })).toBeHidden();
}

/** The trigger of the nearest reach-out reminder, as an ISO datetime. */
async function getNextReachOutTime(
  device: Device,
): Promise<string | undefined> {
  const [reminder] = await device.getReminders('reachOuts');
  return reminder && new Date(reminder.triggerAtMs).toISOString();
}

test('acceptance check 3: the friend overdue by 10 days is listed before the friend overdue by 3', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await addOverdueFriend(member, 'Ana Silva', 3);
  await addOverdueFriend(member, 'Zoe Fischer', 10);

  const device = await openDevice({ phone: member.phone });

  await expect(getDueRows(device)).toHaveText([
    /Zoe Fischer.*10 days overdue/,
    /Ana Silva.*3 days overdue/,
  ]);
});

test('acceptance check 10: a contact logged offline survives a restart and reaches the second device', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await addOverdueFriend(member, 'Maya Okafor', 10);
  const firstDevice = await openDevice({ phone: member.phone });
  const secondDevice = await openDevice({ phone: member.phone });
  const unsentLine = firstDevice.page.getByText('Offline · 1 change to send');

  await firstDevice.setOnline(false);
  await logContact(firstDevice, 'Talked on the night train');
  await expect(unsentLine).toBeVisible();
  await firstDevice.launch();
  await expect(unsentLine).toBeVisible();
  await expect(getDueRows(secondDevice)).toHaveText([/10 days overdue/]);
  await firstDevice.setOnline(true);

  await expect(unsentLine).toBeHidden();
  await getButton(secondDevice.page, /Maya Okafor.*Due in/).click();
  await expect(
    getButton(secondDevice.page, /Talked on the night train/),
  ).toBeVisible();
});

test('logging a contact schedules the reach-out reminder at 10:00 local time on the new due date', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await addOverdueFriend(member, 'Maya Okafor', 10);
  // 04:00 UTC is 09:30 in Kolkata, on the same calendar date.
  const device = await openDevice({
    phone: member.phone,
    timeZone: 'Asia/Kolkata',
    now: `${getDateFromToday(0)}T04:00:00Z`,
  });

  await logContact(device, 'Long call');

  await expect
    .poll(() => getNextReachOutTime(device))
    .toBe(`${getDateFromToday(INTERVAL_DAYS)}T04:30:00.000Z`);
});

test('a snooze moves the due date and the reminder', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await addOverdueFriend(member, 'Maya Okafor', 10);
  const device = await openDevice({ phone: member.phone });

  await getButton(device.page, 'Snooze Maya Okafor').click();
  await getButton(device.page, /In 3 days/).click();

  await expect(getDueRows(device)).toHaveText([/Due in 3 days/]);
  await expect
    .poll(() => getNextReachOutTime(device))
    .toBe(`${getDateFromToday(3)}T10:00:00.000Z`);
});

test('the clock button of a row snoozes that friend until a picked date', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await addOverdueFriend(member, 'Maya Okafor', 10);
  await addOverdueFriend(member, 'Ana Silva', 3);
  const device = await openDevice({ phone: member.phone });

  await getButton(device.page, 'Snooze Ana Silva').click();
  await getButton(device.page, 'Pick a date').click();
  await device.pickDate(getDateFromToday(9));

  await expect(getButton(device.page, 'Ana, Due in 9 days')).toBeVisible();
});

test('the permission banner asks for the permission when it is undetermined', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const device = await openDevice({
    phone: member.phone,
    settings: { notificationPermission: 'undetermined' },
  });

  await getButton(device.page, 'Turn on').click();

  await expect(device.page.getByText('Get a gentle nudge')).toBeHidden();
});

test('the permission banner stays until notifications are allowed in the system settings', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const device = await openDevice({
    phone: member.phone,
    settings: { notificationPermission: 'denied' },
  });
  const bannerTitle = device.page.getByText('Notifications are off');
  await expect(bannerTitle).toBeVisible();
  await device.suspendLongTimers();

  await getButton(device.page, 'Notification settings').click();
  await expect(
    device.page.getByText('A phone would open the notification settings.'),
  ).toBeVisible();
  await device.setForeground(false);
  await device.updateSettings({ notificationPermission: 'granted' });
  await device.setForeground(true);

  await expect(bannerTitle).toBeHidden();
});

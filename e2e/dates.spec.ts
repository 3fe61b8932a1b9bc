import type { ScheduledNotification } from '../mobile/src/platform/notifications';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { getButton, openFriend, openTab } from './support/screens';

const JUNE_FIRST = '2027-06-01T12:00:00Z';

async function getNextDateReminder(
  device: Device,
): Promise<ScheduledNotification | undefined> {
  return (await device.getReminders('dates'))[0];
}

async function addBirthday(
  device: Device,
  friendName: string,
  month: string,
  day: string,
): Promise<void> {
  const { page } = device;
  await openFriend(page, friendName);
  await page.getByRole('button', { name: 'Add date' }).click();
  await page
    .getByRole('combobox', { name: 'Month' })
    .selectOption({ label: month });
  await page
    .getByRole('combobox', { name: 'Day' })
    .selectOption({ label: day });
  await page
    .getByRole('combobox', { name: 'Remind me' })
    .selectOption({ label: '3 days before' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Birthday/ })).toBeVisible();
}

test('acceptance check 4: a birthday on 20 June with 3 days of lead time is scheduled for 17 June, 09:00', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Maya Okafor' });
  const device = await openDevice({
    phone: member.phone,
    now: JUNE_FIRST,
    timeZone: 'America/New_York',
  });

  await addBirthday(device, 'Maya Okafor', 'June', '20');

  await expect
    .poll(() => getNextDateReminder(device))
    .toMatchObject({ triggerAtMs: Date.parse('2027-06-17T09:00:00-04:00') });
});

test('acceptance check 5: 29 February is listed as 28 February in a common year', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Maya Okafor' });
  const device = await openDevice({
    phone: member.phone,
    now: '2027-02-20T12:00:00Z',
  });

  await addBirthday(device, 'Maya Okafor', 'February', '29');
  await getButton(device.page, 'Back').click();
  await openTab(device.page, 'Home');

  await expect(
    device.page.getByRole('button', { name: /^Maya’s birthday, 28 February/ }),
  ).toContainText('FEB28');
});

test('the lead time of a shared birthday moves its reminder', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const jun = await api.createMember({
    displayName: 'Jun Lee',
    birthday: '1995-06-20',
    shareBirthday: true,
  });
  const { friendId } = await member.linkWith(jun);
  const device = await openDevice({ phone: member.phone, now: JUNE_FIRST });
  await device.navigate('Friend', { friendId });

  await device.page.getByRole('button', { name: /Shared by Jun/ }).click();
  await device.page.getByRole('radio', { name: '1 week before' }).click();

  await expect
    .poll(() => getNextDateReminder(device))
    .toMatchObject({ triggerAtMs: Date.parse('2027-06-13T09:00:00Z') });
});

test.describe('with a reminder scheduled for 17 June', () => {
  let device: Device;

  test.beforeEach(async ({ api, openDevice }) => {
    const member = await api.createMember();
    const friendId = await member.addFriend({ name: 'Maya Okafor' });
    await member.addSpecialDate(friendId, { month: 6, day: 20, leadDays: 3 });
    device = await openDevice({ phone: member.phone, now: JUNE_FIRST });
    await expect
      .poll(() => getNextDateReminder(device))
      .toMatchObject({ triggerAtMs: Date.parse('2027-06-17T09:00:00Z') });
  });

  test('pressing it opens the friend', async () => {
    const reminder = await getNextDateReminder(device);

    await device.pressNotification(reminder!.target);

    await expect(
      device.page.getByRole('heading', { name: 'Maya Okafor' }),
    ).toBeVisible();
  });

  test('pressing it opens the friend from a cold start', async () => {
    const reminder = await getNextDateReminder(device);

    await device.launchFromNotification(reminder!.target);

    await expect(
      device.page.getByRole('heading', { name: 'Maya Okafor' }),
    ).toBeVisible();
  });

  test('setting the clock back a year schedules the earlier birthday', async () => {
    await device.page.clock.setSystemTime('2026-06-01T12:00:00Z');
    await device.page.clock.fastForward('01:00');

    await expect
      .poll(() => getNextDateReminder(device))
      .toMatchObject({ triggerAtMs: Date.parse('2026-06-17T09:00:00Z') });
  });
});

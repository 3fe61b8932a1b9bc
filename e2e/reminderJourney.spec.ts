import type { ScheduledNotification } from '../mobile/src/platform/notifications';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/screens';

const END_TIME_MS = Date.parse('2027-04-11T00:00:00Z');

async function getNextReminder(device: Device): Promise<ScheduledNotification> {
  const [reminder] = await device.getScheduledNotifications();
  if (!reminder) {
    throw new Error('No reminder is scheduled');
  }
  return reminder;
}

/** Moves the clock to the trigger of `reminder`, and starts the app from its notification. */
async function openReminder(
  device: Device,
  reminder: ScheduledNotification,
): Promise<void> {
  await device.page.clock.setSystemTime(reminder.triggerAtMs);
  await device.launchFromNotification(reminder.target);
  await expect(getButton(device.page, 'Log contact')).toBeVisible();
  await expect.poll(() => device.getScheduledNotifications()).not.toEqual([]);
}

async function logContact(device: Device): Promise<void> {
  const previousSchedule = await device.getScheduledNotifications();
  await getButton(device.page, 'Log contact').click();
  await getButton(device.page, 'Save').click();
  await expect(getButton(device.page, 'Save')).toBeHidden();
  await expect
    .poll(() => device.getScheduledNotifications())
    .not.toEqual(previousSchedule);
}

/** Opens each reminder until END_TIME_MS, and logs a contact for those about `friendName`. Returns their times and titles. */
async function followReminders(
  device: Device,
  friendName: string,
): Promise<string[]> {
  const receivedReminders: string[] = [];
  let reminder = await getNextReminder(device);
  while (reminder.triggerAtMs < END_TIME_MS) {
    const { triggerAtMs, title } = reminder;
    receivedReminders.push(
      `${new Date(triggerAtMs).toISOString().slice(5, 16)} ${title}`,
    );
    await openReminder(device, reminder);
    if (title.endsWith(friendName)) {
      await logContact(device);
    }
    reminder = await getNextReminder(device);
  }
  return receivedReminders;
}

test('over three months, reminders follow each logged contact and repeat weekly for an ignored friend', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const createdDate = '2027-01-11';
  await member.addFriend({ name: 'Maya', intervalDays: 21, createdDate });
  await member.addFriend({ name: 'Sam', intervalDays: 58, createdDate });
  const device = await openDevice({
    phone: member.phone,
    now: '2027-01-11T18:00:00Z',
  });
  await expect.poll(() => device.getScheduledNotifications()).not.toEqual([]);

  const receivedReminders = await followReminders(device, 'Maya');

  expect(receivedReminders).toEqual([
    '02-01T10:00 Time to reach out to Maya',
    '02-22T10:00 Time to reach out to Maya',
    '03-10T10:00 Time to reach out to Sam',
    '03-15T10:00 Time to reach out to Maya',
    '03-20T10:00 A good day to say hello',
    '03-27T10:00 A good day to say hello',
    '04-03T10:00 A good day to say hello',
    '04-05T10:00 Time to reach out to Maya',
    '04-10T10:00 A good day to say hello',
  ]);
});

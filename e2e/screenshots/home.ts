import { SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { getDateFromToday } from '../support/dates';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maria-Fernanda Wolfeschlegelsteinhausen de la Cruz y Borbón';

test('home with the sample account', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await expect(page.getByText('Last time')).toBeVisible();
  await captureScreen(page, 'home/due');

  await page.getByRole('button', { name: 'Snooze Maya Okafor' }).click();
  await captureScreen(page, 'home/snooze');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Log contact' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill(
      'First week went well, her manager is lovely. Planning Lisbon in May.',
    );
  await captureScreen(page, 'home/log-contact');
});

test('home without friends', async ({ api, openDevice }) => {
  const { phone } = await api.createMember();
  const { page } = await openDevice({
    phone,
    settings: { notificationPermission: 'denied' },
  });
  await expect(page.getByText('Who do you miss?')).toBeVisible();
  await captureScreen(page, 'home/empty');
});

test('home with nobody due', async ({ api, openDevice }) => {
  const member = await api.createMember();
  await member.addFriend({
    name: 'Jun Lee',
    createdDate: getDateFromToday(-25),
  });
  await member.addFriend({
    name: 'Sam Ortiz',
    createdDate: getDateFromToday(-9),
  });
  const { page } = await openDevice({
    phone: member.phone,
    settings: { notificationPermission: 'undetermined' },
  });
  await expect(page.getByText('All caught up')).toBeVisible();
  await captureScreen(page, 'home/caught-up');

  await member.call('PATCH', '/account', {
    remindersPausedUntil: getDateFromToday(14),
  });
  await expect(page.getByText('You’re on a break')).toBeVisible();
  await captureScreen(page, 'home/break');
});

test('empty due list', async ({ api, openDevice }) => {
  const device = await openDevice(await api.createMember());
  await device.navigate('DueFriends');
  await expect(device.page.getByText('All caught up')).toBeVisible();
  await captureScreen(device.page, 'home/due-friends-empty');
});

test('home with many friends and extreme texts', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const friendId = await member.addFriend({
    name: LONG_NAME,
    phone: '+13035550188',
  });
  await member.addConnect(friendId, {
    localDate: getDateFromToday(-90),
    note: 'A long story. '.repeat(142),
  });
  const names = [
    'ليلى عبد الرحمن',
    '🌻 Sunny 🌻',
    `Dr ${LONG_NAME}`,
    'Ana Silva',
    'Theo Laurent',
    'Yara Mansour',
  ];
  for (const [index, name] of names.entries()) {
    await member.addFriend({
      name,
      intervalDays: 14,
      createdDate: getDateFromToday(index * 3 - 29),
    });
  }
  const device = await openDevice({ phone: member.phone });
  const { page } = device;

  await device.setOnline(false);
  await page.getByRole('button', { name: `Call ${LONG_NAME}` }).click();
  await page.getByRole('button', { name: /A phone would/ }).click();
  await captureScreen(page, 'home/offline-long-text');

  await page.getByRole('button', { name: 'Show all 7' }).click();
  await page
    .getByRole('button', { name: 'Log today with Yara Mansour' })
    .click();
  await captureScreen(page, 'home/due-friends');

  await page
    .getByRole('button', { name: 'Log today with Theo Laurent' })
    .click();
  await expect(page.getByText('Logged with Theo')).toBeVisible();
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('A long story. '.repeat(150));
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'home/edit-contact');
});

test('unsynced changes', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const createdDate = getDateFromToday(-40);
  const deletedFriendId = await member.addFriend({
    name: 'Maya Okafor',
    createdDate,
  });
  const editedFriendId = await member.addFriend({
    name: 'Sam Ortiz',
    createdDate,
  });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;

  await device.navigate('SyncIssues');
  await captureScreen(page, 'home/sync-issues-empty');
  await page.getByRole('button', { name: 'Done' }).click();

  await device.setOnline(false);
  await page.getByRole('button', { name: 'Log contact' }).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('First week went well. Planning Lisbon in May.');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Snooze Sam Ortiz' }).click();
  await page.getByRole('button', { name: 'In a week' }).click();
  await expect(page.getByText('2 changes to send')).toBeVisible();

  const updatedAt = new Date(Date.now() + 1_000).toISOString();
  await member.call('POST', '/sync/push', {
    changes: [
      {
        entity: 'friend',
        record: { id: deletedFriendId, updatedAt, deletedAt: updatedAt },
      },
      {
        entity: 'friend',
        record: {
          id: editedFriendId,
          updatedAt,
          name: 'Sam Ortiz',
          intervalDays: 30,
          createdDate,
          dueDateOverride: getDateFromToday(2),
        },
      },
    ],
  });
  await device.setOnline(true);
  await expect(page.getByText('2 changes didn’t sync')).toBeVisible();
  await expect(page.getByText('Snoozed until')).toBeHidden();
  await captureScreen(page, 'home/sync-issues-banner');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'home/sync-issues');
});

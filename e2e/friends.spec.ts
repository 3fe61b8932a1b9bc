import type { Page } from '@playwright/test';

import { getDateFromToday } from './support/dates';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { getButton, openFriend, openTab } from './support/screens';

const NOW = '2026-06-15T12:00:00Z';

function getFigure(page: Page, label: string) {
  return page.getByRole('group', { name: label });
}

test('acceptance check 2: a contact today makes a 14-day friend due in 14 days', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({
    name: 'Maya Okafor',
    intervalDays: 14,
    createdDate: '2026-05-01',
  });
  const { page } = await openDevice({ phone: member.phone, now: NOW });
  await openFriend(page, 'Maya Okafor');

  await getButton(page, 'Log contact').click();
  await getButton(page, 'Save').click();

  await expect(getFigure(page, 'Next due')).toContainText('29 Jun');
  await expect(getFigure(page, 'Last contact')).toContainText('Today');
});

test('an added friend appears on the second device', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const { page } = await openDevice({ phone: member.phone });
  const { page: secondPage } = await openDevice({ phone: member.phone });
  await openTab(page, 'Friends');

  await getButton(page, 'Add friend').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bríd Murphy');
  await page.getByLabel('Phone number').pressSequentially('3035550199');
  await page.getByRole('radio', { name: '2 weeks' }).click();
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: 'Bríd Murphy' }),
  ).toBeVisible();
  await openTab(secondPage, 'Friends');
  await expect(getButton(secondPage, /^Bríd Murphy/)).toContainText(
    'Due in 14 days',
  );
});

test('a second friend with the same number leads to the first', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Maya Okafor', phone: '+13035550199' });
  const { page } = await openDevice({ phone: member.phone });
  await openTab(page, 'Friends');
  await getButton(page, 'Add friend').click();

  await page.getByLabel('Phone number').fill('\u202d+1 303 555 0199\u202c');
  await getButton(page, /Already has this number/).click();
  await getButton(page, 'Discard').click();

  await expect(
    page.getByRole('heading', { name: 'Maya Okafor' }),
  ).toBeVisible();
});

test('an edit shows in the list', async ({ api, openDevice }) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Maya Okafor' });
  const { page } = await openDevice({ phone: member.phone });
  await openFriend(page, 'Maya Okafor');

  await getButton(page, 'Edit friend').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Chen');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Days between catch-ups').fill('10');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Maya Chen/)).toContainText('Due in 10 days');
});

test('an archived friend moves to the Archived filter', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Owen Price' });
  const { page } = await openDevice({ phone: member.phone });
  await openFriend(page, 'Owen Price');

  await getButton(page, 'More').click();
  await getButton(page, /^Archive/).click();
  await expect(getButton(page, 'Unarchive')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('radio', { name: 'All', exact: true }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Archived 1' }).click();
  await expect(getButton(page, /^Owen Price/)).toBeVisible();
});

test('a deleted friend leaves both devices, with their reminders', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const friendId = await member.addFriend({ name: 'Maya Okafor' });
  await member.addConnect(friendId, { localDate: getDateFromToday(-1) });
  const device = await openDevice({ phone: member.phone });
  const secondDevice = await openDevice({ phone: member.phone });
  await expect
    .poll(() => secondDevice.getScheduledNotifications())
    .not.toEqual([]);
  await openFriend(secondDevice.page, 'Maya Okafor');
  await openFriend(device.page, 'Maya Okafor');

  await getButton(device.page, 'Edit friend').click();
  await getButton(device.page, 'Delete friend').click();
  await expect(device.page.getByRole('alertdialog')).toContainText(
    '1 logged contact',
  );
  await getButton(device.page, 'Delete').click();

  await expect(getButton(device.page, 'Add a friend')).toBeVisible();
  await expect(
    secondDevice.page.getByText('No longer on your list'),
  ).toBeVisible();
  await expect.poll(() => device.getScheduledNotifications()).toEqual([]);
  await expect.poll(() => secondDevice.getScheduledNotifications()).toEqual([]);
});

test.describe('with contacts on 10 June and 1 June, and a 30-day interval', () => {
  const contactTest = test.extend<{ device: Device }>({
    device: async ({ api, openDevice }, use) => {
      const member = await api.createMember();
      const friendId = await member.addFriend({
        name: 'Jun Lee',
        createdDate: '2026-01-01',
      });
      await member.addConnect(friendId, { localDate: '2026-06-10' });
      await member.addConnect(friendId, { localDate: '2026-06-01' });
      const device = await openDevice({ phone: member.phone, now: NOW });
      await openFriend(device.page, 'Jun Lee');
      await use(device);
    },
  });

  contactTest('a backdated contact leaves the due date', async ({ device }) => {
    const { page } = device;

    await getButton(page, 'Log contact').click();
    await getButton(page, 'Date, Today').click();
    await device.pickDate('2026-05-01');
    await getButton(page, 'Save').click();

    await expect(getFigure(page, 'Catch-ups')).toContainText('3');
    await expect(getFigure(page, 'Next due')).toContainText('10 Jul');
  });

  contactTest(
    'deleting the latest contact moves the due date back',
    async ({ device: { page } }) => {
      await getButton(page, 'Call · 10 Jun').click();
      await getButton(page, 'Delete contact').click();
      await getButton(page, 'Delete').click();

      await expect(getFigure(page, 'Next due')).toContainText('1 Jul');
    },
  );

  contactTest(
    'a later date, set in the full log, moves the due date',
    async ({ device }) => {
      const { page } = device;
      await getButton(page, 'See all').click();

      await getButton(page, 'Call · 1 Jun').click();
      await getButton(page, 'Date, 1 Jun').click();
      await device.pickDate('2026-06-12');
      await getButton(page, 'Save').click();

      await expect(getButton(page, 'Call · 12 Jun')).toBeVisible();
      await getButton(page, 'Back').click();
      await expect(getFigure(page, 'Next due')).toContainText('12 Jul');
    },
  );
});

test('search finds names, numbers and notes, whatever the case and accents', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  await member.addFriend({ name: 'Łukasz Nowak' });
  await member.addFriend({ name: 'Bríd Murphy', phone: '+13035550199' });
  await member.addConnect(await member.addFriend({ name: 'Jun Lee' }), {
    note: 'Moving to Málaga',
  });
  const { page } = await openDevice({ phone: member.phone });
  await openTab(page, 'Friends');
  const rows = getButton(page, /^(Łukasz|Bríd|Jun) /);

  const expectedRowByQuery = {
    LUKASZ: /Łukasz Nowak/,
    brid: /Bríd Murphy/,
    malaga: /Jun Lee.*Moving to Málaga/,
    '555-0199': /Bríd Murphy/,
  };
  for (const [query, expectedRow] of Object.entries(expectedRowByQuery)) {
    await page.getByRole('searchbox').fill(query);
    await expect(rows).toHaveText([expectedRow]);
  }
});

import type { Page } from '@playwright/test';

import type { Friend } from '../mobile/src/types/api';
import { expect, test } from './support/fixtures';
import type { Member } from './support/Member';
import { getButton } from './support/screens';
import { createEntries } from './support/transfer';

async function pullFriends(member: Member): Promise<Friend[]> {
  const { changes } = await member.call<{
    changes: { entity: string; record: Friend }[];
  }>('GET', '/sync/pull');
  return changes
    .filter(({ entity }) => entity === 'friend')
    .map(({ record }) => record);
}

async function importEveryone(page: Page) {
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: /^Continue with/ }).click();
  await getButton(page, /^Add \d+ friends/).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

test('importing 80 contacts takes no typing, and at most 3 fall due on any day', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const { page } = await openDevice({
    phone: member.phone,
    settings: {
      addressBookPermission: 'undetermined',
      addressBookEntries: createEntries(80),
    },
  });

  await page.getByRole('button', { name: 'Choose from contacts' }).click();
  await page.getByRole('button', { name: 'Show my contacts' }).click();
  await importEveryone(page);

  await expect.poll(() => pullFriends(member)).toHaveLength(80);
  const dueDates = (await pullFriends(member)).map(
    friend => friend.dueDateOverride,
  );
  const dailyCounts = dueDates.map(
    date => dueDates.filter(otherDate => otherDate === date).length,
  );
  expect(Math.max(...dailyCounts)).toBeLessThanOrEqual(3);
});

test('importing twice adds nobody', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const device = await openDevice({
    phone: member.phone,
    settings: {
      addressBookPermission: 'granted',
      addressBookEntries: createEntries(3),
    },
  });
  const { page } = device;
  await device.navigate('ContactImport');
  await importEveryone(page);

  await device.navigate('ContactImport');

  await expect(page.getByText('on your list', { exact: true })).toHaveCount(3);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a denied permission points to the settings, and the list appears on return', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const device = await openDevice({
    phone: member.phone,
    settings: {
      addressBookPermission: 'undetermined',
      addressBookPermissionResponse: 'denied',
    },
  });
  const { page } = device;
  await device.navigate('ContactImport');
  await page.getByRole('button', { name: 'Show my contacts' }).click();
  await expect(page.getByText('Contacts are off')).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await device.setForeground(false);
  await device.updateSettings({ addressBookPermission: 'granted' });
  await device.setForeground(true);

  await expect(
    page.getByRole('checkbox', { name: /Ben Carter/ }),
  ).toBeVisible();
});

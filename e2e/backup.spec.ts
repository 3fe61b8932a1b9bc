import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton } from './support/screens';
import { chooseFile, exportFile, VERSION_1_TEXT } from './support/transfer';

async function openBackup(page: Page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Backup' }).click();
}

/** The exported records, without the account and the times of the last edit. */
function parseRecords(text: string): unknown {
  return JSON.parse(text, (key, value) =>
    ['user', 'updatedAt'].includes(key) ? undefined : value,
  ).records;
}

test('an offline export restores into a new account and reaches its second device', async ({
  api,
  openDevice,
}) => {
  const ada = await api.createMember();
  const friendId = await ada.addFriend({ name: 'Tomás Beltrán' });
  await ada.addConnect(friendId, { mood: 4, note: 'Ramen 🍜' });
  await ada.addSpecialDate(friendId, { month: 2, day: 29 });
  await ada.addBorrowing(friendId, { amountMinor: 4250, currency: 'EUR' });
  await ada.addLoveRec(friendId, { title: 'Piranesi' });
  const source = await openDevice({ phone: ada.phone });
  await source.setOnline(false);
  await openBackup(source.page);
  const text = await exportFile(source.page);
  const { phone } = await api.createMember();
  const target = await openDevice({ phone });
  const secondDevice = await openDevice({ phone });

  await openBackup(target.page);
  await chooseFile(target.page, text);
  await target.page.getByRole('button', { name: 'Restore 5 items' }).click();

  await expect(target.page.getByText('It’s all back')).toBeVisible();
  await openBackup(secondDevice.page);
  await expect
    .poll(async () => parseRecords(await exportFile(secondDevice.page)))
    .toEqual(parseRecords(text));
});

test('a truncated file is rejected, and an intact copy can be chosen next', async ({
  api,
  openDevice,
}) => {
  const { phone } = await api.createMember();
  const { page } = await openDevice({ phone });
  await openBackup(page);

  await chooseFile(page, VERSION_1_TEXT.slice(0, 900));
  await expect(page.getByText('That backup is damaged')).toBeVisible();
  await chooseFile(page, VERSION_1_TEXT);

  await expect(
    page.getByRole('button', { name: 'Restore 9 items' }),
  ).toBeVisible();
});

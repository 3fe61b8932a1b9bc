import type { Page } from '@playwright/test';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function recommendBook(device: Device, friendId: string): Promise<void> {
  const { page } = device;
  await device.navigate('Friend', { friendId });
  await page.getByRole('button', { name: 'Add love or rec' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Piranesi');
  await page.getByRole('switch', { name: 'Share with Jun' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

function getBookRow(page: Page, group: 'Mine' | 'Theirs') {
  return page
    .getByRole('group', { name: group })
    .getByRole('button', { name: /^Piranesi/ });
}

test('acceptance check 11: filtering 3 given and 2 received recommendations for received shows 2', async ({
  api,
  openDevice,
}) => {
  const member = await api.createMember();
  const friendId = await member.addFriend({ name: 'Maya Okafor' });
  for (const title of ['Piranesi', 'Past Lives', 'Blue Train']) {
    await member.addLoveRec(friendId, { title, direction: 'given' });
  }
  for (const title of ['Aftersun', 'Pachinko']) {
    await member.addLoveRec(friendId, { title, direction: 'received' });
  }
  const { page } = await openDevice({ phone: member.phone });
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('button', { name: /^Loves/ }).click();
  const rows = page.getByRole('button', { name: /Recommended (to|by) Maya/ });
  await expect(rows).toHaveCount(5);

  await page.getByRole('radio', { name: 'Received 2' }).click();

  await expect(rows).toHaveText([/Pachinko/, /Aftersun/]);
});

test.describe('between linked members', () => {
  let sender: Device;
  let recipient: Device;
  let link: { friendId: string; otherFriendId: string };

  test.beforeEach(async ({ api, openDevice }) => {
    const ada = await api.createMember({ displayName: 'Ada Park' });
    const jun = await api.createMember({ displayName: 'Jun Lee' });
    link = await ada.linkWith(jun);
    sender = await openDevice({ phone: ada.phone });
    recipient = await openDevice({ phone: jun.phone });
  });

  test('a shared recommendation opens from the Inbox with its direction reversed', async () => {
    await recommendBook(sender, link.friendId);

    await recipient.page.getByRole('tab', { name: /^Inbox/ }).click();
    await recipient.page
      .locator('#root')
      .getByRole('button', { name: /Ada shared “Piranesi”/ })
      .click();

    await expect(
      recipient.page.getByText('Book · Recommended by Ada'),
    ).toBeVisible();
  });

  test('a recommendation shared offline arrives after reconnecting', async () => {
    await recipient.navigate('Friend', { friendId: link.otherFriendId });
    await sender.setOnline(false);
    await recommendBook(sender, link.friendId);
    await expect(getBookRow(sender.page, 'Mine')).toContainText('not sent yet');

    await sender.setOnline(true);

    await expect(getBookRow(recipient.page, 'Theirs')).toBeVisible();
  });

  test('an edit reaches the copy without the sender’s status', async () => {
    await recommendBook(sender, link.friendId);
    await recipient.navigate('Friend', { friendId: link.otherFriendId });
    await getBookRow(recipient.page, 'Theirs').click();
    await recipient.page.getByRole('radio', { name: 'Tried' }).click();

    await getBookRow(sender.page, 'Mine').click();
    await sender.page.getByRole('radio', { name: 'Liked' }).click();
    await sender.page
      .getByRole('textbox', { name: 'Note' })
      .fill('Mind the tides');
    await sender.page.getByRole('button', { name: 'Save' }).click();

    await expect(recipient.page.getByText('Mind the tides')).toBeVisible();
    await expect(
      recipient.page.getByRole('radio', { name: 'Tried' }),
    ).toBeChecked();
    await expect(getBookRow(sender.page, 'Mine')).toContainText('liked');
  });

  test('switching Share off leaves the copy unlinked', async () => {
    await recommendBook(sender, link.friendId);
    await recipient.navigate('Friend', { friendId: link.otherFriendId });
    await expect(getBookRow(recipient.page, 'Theirs')).toContainText('shared');

    await getBookRow(sender.page, 'Mine').click();
    await sender.page.getByRole('switch', { name: 'Share with Jun' }).click();
    await sender.page.getByRole('button', { name: 'Save' }).click();

    await expect(getBookRow(recipient.page, 'Theirs')).toContainText(
      'unlinked',
    );
  });
});

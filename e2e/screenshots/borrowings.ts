import { SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { getDateFromToday } from '../support/dates';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Wolfeschlegelsteinhausenbergerdorff Maximiliana Featherstone';

test('tab', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await page.getByRole('tab', { name: 'Borrowings' }).click();
  await expect(page.getByRole('button', { name: /^Piranesi/ })).toBeVisible();
  await captureScreen(page, 'borrowings/open');

  await page.getByRole('radio', { name: 'Settled' }).click();
  await captureScreen(page, 'borrowings/settled');
});

test('sharing states', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await page.getByRole('tab', { name: 'Borrowings' }).click();
  for (const state of ['confirmed', 'proposed', 'declined']) {
    await page
      .getByRole('button', { name: new RegExp(`, ${state}$`) })
      .first()
      .click();
    await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
    await captureScreen(page, `borrowings/${state}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: /^Piranesi/ }).click();
  await page.getByRole('button', { name: 'Delete borrowing' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'borrowings/delete');
});

test('new borrowing', async ({ openDevice }) => {
  const device = await openDevice({ phone: SAMPLE_PHONE });
  const { page } = device;
  await device.navigate('BorrowingEdit');
  await page.getByRole('button', { name: 'Friend, Choose' }).click();
  await expect(page.getByRole('button', { name: 'New friend' })).toBeVisible();
  await captureScreen(page, 'borrowings/friend-picker');

  await page.getByPlaceholder('Search by name').fill('jun');
  await page.getByRole('button', { name: /^Jun Lee, Linked/ }).click();
  await page.getByRole('button', { name: /^Currency/ }).click();
  await expect(page.getByRole('button', { name: 'Euro, EUR' })).toBeVisible();
  await captureScreen(page, 'borrowings/currency-picker');

  await page.getByRole('button', { name: 'Euro, EUR' }).click();
  await page.getByRole('button', { name: /^Due back/ }).click();
  await device.pickDate(getDateFromToday(20));
  await page.getByLabel('Amount').fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter an amount above 0')).toBeVisible();
  await captureScreen(page, 'borrowings/new');

  await page.getByLabel('Amount').fill('9,999,999,999.999');
  await captureScreen(page, 'borrowings/new-long-amount');
});

test('empty', async ({ api, openDevice }) => {
  const { page } = await openDevice({
    phone: (await api.createMember()).phone,
  });
  await page.getByRole('tab', { name: 'Borrowings' }).click();
  await expect(page.getByText('Who has what?')).toBeVisible();
  await captureScreen(page, 'borrowings/empty');

  await page.getByRole('button', { name: 'Add a borrowing' }).click();
  await page.getByRole('radio', { name: 'Item' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose a friend')).toBeVisible();
  await captureScreen(page, 'borrowings/new-without-friends');
});

test('long content', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const longId = await member.addFriend({ name: LONG_NAME });
  await member.addBorrowing(longId, {
    itemName: 'The complete illustrated history of nearly everything',
    dueDate: getDateFromToday(0),
  });
  await member.addBorrowing(await member.addFriend({ name: 'ليلى حداد' }), {
    amountMinor: 123_456_789,
    currency: 'CHF',
  });
  await member.addBorrowing(await member.addFriend({ name: '🦊🌙' }), {
    amountMinor: 1_234,
    currency: 'KWD',
  });
  const { page } = await openDevice({ phone: member.phone });
  await page.getByRole('tab', { name: 'Borrowings' }).click();
  await expect(
    page.getByRole('button', { name: /^The complete/ }),
  ).toBeVisible();
  await captureScreen(page, 'borrowings/long-content');

  await page.getByRole('radio', { name: 'Borrowed' }).click();
  await captureScreen(page, 'borrowings/no-results');
});

test('proposal and Friend page', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const other = await api.createMember({ displayName: 'Sam Ortiz' });
  const { friendId, otherFriendId } = await member.linkWith(other);
  await member.addBorrowing(friendId, { amountMinor: 2_250, currency: 'EUR' });
  await member.addBorrowing(friendId, {
    itemName: 'Camping stove',
    direction: 'borrowed',
    sharedWithUserId: other.id,
  });
  await member.addBorrowing(friendId, { itemName: 'Tent', status: 'returned' });
  await other.addBorrowing(otherFriendId, {
    itemName: 'Catan',
    dueDate: getDateFromToday(27),
    note: 'With the Seafarers expansion. One blue road is missing already, so don’t worry about it.',
    sharedWithUserId: member.id,
  });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.navigate('Friend', { friendId });
  await page
    .getByRole('button', { name: /^Tent/ })
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'borrowings/friend-section');

  await page.getByRole('button', { name: /Sam lent you/ }).click();
  await expect(page.getByText('Is this right?')).toBeVisible();
  await captureScreen(page, 'borrowings/proposal');
});

test('offline', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const other = await api.createMember({ displayName: 'Sam Ortiz' });
  const { friendId, otherFriendId } = await member.linkWith(other);
  const borrowingId = await member.addBorrowing(friendId, {
    itemName: 'Tent',
    note: 'Two poles. '.repeat(180),
  });
  await other.addBorrowing(otherFriendId, {
    amountMinor: 1_800,
    currency: 'EUR',
    sharedWithUserId: member.id,
  });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.setOnline(false);
  await device.navigate('BorrowingEdit', { borrowingId });
  await expect(page.getByText('Only on your list')).toBeVisible();
  await captureScreen(page, 'borrowings/private');

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('tab', { name: 'Borrowings' }).click();
  await expect(page.getByRole('button', { name: /, unsent$/ })).toBeVisible();
  await captureScreen(page, 'borrowings/unsent');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await captureScreen(page, 'borrowings/inbox-offline');
});

test('not found', async ({ api, openDevice }) => {
  const device = await openDevice({ phone: (await api.createMember()).phone });
  await device.navigate('BorrowingEdit', { borrowingId: crypto.randomUUID() });
  await expect(device.page.getByText('No longer here')).toBeVisible();
  await captureScreen(device.page, 'borrowings/not-found');
});

test('version conflict', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const other = await api.createMember({ displayName: 'Sam Ortiz' });
  const { otherFriendId } = await member.linkWith(other);
  const fields = { currency: 'EUR', sharedWithUserId: member.id };
  const id = await other.addBorrowing(otherFriendId, {
    ...fields,
    amountMinor: 1_800,
  });
  // A notification would cover the header.
  const device = await openDevice({
    phone: member.phone,
    settings: { notificationPermission: 'denied' },
  });
  const { page } = device;
  // Without a socket the device does not learn of the edit until it confirms.
  await page.routeWebSocket(/socket\.io/, () => undefined);
  const pulled = page.waitForResponse('**/sync/pull*');
  await device.launch();
  await pulled;
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await other.addBorrowing(otherFriendId, {
    ...fields,
    id,
    amountMinor: 2_400,
  });
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText(/just changed this/)).toBeVisible();
  await captureScreen(page, 'borrowings/version-conflict');
});

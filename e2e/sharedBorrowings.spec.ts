import type { Borrowing } from '../mobile/src/types/api';
import type { Api } from './support/Api';
import { startBorrowing } from './support/borrowings';
import { getDateFromToday } from './support/dates';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { getButton, openTab, selectOption } from './support/screens';

async function createLinkedMembers(api: Api) {
  const ada = await api.createMember({ displayName: 'Ada Park' });
  const ben = await api.createMember({ displayName: 'Ben Cole' });
  const { friendId } = await ada.linkWith(ben);
  const proposeBorrowing = (fields: Partial<Borrowing>) =>
    ada.addBorrowing(friendId, { ...fields, sharedWithUserId: ben.id });
  return { ada, ben, proposeBorrowing };
}

async function openBorrowing(device: Device, rowName: RegExp): Promise<void> {
  await openTab(device.page, 'Borrowings');
  await getButton(device.page, rowName).click();
}

async function lendItem(
  device: Device,
  friendName: RegExp,
  itemName: string,
): Promise<void> {
  await startBorrowing(device, friendName);
  await selectOption(device.page, 'Item');
  await device.page.getByLabel('What is it?').fill(itemName);
  await getButton(device.page, 'Save').click();
}

async function answerProposal(
  device: Device,
  answer: 'Confirm' | 'Decline',
): Promise<void> {
  await openTab(device.page, 'Inbox');
  await getButton(device.page, answer).click();
  await expect(getButton(device.page, answer)).toBeHidden();
}

test('acceptance check 7: a lent book reaches the Inbox, and both copies are confirmed', async ({
  api,
  openDevice,
}) => {
  const { ada, ben } = await createLinkedMembers(api);
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });

  await lendItem(adaDevice, /^Ben/, 'Piranesi');
  await expect(
    getButton(adaDevice.page, /^Piranesi, Lent to Ben, .*proposed$/),
  ).toBeVisible();
  await openTab(benDevice.page, 'Inbox');
  await expect(
    getButton(benDevice.page, /^Ada lent you “Piranesi”/),
  ).toBeVisible();
  await getButton(benDevice.page, 'Confirm').click();

  await expect(
    getButton(adaDevice.page, /^Piranesi, Lent to Ben, .*confirmed$/),
  ).toBeVisible();
  await openTab(benDevice.page, 'Borrowings');
  await expect(
    getButton(benDevice.page, /^Piranesi, Borrowed from Ada, .*confirmed$/),
  ).toBeVisible();
});

test('a declined borrowing stays only with its creator', async ({
  api,
  openDevice,
}) => {
  const { ada, ben, proposeBorrowing } = await createLinkedMembers(api);
  await proposeBorrowing({ itemName: 'Catan' });
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });

  await answerProposal(benDevice, 'Decline');

  await openTab(adaDevice.page, 'Borrowings');
  await expect(getButton(adaDevice.page, /^Catan, .*declined$/)).toBeVisible();
  await openTab(benDevice.page, 'Borrowings');
  await expect(benDevice.page.getByText('Who has what?')).toBeVisible();
});

test('an edit reaches the other Inbox and phone with the old and new values', async ({
  api,
  openDevice,
}) => {
  const { ada, ben, proposeBorrowing } = await createLinkedMembers(api);
  await proposeBorrowing({ amountMinor: 4_200, currency: 'EUR' });
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });
  await answerProposal(benDevice, 'Confirm');

  await openBorrowing(adaDevice, /^€42.00, .*confirmed$/);
  await adaDevice.page.getByLabel('Amount').fill('45,50');
  await getButton(adaDevice.page, 'Save').click();

  await expect(
    getButton(
      benDevice.page,
      /^Ada changed €45.50.* · Amount: €42.00 → €45.50/,
    ),
  ).toBeVisible();
  await expect
    .poll(() => benDevice.getDisplayedNotifications())
    .toMatchObject([
      { title: 'Ada changed €45.50', body: 'Amount: €42.00 → €45.50' },
    ]);
});

test('Mark returned settles both copies', async ({ api, openDevice }) => {
  const { ada, ben, proposeBorrowing } = await createLinkedMembers(api);
  await proposeBorrowing({ itemName: 'Tent' });
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });
  await answerProposal(benDevice, 'Confirm');

  await openBorrowing(adaDevice, /^Tent, .*confirmed$/);
  await getButton(adaDevice.page, 'Mark returned').click();

  for (const device of [adaDevice, benDevice]) {
    await openTab(device.page, 'Borrowings');
    await selectOption(device.page, 'Settled');
    await expect(getButton(device.page, /^Tent, .*confirmed$/)).toBeVisible();
  }
});

test('a stale due date edit does not reopen a returned borrowing', async ({
  api,
  openDevice,
}) => {
  const { ada, ben, proposeBorrowing } = await createLinkedMembers(api);
  await proposeBorrowing({ itemName: 'Tent', dueDate: getDateFromToday(30) });
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });
  await answerProposal(benDevice, 'Confirm');
  await openBorrowing(adaDevice, /^Tent, .*confirmed$/);
  await adaDevice.setOnline(false);
  await openBorrowing(benDevice, /^Tent, /);
  const returnPushed = benDevice.page.waitForResponse('**/sync/push');
  await getButton(benDevice.page, 'Mark returned').click();
  await returnPushed;

  await getButton(adaDevice.page, /^Due back/).click();
  await adaDevice.pickDate('2199-03-14');
  await getButton(adaDevice.page, 'Save').click();
  await expect(
    getButton(adaDevice.page, /^Tent, .*due 14 Mar 2199/),
  ).toBeVisible();
  await adaDevice.setOnline(true);

  for (const device of [adaDevice, benDevice]) {
    await selectOption(device.page, 'Settled');
    await getButton(device.page, /^Tent, /).click();
    await expect(getButton(device.page, 'Due back, 14 Mar 2199')).toBeVisible();
    await expect(getButton(device.page, 'Reopen')).toBeVisible();
  }
});

test('a borrowing created offline survives a restart and is proposed on reconnect', async ({
  api,
  openDevice,
}) => {
  const { ada, ben } = await createLinkedMembers(api);
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });
  await adaDevice.setOnline(false);

  await lendItem(adaDevice, /^Ben/, 'Cordless drill');
  await expect(
    getButton(adaDevice.page, /^Cordless drill, .*unsent$/),
  ).toBeVisible();
  await adaDevice.launch();
  await adaDevice.setOnline(true);

  await expect
    .poll(() => benDevice.getDisplayedNotifications())
    .toMatchObject([{ title: 'Ada lent you “Cordless drill”' }]);
});

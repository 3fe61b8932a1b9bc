import type { Locator } from '@playwright/test';

import type { Borrowing } from '../mobile/src/types/api';
import type { Api } from './support/Api';
import { getDateFromToday } from './support/dates';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function createLinkedMembers(api: Api) {
  const ada = await api.createMember({ displayName: 'Ada Park' });
  const ben = await api.createMember({ displayName: 'Ben Cole' });
  const { friendId } = await ada.linkWith(ben);
  const proposeBorrowing = (fields: Partial<Borrowing>) =>
    ada.addBorrowing(friendId, { ...fields, sharedWithUserId: ben.id });
  return { ada, ben, proposeBorrowing };
}

function getButton({ page }: Device, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function openTab({ page }: Device, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function selectOption({ page }: Device, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openBorrowing(device: Device, rowName: RegExp): Promise<void> {
  await openTab(device, 'Borrowings');
  await getButton(device, rowName).click();
}

async function startBorrowing(
  device: Device,
  friendName: RegExp,
): Promise<void> {
  await openTab(device, 'Borrowings');
  await getButton(device, 'New borrowing').click();
  await getButton(device, 'Friend, Choose').click();
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: friendName })
    .click();
}

async function lendItem(
  device: Device,
  friendName: RegExp,
  itemName: string,
): Promise<void> {
  await startBorrowing(device, friendName);
  await selectOption(device, 'Item');
  await device.page.getByLabel('What is it?').fill(itemName);
  await getButton(device, 'Save').click();
}

async function answerProposal(
  device: Device,
  answer: 'Confirm' | 'Decline',
): Promise<void> {
  await openTab(device, 'Inbox');
  await getButton(device, answer).click();
  await expect(device.page.getByText(/^(Confirmed|Declined)\./)).toBeVisible();
}

test('acceptance check 6: an amount of 0 blocks Save with an error on the amount', async ({
  api,
  openDevice,
}) => {
  const ada = await api.createMember();
  await ada.addFriend({ name: 'Maya Okafor' });
  const device = await openDevice({ phone: ada.phone });
  await startBorrowing(device, /^Maya/);

  await device.page.getByLabel('Amount').fill('0');
  await getButton(device, 'Save').click();

  await expect(device.page.getByRole('alert')).toHaveText(
    'Enter an amount above 0',
  );
  await expect(device.page.getByLabel('Amount')).toBeFocused();
  await getButton(device, 'Close').click();
  await getButton(device, 'Discard').click();
  await expect(device.page.getByText('Who has what?')).toBeVisible();
});

test('acceptance check 7: a lent book reaches the Inbox, and both copies are confirmed', async ({
  api,
  openDevice,
}) => {
  const { ada, ben } = await createLinkedMembers(api);
  const adaDevice = await openDevice({ phone: ada.phone });
  const benDevice = await openDevice({ phone: ben.phone });

  await lendItem(adaDevice, /^Ben/, 'Piranesi');
  await expect(
    getButton(adaDevice, /^Piranesi, Lent to Ben, .*proposed$/),
  ).toBeVisible();
  await openTab(benDevice, 'Inbox');
  await expect(getButton(benDevice, /^Ada lent you “Piranesi”/)).toBeVisible();
  await getButton(benDevice, 'Confirm').click();

  await expect(
    getButton(adaDevice, /^Piranesi, Lent to Ben, .*confirmed$/),
  ).toBeVisible();
  await openTab(benDevice, 'Borrowings');
  await expect(
    getButton(benDevice, /^Piranesi, Borrowed from Ada, .*confirmed$/),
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

  await openTab(adaDevice, 'Borrowings');
  await expect(getButton(adaDevice, /^Catan, .*declined$/)).toBeVisible();
  await openTab(benDevice, 'Borrowings');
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
  await getButton(adaDevice, 'Save').click();

  await expect(
    getButton(benDevice, /^Ada changed €45.50.* · Amount: €42.00 → €45.50/),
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
  await getButton(adaDevice, 'Mark returned').click();

  for (const device of [adaDevice, benDevice]) {
    await openTab(device, 'Borrowings');
    await selectOption(device, 'Settled');
    await expect(getButton(device, /^Tent, .*confirmed$/)).toBeVisible();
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
  await getButton(benDevice, 'Mark returned').click();
  await returnPushed;

  await getButton(adaDevice, /^Due back/).click();
  await adaDevice.pickDate('2199-03-14');
  await getButton(adaDevice, 'Save').click();
  await expect(getButton(adaDevice, /^Tent, .*due 14 Mar 2199/)).toBeVisible();
  await adaDevice.setOnline(true);

  for (const device of [adaDevice, benDevice]) {
    await selectOption(device, 'Settled');
    await getButton(device, /^Tent, /).click();
    await expect(getButton(device, 'Due back, 14 Mar 2199')).toBeVisible();
    await expect(getButton(device, 'Reopen')).toBeVisible();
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
    getButton(adaDevice, /^Cordless drill, .*unsent$/),
  ).toBeVisible();
  await adaDevice.launch();
  await adaDevice.setOnline(true);

  await expect
    .poll(() => benDevice.getDisplayedNotifications())
    .toMatchObject([{ title: 'Ada lent you “Cordless drill”' }]);
});

test('the reminder is at 10:00 on the due date, and a press opens the borrowing', async ({
  api,
  openDevice,
}) => {
  const ada = await api.createMember();
  await ada.addFriend({ name: 'Maya Okafor' });
  const device = await openDevice({ phone: ada.phone });
  const dueDate = getDateFromToday(5);
  const getReminders = async () =>
    (await device.getScheduledNotifications()).filter(
      ({ category }) => category === 'borrowings',
    );
  await startBorrowing(device, /^Maya/);
  await device.page.getByLabel('Amount').fill('18');
  await getButton(device, /^Due back/).click();
  await device.pickDate(dueDate);
  await getButton(device, 'Save').click();

  await expect
    .poll(getReminders)
    .toMatchObject([
      {
        title: '$18.00 is due back today',
        triggerAtMs: Date.parse(`${dueDate}T10:00:00Z`),
      },
    ]);
  const [reminder] = await getReminders();
  await device.launchFromNotification(reminder!.target);

  await expect(device.page.getByLabel('Amount')).toHaveValue('18.00');
  await expect(getButton(device, 'Mark returned')).toBeVisible();
});

test('a member without friends adds one from the borrowing form', async ({
  api,
  openDevice,
}) => {
  const device = await openDevice({ phone: (await api.createMember()).phone });
  await openTab(device, 'Borrowings');
  await getButton(device, 'Add a borrowing').click();
  await device.page.getByLabel('Amount').fill('12');

  await getButton(device, 'Friend, Add a friend').click();
  await device.page.getByLabel('Name', { exact: true }).fill('Elin Wikström');
  await getButton(device, 'Save').click();
  await expect(getButton(device, 'Friend, Elin Wikström')).toBeVisible();
  await getButton(device, 'Save').click();

  await expect(getButton(device, /^\$12.00, Lent to Elin/)).toBeVisible();
});

import { startBorrowing } from './support/borrowings';
import { getDateFromToday } from './support/dates';
import { expect, test } from './support/fixtures';
import { getButton, openTab } from './support/screens';

test('acceptance check 6: an amount of 0 blocks Save with an error on the amount', async ({
  api,
  openDevice,
}) => {
  const ada = await api.createMember();
  await ada.addFriend({ name: 'Maya Okafor' });
  const device = await openDevice({ phone: ada.phone });
  await startBorrowing(device, /^Maya/);

  await device.page.getByLabel('Amount').fill('0');
  await getButton(device.page, 'Save').click();

  await expect(device.page.getByRole('alert')).toHaveText(
    'Enter an amount above 0',
  );
  await expect(device.page.getByLabel('Amount')).toBeFocused();
  await getButton(device.page, 'Close').click();
  await getButton(device.page, 'Discard').click();
  await expect(device.page.getByText('Who has what?')).toBeVisible();
});

test('the reminder is at 10:00 on the due date', async ({
  api,
  openDevice,
}) => {
  const ada = await api.createMember();
  await ada.addFriend({ name: 'Maya Okafor' });
  const device = await openDevice({ phone: ada.phone });
  const dueDate = getDateFromToday(5);
  await startBorrowing(device, /^Maya/);
  await device.page.getByLabel('Amount').fill('18');
  await getButton(device.page, /^Due back/).click();
  await device.pickDate(dueDate);
  await getButton(device.page, 'Save').click();

  await expect
    .poll(() => device.getReminders('borrowings'))
    .toMatchObject([
      {
        title: '$18.00 is due back today',
        triggerAtMs: Date.parse(`${dueDate}T10:00:00Z`),
      },
    ]);
});

test('a press on the reminder opens the borrowing from a cold start', async ({
  api,
  openDevice,
}) => {
  const ada = await api.createMember();
  await ada.addBorrowing(await ada.addFriend({ name: 'Maya Okafor' }), {
    itemName: 'Tent',
    dueDate: getDateFromToday(5),
  });
  const device = await openDevice({ phone: ada.phone });
  await expect.poll(() => device.getReminders('borrowings')).toHaveLength(1);
  const [reminder] = await device.getReminders('borrowings');

  await device.launchFromNotification(reminder.target);

  await expect(device.page.getByLabel('What is it?')).toHaveValue('Tent');
  await expect(getButton(device.page, 'Mark returned')).toBeVisible();
});

test('a member without friends adds one from the borrowing form', async ({
  api,
  openDevice,
}) => {
  const device = await openDevice({ phone: (await api.createMember()).phone });
  await openTab(device.page, 'Borrowings');
  await getButton(device.page, 'Add a borrowing').click();
  await device.page.getByLabel('Amount').fill('12');

  await getButton(device.page, 'Friend, Add a friend').click();
  await device.page.getByLabel('Name', { exact: true }).fill('Elin Wikström');
  await getButton(device.page, 'Save').click();
  await expect(getButton(device.page, 'Friend, Elin Wikström')).toBeVisible();
  await getButton(device.page, 'Save').click();

  await expect(getButton(device.page, /^\$12.00, Lent to Elin/)).toBeVisible();
});

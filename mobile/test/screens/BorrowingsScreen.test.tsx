import { fireEvent, screen } from '@testing-library/react-native';

import { getCurrentRoute, renderApp } from '../support/renderApp';
import { seedBorrowing, seedFriend } from '../support/seedRecords';
import { createProposal } from '../support/sharedBorrowings';
import { createSignedInDevice } from '../support/testDevice';

async function renderBorrowings(
  ...borrowings: Parameters<typeof seedBorrowing>[2][]
) {
  const device = await createSignedInDevice({ now: new Date(2027, 0, 11, 12) });
  const friendId = await seedFriend(device, { name: 'Maya Chen' });
  for (const fields of borrowings) {
    await seedBorrowing(device, friendId, fields);
  }
  await device.sync();
  await renderApp(device, 'Borrowings');
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /, (Lent to|Borrowed from) / })
    .map(row => row.props.accessibilityLabel ?? row.props['aria-label']);
}

test('offers to add the first borrowing', async () => {
  await renderBorrowings();

  fireEvent.press(screen.getByRole('button', { name: 'Add a borrowing' }));

  expect(await screen.findByText('New borrowing')).toBeOnTheScreen();
});

test('totals the open borrowings for each currency', async () => {
  await renderBorrowings(
    { kind: 'money', amountMinor: 4_200, currency: 'EUR' },
    { kind: 'money', amountMinor: 2_250, currency: 'EUR' },
    { kind: 'money', amountMinor: 3_000, currency: 'JPY' },
    { kind: 'money', amountMinor: 900, currency: 'EUR', status: 'returned' },
    { itemName: 'Tent' },
  );

  expect(
    screen.getByLabelText('You lent: €64.50, ¥3,000, 1 item'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('You borrowed: Nothing')).toBeOnTheScreen();
});

test('lists the earliest due date first, and then the latest date', async () => {
  await renderBorrowings(
    { itemName: 'Drill', date: '2027-01-02' },
    { itemName: 'Stove', date: '2027-01-09' },
    { itemName: 'Tent', date: '2027-01-01', dueDate: '2027-01-31' },
    { itemName: 'Piranesi', date: '2027-01-01', dueDate: '2027-01-04' },
  );

  expect(getRowLabels()).toEqual([
    'Piranesi, Lent to Maya, was due 4 Jan',
    'Tent, Lent to Maya, due 31 Jan',
    'Stove, Lent to Maya, 9 Jan',
    'Drill, Lent to Maya, 2 Jan',
  ]);
});

test('combines the status and direction filters', async () => {
  await renderBorrowings(
    { itemName: 'Drill', direction: 'borrowed' },
    { itemName: 'Stove', direction: 'borrowed', status: 'returned' },
    { itemName: 'Tent', direction: 'lent', status: 'returned' },
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Settled' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Borrowed' }));

  expect(getRowLabels()).toEqual(['Stove, Borrowed from Maya, 11 Jan']);
});

test('explains a filter without results', async () => {
  await renderBorrowings({ direction: 'lent' });

  fireEvent.press(screen.getByRole('radio', { name: 'Borrowed' }));

  expect(
    screen.getByText('You have nothing to give back right now.'),
  ).toBeOnTheScreen();
});

test('shows the sync state on a shared row', async () => {
  const { ada } = await createProposal();

  await renderApp(ada, 'Borrowings');

  expect(screen.getByText('proposed')).toBeOnTheScreen();
});

test('points to the Inbox while a proposal waits', async () => {
  const { ben } = await createProposal();
  await renderApp(ben, 'Borrowings');
  expect(screen.getByText('1 borrowing to confirm')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Review' }));

  await screen.findByRole('button', { name: 'Confirm' });
  expect(getCurrentRoute().name).toBe('Inbox');
});

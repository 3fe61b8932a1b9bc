import { act, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences } from '../../src/store/preferences/preferenceThunks';
import { selectLastUsedCurrency } from '../../src/store/preferences/preferenceSelectors';
import { selectBorrowings } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { createOfflineDeviceWithFriend } from '../support/devicePairs';
import { getBorrowing } from '../support/readRecords';
import { getCurrentRoute, pickDate, renderApp } from '../support/renderApp';
import { seedBorrowing } from '../support/seedRecords';
import {
  enterText,
  pressButton,
  saveAndClose,
  selectOption,
} from '../support/userActions';

const NOW = new Date(2027, 0, 11, 12);

async function renderNewBorrowing() {
  const { device, friendId } = await createOfflineDeviceWithFriend(NOW);
  await renderApp(device, 'BorrowingEdit', { friendId });
  return { device, friendId };
}

async function renderStoredBorrowing(
  fields?: Parameters<typeof seedBorrowing>[2],
) {
  const { device, friendId } = await createOfflineDeviceWithFriend(NOW);
  const borrowingId = await seedBorrowing(device, friendId, fields);
  await renderApp(device, 'BorrowingEdit', { borrowingId });
  return { device, borrowingId };
}

function waitUntilClosed() {
  return waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
}

describe('a new borrowing', () => {
  test('adds a friend under the name that was typed into the friend search', async () => {
    await renderNewBorrowing();
    await pressButton(/^Friend,/);
    await enterText('Search by name', 'Kwame');

    await pressButton('New friend');
    await saveAndClose();

    expect(
      await screen.findByRole('button', { name: 'Friend, Kwame' }),
    ).toBeOnTheScreen();
  });

  test('saves an amount with a decimal comma as minor units', async () => {
    const { device } = await renderNewBorrowing();
    await enterText('Amount', '86,40');

    await saveAndClose();

    expect(getBorrowing(device)).toMatchObject({
      amountMinor: 8_640,
      currency: 'USD',
      itemName: null,
      date: '2027-01-11',
      sharedWithUserId: null,
    });
  });

  test('saves a borrowed item without the amount that was typed before', async () => {
    const { device } = await renderNewBorrowing();
    await enterText('Amount', '0');
    await selectOption('I borrowed');
    await selectOption('Item');
    await enterText('What is it?', '  Camping   stove ');

    await saveAndClose();

    expect(getBorrowing(device)).toMatchObject({
      direction: 'borrowed',
      itemName: 'Camping stove',
      amountMinor: null,
      currency: null,
    });
  });

  test.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above 0'],
    ['10.555', 'USD has only 2 decimals'],
  ])('rejects the amount "%s"', async (amountText, expectedMessage) => {
    const { device } = await renderNewBorrowing();
    await enterText('Amount', amountText);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(device.select(selectBorrowings)).toEqual([]);
  });

  test.each([
    ['blank', ' ', 'Enter what it is'],
    ['too long', 'x'.repeat(121), 'Keep it to 120 characters'],
  ])(
    'rejects an item name that is %s',
    async (_, itemName, expectedMessage) => {
      await renderNewBorrowing();
      await selectOption('Item');
      await enterText('What is it?', itemName);

      await pressButton('Save');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  test('rejects a date later than the due date', async () => {
    await renderNewBorrowing();
    await pressButton(/^Due back/);
    await pickDate('2027-01-15');
    await pressButton(/^Date/);
    await pickDate('2027-01-20');

    await pressButton('Save');

    expect(
      await screen.findByText('It can’t be due back before its date'),
    ).toBeOnTheScreen();
  });

  test('rejects a friend who was deleted while the form was open', async () => {
    const { device, friendId } = await renderNewBorrowing();
    await enterText('Amount', '5');
    await act(() => device.dispatch(deleteRecord('friend', friendId)));

    await pressButton('Save');

    expect(
      await screen.findByText('This friend was deleted. Choose another.'),
    ).toBeOnTheScreen();
  });

  test('starts with the last used currency', async () => {
    const { device, friendId } = await createOfflineDeviceWithFriend(NOW);
    await device.dispatch(updatePreferences({ lastUsedCurrency: 'EUR' }));

    await renderApp(device, 'BorrowingEdit', { friendId });

    expect(
      screen.getByRole('button', { name: 'Currency, EUR' }),
    ).toBeOnTheScreen();
  });

  test('remembers a currency that was found by search', async () => {
    const { device } = await renderNewBorrowing();
    await enterText('Amount', '1500');
    await pressButton(/^Currency/);
    await enterText('Search by name or code', 'japan');
    await pressButton('Japanese Yen, JPY');

    await saveAndClose();

    expect(device.select(selectLastUsedCurrency)).toBe('JPY');
  });
});

describe('a stored borrowing', () => {
  test('Mark returned also saves the edits in the form', async () => {
    const { device } = await renderStoredBorrowing();
    await enterText('Note', 'Came back with a bookmark');

    await pressButton('Mark returned');

    await waitUntilClosed();
    expect(getBorrowing(device)).toMatchObject({
      status: 'returned',
      note: 'Came back with a bookmark',
    });
  });

  test('Undo reverts Mark returned', async () => {
    const { device } = await renderStoredBorrowing();
    await pressButton('Mark returned');

    await pressButton('Undo');

    await waitFor(() => expect(getBorrowing(device).status).toBe('open'));
  });

  test('Reopen opens a returned borrowing', async () => {
    const { device } = await renderStoredBorrowing({ status: 'returned' });

    await pressButton('Reopen');

    await waitUntilClosed();
    expect(getBorrowing(device).status).toBe('open');
  });

  test('removes the due date', async () => {
    const { device } = await renderStoredBorrowing({ dueDate: '2027-01-31' });
    await pressButton('Remove due back');

    await saveAndClose();

    expect(getBorrowing(device).dueDate).toBeNull();
  });

  test('is deleted after a confirmation', async () => {
    const { device } = await renderStoredBorrowing();
    await pressButton('Delete borrowing');

    await pressButton('Delete');

    await screen.findByText('Borrowing deleted');
    expect(device.select(selectBorrowings)).toEqual([]);
  });

  test('merges the form with an edit that arrived while it was open', async () => {
    const { device, borrowingId } = await renderStoredBorrowing();
    await enterText('Note', 'Signed copy');
    await act(() =>
      device.dispatch(
        updateRecord('borrowing', borrowingId, {
          itemName: 'Circe',
          dueDate: '2027-02-01',
        }),
      ),
    );

    await saveAndClose();

    expect(getBorrowing(device)).toMatchObject({
      note: 'Signed copy',
      itemName: 'Circe',
      dueDate: '2027-02-01',
    });
  });

  test('asks before discarding typed text, also after another edit arrived', async () => {
    const { device, borrowingId } = await renderStoredBorrowing();
    await enterText('Note', 'Signed copy');
    await act(() =>
      device.dispatch(
        updateRecord('borrowing', borrowingId, { itemName: 'Circe' }),
      ),
    );

    await pressButton('Close');

    expect(
      await screen.findByRole('button', { name: 'Keep editing' }),
    ).toBeOnTheScreen();
  });

  test('retains typed text but offers no Save after a deletion elsewhere', async () => {
    const { device, borrowingId } = await renderStoredBorrowing();
    await enterText('Note', 'Signed copy');

    await act(() => device.dispatch(deleteRecord('borrowing', borrowingId)));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Signed copy');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

test('explains that a borrowing no longer exists', async () => {
  const { device } = await createOfflineDeviceWithFriend(NOW);

  await renderApp(device, 'BorrowingEdit', { borrowingId: 'deleted-id' });

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

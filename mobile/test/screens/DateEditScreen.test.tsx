import { act, screen } from '@testing-library/react-native';

import { setNotificationToggle } from '../../src/store/preferences/preferenceThunks';
import { selectSpecialDates } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { failNextStatement } from '../support/failStatement';
import { renderApp } from '../support/renderApp';
import { seedFriend, seedSpecialDate } from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import {
  enterText,
  pressButton,
  saveAndClose,
  selectOption,
  selectPickerIndex,
} from '../support/userActions';

// Today is 2026-06-15, 09:00.

async function renderNewDate() {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device);
  await renderApp(device, 'DateEdit', { friendId });
  return { device, friendId };
}

async function renderStoredDate(
  overrides: Parameters<typeof seedSpecialDate>[2] = {},
) {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device);
  const specialDateId = await seedSpecialDate(device, friendId, overrides);
  await renderApp(device, 'DateEdit', { friendId, specialDateId });
  return { device, friendId, specialDateId };
}

describe('a new date', () => {
  test('is a birthday today with 3 days of lead time by default', async () => {
    const { device, friendId } = await renderNewDate();

    await saveAndClose();

    expect(device.select(selectSpecialDates)).toMatchObject([
      {
        friendId,
        kind: 'birthday',
        month: 6,
        day: 15,
        year: null,
        leadDays: 3,
      },
    ]);
  });

  test('accepts a pasted year with spaces and non-ASCII digits', async () => {
    const { device } = await renderNewDate();
    await enterText('Year', ' ١٩٥٨ ');

    await saveAndClose();

    expect(device.select(selectSpecialDates)).toMatchObject([{ year: 1958 }]);
  });

  test.each([
    ['90', 'Enter all four digits, from 1900 to 2200'],
    ['1899', 'Enter all four digits, from 1900 to 2200'],
    ['2027', 'A year of birth can’t be in the future'],
  ])('rejects the year of birth %s', async (year, expectedMessage) => {
    await renderNewDate();
    await enterText('Year', year);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('requires a friend', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device);
    await renderApp(device, 'DateEdit', {});

    await pressButton('Save');

    expect(await screen.findByText('Choose a friend')).toBeOnTheScreen();
  });

  test('cannot be a second birthday', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device);
    await seedSpecialDate(device, friendId);
    await renderApp(device, 'DateEdit', { friendId });
    await selectOption('Birthday');

    await pressButton('Save');

    expect(
      await screen.findByText(/^Maya already has a birthday/),
    ).toBeOnTheScreen();
  });

  test('retains the typed text after a failed save', async () => {
    const { device } = await renderNewDate();
    await enterText('Label', 'Name day');
    failNextStatement(device.platform.sqlite, 'outbox');

    await pressButton('Save');

    expect(
      await screen.findByText('Couldn’t save. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Name day');
  });

  test('asks before discarding a change', async () => {
    await renderNewDate();
    await enterText('Label', 'Name day');

    await pressButton('Close');

    expect(
      await screen.findByRole('button', { name: 'Discard' }),
    ).toBeOnTheScreen();
  });
});

describe('February', () => {
  test('has no day 30', async () => {
    await renderStoredDate({ month: 1, day: 30 });
    await selectPickerIndex('Month', 1);

    await pressButton('Save');

    expect(
      await screen.findByText('February has no more than 29 days'),
    ).toBeOnTheScreen();
  });

  test('has no day 29 in 2001', async () => {
    await renderStoredDate({ month: 2, day: 29 });
    await enterText('Year', '2001');

    await pressButton('Save');

    expect(
      await screen.findByText('2001 has no 29 February'),
    ).toBeOnTheScreen();
  });

  test('clears the leap year error when the day changes', async () => {
    await renderStoredDate({ month: 2, day: 29 });
    await enterText('Year', '2001');
    await pressButton('Save');
    await screen.findByText('2001 has no 29 February');

    await selectPickerIndex('Day', 27);

    expect(screen.queryByText(/has no 29 February/)).not.toBeOnTheScreen();
  });

  test('explains day 29 in common years', async () => {
    await renderStoredDate({ month: 2, day: 29 });

    expect(screen.getByText(/we keep it on 28 February/)).toBeOnTheScreen();
  });
});

describe('the reminder hint', () => {
  test.each([
    ['the lead date', { day: 20, leadDays: 3 }, '17 June'],
    [
      'the date itself after the lead date',
      { day: 20, leadDays: 7 },
      '20 June',
    ],
    [
      'next year after today’s reminder',
      { day: 15, leadDays: 1 },
      '14 June 2027',
    ],
  ] as const)('shows %s', async (_name, overrides, expectedDate) => {
    await renderStoredDate(overrides);

    expect(
      screen.getByText(`Next reminder on ${expectedDate} at 9:00.`),
    ).toBeOnTheScreen();
  });

  test('shows that date reminders are switched off', async () => {
    const { device } = await renderStoredDate();

    await act(async () =>
      device.dispatch(setNotificationToggle('dates', false)),
    );

    expect(screen.getByText(/^Date reminders are off/)).toBeOnTheScreen();
  });
});

describe('a stored date', () => {
  test('retains an edit that arrived while the form was open', async () => {
    const { device, specialDateId } = await renderStoredDate();
    await enterText('Year', '1990');
    await act(() =>
      device.dispatch(
        updateRecord('specialDate', specialDateId, { leadDays: 14 }),
      ),
    );

    await saveAndClose();

    expect(device.select(selectSpecialDates)).toMatchObject([
      { year: 1990, leadDays: 14 },
    ]);
  });

  test('cannot be saved after a deletion elsewhere', async () => {
    const { device, specialDateId } = await renderStoredDate();

    await act(() =>
      device.dispatch(deleteRecord('specialDate', specialDateId)),
    );

    expect(screen.getByText('This date was deleted')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Save' }),
    ).not.toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    const { device } = await renderStoredDate();
    await pressButton('Delete date');

    await pressButton('Delete');

    await screen.findByText('Date deleted');
    expect(device.select(selectSpecialDates)).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { findDatePicker, renderApp } from '../support/renderApp';
import { seedOverdueFriend } from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

async function openSnoozeSheet() {
  const device = await createOfflineDevice();
  const friendId = await seedOverdueFriend(device, 'Maya Okafor', 10);
  await renderApp(device, 'DueFriends');
  await pressButton('Snooze Maya Okafor');
  return { device, friendId };
}

test('snoozing for a week sets dueDateOverride', async () => {
  const { device, friendId } = await openSnoozeSheet();

  await pressButton(/In a week/);

  await screen.findByText('Snoozed until 22 June');
  expect(device.select(selectFriendById, friendId)?.dueDateOverride).toBe(
    '2026-06-22',
  );
});

test('Undo returns a snoozed friend to the list', async () => {
  await openSnoozeSheet();
  await pressButton(/Tomorrow/);
  await screen.findByText('All caught up');

  await pressButton('Undo');

  expect(await screen.findByText('10 days overdue')).toBeOnTheScreen();
});

test('the snooze picker starts tomorrow', async () => {
  await openSnoozeSheet();

  await pressButton('Pick a date');

  expect((await findDatePicker()).minimumDate).toBe('2026-06-16');
});

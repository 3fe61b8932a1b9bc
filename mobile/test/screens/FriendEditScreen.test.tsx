import { act, screen } from '@testing-library/react-native';

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { selectFriends } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { LIMITS } from '../../src/types/api';
import { renderExistingFriend, renderNewFriend } from '../support/friendForm';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import {
  seedBorrowing,
  seedContact,
  seedFriend,
  seedFriends,
  seedSpecialDate,
} from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import { enterText, pressButton, pressControl } from '../support/userActions';

describe('a new friend', () => {
  test('needs only a name, and is due monthly', async () => {
    const device = await renderNewFriend();
    await enterText('Name', '  Maya \n Chen ');

    await pressButton('Save');

    expect(device.select(selectFriends)).toMatchObject([
      {
        name: 'Maya Chen',
        phone: null,
        intervalDays: 30,
        isReachOutEnabled: true,
      },
    ]);
  });

  test('opens their page after saving', async () => {
    await renderNewFriend();
    await enterText('Name', 'Maya Chen');

    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Maya Chen' }),
    ).toBeOnTheScreen();
  });

  test('returns to the form that asked for a friend', async () => {
    await renderApp(await createOfflineDevice(), 'BorrowingEdit');
    await pressButton('Friend, Add a friend');
    await enterText('Name', 'Maya Chen');

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Friend, Maya Chen' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', ' \u200b ', 'Enter a name'],
    ['a name over the limit', 'a'.repeat(121), 'Keep it to 120 characters'],
  ])('is rejected with %s', async (_description, name, expectedError) => {
    await renderNewFriend();
    await enterText('Name', name);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('can be for dates only, with the zodiac sign', async () => {
    const device = await renderNewFriend();
    await enterText('Name', 'Vikram');
    await pressControl('switch', 'Remind me to reach out');
    await pressControl('switch', 'Show zodiac sign');

    await pressButton('Save');

    expect(device.select(selectFriends)).toMatchObject([
      { isReachOutEnabled: false, showZodiac: true },
    ]);
  });

  test('is discarded only after a confirmation', async () => {
    await renderNewFriend();
    await enterText('Name', 'Maya');

    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: 'Keep editing' }),
    ).toBeOnTheScreen();
  });

  test('stays in the form when the save fails', async () => {
    const device = await renderNewFriend();
    await enterText('Name', 'Maya');
    jest
      .spyOn(device.platform.sqlite, 'execute')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('cannot be added to a full list', async () => {
    const device = await createOfflineDevice();
    await seedFriends(device, LIMITS.friendCount);

    await renderApp(device, 'FriendEdit');

    expect(screen.getByText('Your list is full')).toBeOnTheScreen();
  });
});

describe('an existing friend', () => {
  test('retains a field that changed while the form was open', async () => {
    const { device, friendId } = await renderExistingFriend();
    await act(() =>
      device.dispatch(updateRecord('friend', friendId, { intervalDays: 7 })),
    );
    await enterText('Name', 'Maya Okafor');

    await pressButton('Save');

    expect(device.select(selectFriendById, friendId)).toMatchObject({
      name: 'Maya Okafor',
      intervalDays: 7,
    });
  });

  test('cannot be saved after a deletion while the form is open', async () => {
    const { device, friendId } = await renderExistingFriend();

    await act(() => device.dispatch(deleteRecord('friend', friendId)));

    expect(screen.getByText('This friend was deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('has a Delete dialog that counts the records', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device);
    await seedContact(device, friendId);
    await seedContact(device, friendId);
    await seedSpecialDate(device, friendId);
    await seedBorrowing(device, friendId);
    await renderApp(device, 'FriendEdit', { friendId });

    await pressButton('Delete friend');

    expect(
      screen.getByText(
        'This also deletes 2 logged contacts, 1 date and 1 borrowing, and can’t be undone.',
      ),
    ).toBeOnTheScreen();
  });

  test('is deleted without the discard dialog', async () => {
    const { device } = await renderExistingFriend();
    await enterText('Name', 'Maya Okafor');
    await pressButton('Delete friend');

    await pressButton('Delete');

    expect(device.select(selectFriends)).toEqual([]);
    expect(getCurrentRoute().name).toBe('Home');
  });

  test('can be archived instead', async () => {
    const { device, friendId } = await renderExistingFriend();
    await pressButton('Delete friend');

    await pressButton('Archive instead');

    expect(device.select(selectFriendById, friendId)?.archivedAt).toEqual(
      expect.any(String),
    );
  });
});

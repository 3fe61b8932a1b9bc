import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { selectFriends } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { LIMITS } from '../../src/types/api';
import { createOfflineDevice } from '../support/reachOut';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import {
  seedBorrowing,
  seedContact,
  seedFriend,
  seedSpecialDate,
} from '../support/seedRecords';
import { seedFriends } from '../support/seedFriends';
import { createSignedInDevice } from '../support/testDevice';

const enterText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressControl = (role: string, name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const saveForm = () => pressControl('button', 'Save');

async function renderNewFriend() {
  const device = await createOfflineDevice();
  await renderApp(device, 'FriendEdit');
  return device;
}

async function renderExistingFriend(
  overrides: Parameters<typeof seedFriend>[1] = {},
) {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device, overrides);
  await renderApp(device, 'FriendEdit', { friendId });
  return { device, friendId };
}

describe('a new friend', () => {
  test('needs only a name, and is due monthly', async () => {
    const device = await renderNewFriend();
    await enterText('Name', '  Maya \n Chen ');

    await saveForm();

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

    await saveForm();

    expect(
      await screen.findByRole('heading', { name: 'Maya Chen' }),
    ).toBeOnTheScreen();
  });

  test('returns to the form that asked for a friend', async () => {
    await renderApp(await createOfflineDevice(), 'BorrowingEdit');
    await pressControl('button', 'Friend, Add a friend');
    await enterText('Name', 'Maya Chen');

    await saveForm();

    expect(
      await screen.findByRole('button', { name: 'Friend, Maya Chen' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', ' \u200b ', 'Enter a name'],
    ['a name over the limit', 'a'.repeat(121), 'Keep it to 120 characters'],
  ])('is refused with %s', async (_description, name, expectedError) => {
    await renderNewFriend();
    await enterText('Name', name);

    await saveForm();

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('can be for dates only, with the zodiac sign', async () => {
    const device = await renderNewFriend();
    await enterText('Name', 'Vikram');
    await pressControl('switch', 'Remind me to reach out');
    await pressControl('switch', 'Show zodiac sign');

    await saveForm();

    expect(device.select(selectFriends)).toMatchObject([
      { isReachOutEnabled: false, showZodiac: true },
    ]);
  });

  test('is not discarded without a question', async () => {
    await renderNewFriend();
    await enterText('Name', 'Maya');

    await pressControl('button', 'Close');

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

    await saveForm();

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

describe('the phone number', () => {
  test('is parsed for the country of the member’s own number', async () => {
    const device = await createSignedInDevice({ phone: '+442079460321' });
    device.goOffline();
    await renderApp(device, 'FriendEdit');
    await enterText('Name', 'Owen');
    await enterText('Phone number', '020 7946 0018');

    await saveForm();

    expect(device.select(selectFriends)).toMatchObject([
      { phone: '+442079460018' },
    ]);
  });

  test('is refused when too short', async () => {
    await renderNewFriend();
    await enterText('Phone number', '303');

    await saveForm();

    expect(screen.getByText('That number is too short')).toBeOnTheScreen();
  });

  test('is refused when it is the member’s own', async () => {
    const device = await renderNewFriend();
    await enterText('Phone number', device.phone);

    await saveForm();

    expect(screen.getByText('That’s your own number')).toBeOnTheScreen();
  });

  test('of an existing friend is refused, and points to that friend', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Maya Chen', phone: '+13035550199' });
    await renderApp(device, 'FriendEdit');
    await enterText('Name', 'Chen Maya');
    await enterText('Phone number', '303-555-0199');

    await saveForm();

    expect(
      screen.getByText('That number is already on your list'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Maya Chen/ })).toBeOnTheScreen();
  });

  test('does not block an edit when it was already a duplicate', async () => {
    const { device, friendId } = await renderExistingFriend({
      phone: '+13035550199',
    });
    await act(() => seedFriend(device, { phone: '+13035550199' }));
    await enterText('Name', 'Maya Okafor');

    await saveForm();

    expect(device.select(selectFriendById, friendId)?.name).toBe('Maya Okafor');
  });

  test('can be removed', async () => {
    const { device, friendId } = await renderExistingFriend({
      phone: '+13035550199',
    });
    await enterText('Phone number', '');

    await saveForm();

    expect(device.select(selectFriendById, friendId)?.phone).toBeNull();
  });
});

describe('the interval', () => {
  test('shows the load of all friends together', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { intervalDays: 7 });
    await renderApp(device, 'FriendEdit');

    await pressControl('radio', 'Weekly');

    expect(
      screen.getByText('In all, that’s about 2 catch-ups a week.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['1', 1],
    ['365', 365],
    [' ٤٥ ', 45],
  ])('accepts the custom text %p', async (text, expectedDays) => {
    const { device, friendId } = await renderExistingFriend({
      intervalDays: 10,
    });
    await enterText('Days between catch-ups', text);

    await saveForm();

    expect(device.select(selectFriendById, friendId)?.intervalDays).toBe(
      expectedDays,
    );
  });

  test.each([
    ['0', 'Pick between 1 and 365 days'],
    ['366', 'Pick between 1 and 365 days'],
    ['1.5', 'Enter a whole number of days'],
    ['', 'Enter a whole number of days'],
  ])('refuses the custom text %p', async (text, expectedError) => {
    await renderExistingFriend({ intervalDays: 10 });
    await enterText('Days between catch-ups', text);

    await saveForm();

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('does not block the save while it is hidden', async () => {
    const { device, friendId } = await renderExistingFriend({
      intervalDays: 10,
    });
    await enterText('Days between catch-ups', '0');
    await pressControl('switch', 'Remind me to reach out');

    await saveForm();

    expect(device.select(selectFriendById, friendId)).toMatchObject({
      isReachOutEnabled: false,
      intervalDays: 10,
    });
  });
});

describe('an existing friend', () => {
  test('retains a field that changed while the form was open', async () => {
    const { device, friendId } = await renderExistingFriend();
    await act(() =>
      device.dispatch(updateRecord('friend', friendId, { intervalDays: 7 })),
    );
    await enterText('Name', 'Maya Okafor');

    await saveForm();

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

    await pressControl('button', 'Delete friend');

    expect(
      screen.getByText(
        'This also deletes 2 logged contacts, 1 date and 1 borrowing, and can’t be undone.',
      ),
    ).toBeOnTheScreen();
  });

  test('is deleted without a question about unsaved changes', async () => {
    const { device } = await renderExistingFriend();
    await enterText('Name', 'Maya Okafor');
    await pressControl('button', 'Delete friend');

    await pressControl('button', 'Delete');

    expect(device.select(selectFriends)).toEqual([]);
    expect(getCurrentRoute().name).toBe('Home');
  });

  test('can be archived instead', async () => {
    const { device, friendId } = await renderExistingFriend();
    await pressControl('button', 'Delete friend');

    await pressControl('button', 'Archive instead');

    expect(device.select(selectFriendById, friendId)?.archivedAt).toEqual(
      expect.any(String),
    );
  });
});

import { act, screen } from '@testing-library/react-native';

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { selectFriends } from '../../src/store/records/recordSelectors';
import { renderExistingFriend, renderNewFriend } from '../support/friendForm';
import { renderApp } from '../support/renderApp';
import { seedFriend } from '../support/seedRecords';
import {
  createOfflineDevice,
  createSignedInDevice,
} from '../support/testDevice';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
} from '../support/userActions';

describe('the phone number', () => {
  test('is parsed for the country of the member’s own number', async () => {
    const device = await createSignedInDevice({ phone: '+442079460321' });
    device.goOffline();
    await renderApp(device, 'FriendEdit');
    await enterText('Name', 'Owen');
    await enterText('Phone number', '020 7946 0018');

    await pressButton('Save');

    expect(device.select(selectFriends)).toMatchObject([
      { phone: '+442079460018' },
    ]);
  });

  test('is rejected when too short', async () => {
    await renderNewFriend();
    await enterText('Phone number', '303');

    await pressButton('Save');

    expect(screen.getByText('That number is too short')).toBeOnTheScreen();
  });

  test('is rejected when it is the member’s own', async () => {
    const device = await renderNewFriend();
    await enterText('Phone number', device.phone);

    await pressButton('Save');

    expect(screen.getByText('That’s your own number')).toBeOnTheScreen();
  });

  test('of an existing friend is rejected, and points to that friend', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Maya Chen', phone: '+13035550199' });
    await renderApp(device, 'FriendEdit');
    await enterText('Name', 'Chen Maya');
    await enterText('Phone number', '303-555-0199');

    await pressButton('Save');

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

    await pressButton('Save');

    expect(device.select(selectFriendById, friendId)?.name).toBe('Maya Okafor');
  });

  test('can be removed', async () => {
    const { device, friendId } = await renderExistingFriend({
      phone: '+13035550199',
    });
    await enterText('Phone number', '');

    await pressButton('Save');

    expect(device.select(selectFriendById, friendId)?.phone).toBeNull();
  });
});

describe('the interval', () => {
  test('shows the load of all friends together', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { intervalDays: 7 });
    await renderApp(device, 'FriendEdit');

    await selectOption('Weekly');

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

    await pressButton('Save');

    expect(device.select(selectFriendById, friendId)?.intervalDays).toBe(
      expectedDays,
    );
  });

  test.each([
    ['0', 'Pick between 1 and 365 days'],
    ['366', 'Pick between 1 and 365 days'],
    ['1.5', 'Enter a whole number of days'],
    ['', 'Enter a whole number of days'],
  ])('rejects the custom text %p', async (text, expectedError) => {
    await renderExistingFriend({ intervalDays: 10 });
    await enterText('Days between catch-ups', text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('does not block the save while it is hidden', async () => {
    const { device, friendId } = await renderExistingFriend({
      intervalDays: 10,
    });
    await enterText('Days between catch-ups', '0');
    await pressControl('switch', 'Remind me to reach out');

    await pressButton('Save');

    expect(device.select(selectFriendById, friendId)).toMatchObject({
      isReachOutEnabled: false,
      intervalDays: 10,
    });
  });
});

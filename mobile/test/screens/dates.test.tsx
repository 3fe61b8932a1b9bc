import { act, screen } from '@testing-library/react-native';

import { updateAccount } from '../../src/store/session/sessionThunks';
import { createLinkedPair } from '../support/devicePairs';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { seedFriend, seedSpecialDate } from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

// Today is 2026-06-15 on an offline device.

describe('Coming up', () => {
  test('ends 14 days ahead', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device);
    await seedSpecialDate(device, friendId, {
      kind: 'other',
      label: 'Exam',
      day: 29,
    });
    await seedSpecialDate(device, friendId, {
      kind: 'other',
      label: 'Move',
      day: 30,
    });

    await renderApp(device);

    expect(screen.getByText('Maya: Exam')).toBeOnTheScreen();
    expect(screen.queryByText('Maya: Move')).not.toBeOnTheScreen();
  });

  test('opens the friend from a row', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device);
    await seedSpecialDate(device, friendId, { year: 1994 });
    await renderApp(device);

    await pressButton(/^Maya turns 32/);

    expect(getCurrentRoute()).toEqual({ name: 'Friend', params: { friendId } });
  });
});

describe('All dates', () => {
  test('lists the months from today onwards', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device);
    await seedSpecialDate(device, friendId, { month: 3 });
    await seedSpecialDate(device, friendId, { kind: 'other', month: 9 });

    await renderApp(device, 'Dates');

    const headings = screen.getAllByRole('heading');
    expect(headings.map(({ props }) => props.children)).toEqual([
      'All dates',
      'September',
      'March 2027',
    ]);
  });

  test('starts the title of a right-to-left name left to right', async () => {
    const device = await createOfflineDevice();
    await seedSpecialDate(device, await seedFriend(device, { name: 'ليلى' }));

    await renderApp(device, 'Dates');

    expect(screen.getByText('\u200eليلى’s birthday')).toBeOnTheScreen();
  });

  test('offers to add the first date', async () => {
    await renderApp(await createOfflineDevice(), 'Dates');

    await pressButton('Add date');

    expect(getCurrentRoute().name).toBe('DateEdit');
  });
});

describe('the Friend page', () => {
  test('shows a shared birthday instead of the stored one', async () => {
    const { first, second, firstFriendId } = await createLinkedPair();
    await second.dispatch(
      updateAccount({ birthday: '1995-01-14', shareBirthday: true }),
    );
    await seedSpecialDate(first, firstFriendId);
    await first.sync();
    first.goOffline();

    await renderApp(first, 'Friend', { friendId: firstFriendId });

    expect(
      await screen.findByRole('button', { name: /^Birthday/ }),
    ).toHaveAccessibleName(/14 January.*Shared by/);
  });

  test('shows the zodiac sign once a birthday exists', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device, { showZodiac: true });
    await renderApp(device, 'Friend', { friendId });

    await act(() => seedSpecialDate(device, friendId, { month: 2, day: 19 }));

    expect(screen.getByText('Pisces')).toBeOnTheScreen();
  });

  test('offers to add the birthday that the zodiac sign needs', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device, { showZodiac: true });
    await renderApp(device, 'Friend', { friendId });

    await pressButton('Add birthday');

    expect(screen.getByRole('radio', { name: 'Birthday' })).toBeChecked();
  });

  test('hides the zodiac sign while its toggle is off', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device);
    await seedSpecialDate(device, friendId, { month: 2, day: 19 });

    await renderApp(device, 'Friend', { friendId });

    await screen.findByRole('button', { name: /^Birthday/ });
    expect(screen.queryByText('Pisces')).not.toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { forceSignOut } from '../../src/store/session/sessionThunks';
import { linkMembers } from '../support/accounts';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { seedBorrowing, seedFriend } from '../support/seedRecords';
import { createSignedInDevice, createTestDevice } from '../support/testDevice';

describe('routes', () => {
  test('a fresh install opens on Welcome', async () => {
    await renderApp(await createTestDevice());

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  test('a member opens on Home', async () => {
    await renderApp(await createSignedInDevice());

    expect(getCurrentRoute().name).toBe('Home');
  });

  test('signing out replaces the open screen with Welcome', async () => {
    const device = await createSignedInDevice();
    await renderApp(device, 'Settings');

    await act(() => device.dispatch(forceSignOut()));

    expect(getCurrentRoute().name).toBe('Welcome');
  });
});

describe('tab bar', () => {
  test('a press selects its tab', async () => {
    await renderApp(await createSignedInDevice());

    fireEvent.press(screen.getByRole('tab', { name: 'Borrowings' }));

    expect(
      await screen.findByRole('tab', { selected: true }),
    ).toHaveTextContent('Borrowings');
  });

  test('the Inbox tab counts an unanswered proposal', async () => {
    const lender = await createSignedInDevice();
    const borrower = await createSignedInDevice();
    const { firstFriendId } = await linkMembers(lender, borrower);
    await seedBorrowing(lender, firstFriendId, {
      sharedWithUserId: borrower.userId,
    });
    await lender.sync();
    await borrower.sync();

    await renderApp(borrower);

    expect(screen.getByRole('tab', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
  });

  test('is hidden while the keyboard is open', async () => {
    const device = await createSignedInDevice();

    await jest.mocked(useKeyboardState).withImplementation(
      selectState => selectState?.({ isVisible: true } as never),
      async () => {
        await renderApp(device);

        expect(screen.queryByRole('tab')).toBeNull();
      },
    );
  });
});

describe('notification press', () => {
  test('opens the friend', async () => {
    const device = await createSignedInDevice();
    const friendId = await seedFriend(device);
    await renderApp(device);

    await act(async () =>
      device.platform.localNotifications.pressNotification({
        screen: 'Friend',
        friendId,
      }),
    );

    expect(getCurrentRoute()).toEqual({ name: 'Friend', params: { friendId } });
  });

  test('opens a tab from a screen above the tabs', async () => {
    const device = await createSignedInDevice();
    await renderApp(device, 'Settings');

    await act(async () =>
      device.platform.localNotifications.pressNotification({ screen: 'Inbox' }),
    );

    expect(getCurrentRoute().name).toBe('Inbox');
  });

  test('opens a tab from a cold start', async () => {
    const device = await createSignedInDevice();
    device.platform.localNotifications.pressNotification({ screen: 'Inbox' });

    await renderApp(device);

    expect(getCurrentRoute().name).toBe('Inbox');
  });

  test('opens a borrowing from a cold start', async () => {
    const device = await createSignedInDevice();
    const borrowingId = await seedBorrowing(device, await seedFriend(device));
    device.platform.localNotifications.pressNotification({
      screen: 'BorrowingEdit',
      borrowingId,
    });

    await renderApp(device);

    expect(getCurrentRoute()).toEqual({
      name: 'BorrowingEdit',
      params: { borrowingId },
    });
  });
});

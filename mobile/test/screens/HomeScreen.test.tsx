import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { updateAccount } from '../../src/store/session/sessionThunks';
import { signIn } from '../support/accounts';
import { loadContacts } from '../support/readRecords';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import {
  seedContact,
  seedFriend,
  seedOverdueFriend,
} from '../support/seedRecords';
import {
  createOfflineDevice,
  createSignedInDevice,
  createTestDevice,
} from '../support/testDevice';
import { advanceLongTimers } from '../support/timers';
import { pressButton, waitUntilLogSheetCloses } from '../support/userActions';

const PHONE = '+13035550188';

/** Maya has the card, and Ana has a row. */
async function renderTwoDueFriends(anaOverrides = {}) {
  const device = await createOfflineDevice();
  const mayaId = await seedOverdueFriend(device, 'Maya Okafor', 10, {
    phone: PHONE,
  });
  const anaId = await seedOverdueFriend(device, 'Ana Silva', 3, anaOverrides);
  await renderApp(device);
  return { device, mayaId, anaId };
}

describe('without friends', () => {
  test('"Add your first friend" opens Friend edit', async () => {
    await renderApp(await createSignedInDevice());

    await pressButton('Add your first friend');

    await waitFor(() => expect(getCurrentRoute().name).toBe('FriendEdit'));
  });

  test('shows progress instead of the empty state during the first sync', async () => {
    const { phone } = await createSignedInDevice();
    const device = await createTestDevice();
    const pull = device.network.holdNextResponse('/sync/pull');
    const signInResult = signIn(device, phone);
    await pull.arrived;

    await renderApp(device);

    expect(screen.getByText('Bringing your friends over…')).toBeOnTheScreen();
    expect(screen.queryByText('Who do you miss?')).toBeNull();
    await act(async () => {
      pull.release();
      await signInResult;
    });
    expect(await screen.findByText('Who do you miss?')).toBeOnTheScreen();
  });
});

describe('due friends', () => {
  test('the card shows the note of the latest contact', async () => {
    const device = await createOfflineDevice();
    const friendId = await seedFriend(device, { intervalDays: 14 });
    await seedContact(device, friendId, {
      localDate: '2026-05-22',
      note: 'Starts a new job',
    });
    await seedContact(device, friendId, {
      localDate: '2026-04-01',
      note: 'An older note',
    });

    await renderApp(device);

    expect(await screen.findByText('Starts a new job')).toBeOnTheScreen();
    expect(screen.getByText('Last time · call, 22 May')).toBeOnTheScreen();
  });

  test('lists five, and the sixth after "Show all"', async () => {
    const device = await createOfflineDevice();
    for (const overdueDayCount of [1, 2, 3, 4, 5, 6]) {
      await seedOverdueFriend(
        device,
        `Friend ${overdueDayCount}`,
        overdueDayCount,
      );
    }
    await renderApp(device);
    expect(await screen.findByText('Friend 2')).toBeOnTheScreen();
    expect(screen.queryByText('Friend 1')).toBeNull();

    await pressButton('Show all 6');

    expect(await screen.findByText('Friend 1')).toBeOnTheScreen();
  });

  test('omits an archived friend', async () => {
    await renderTwoDueFriends({ archivedAt: '2026-06-01T12:00:00.000Z' });

    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
    expect(screen.queryByText(/^Ana/)).toBeNull();
  });

  test('names the next friend when nobody is due', async () => {
    const device = await createOfflineDevice();
    await seedFriend(device, { name: 'Sam Ortiz', intervalDays: 30 });
    await seedFriend(device, { name: 'Jun Lee', intervalDays: 5 });

    await renderApp(device);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(screen.getByText('Jun Lee')).toBeOnTheScreen();
    expect(screen.queryByText('Sam Ortiz')).toBeNull();
  });

  test('ending a break shows the due friends again', async () => {
    const device = await createOfflineDevice();
    await seedOverdueFriend(device, 'Maya Okafor', 10);
    await device.goOnline();
    await device.dispatch(
      updateAccount({ remindersPausedUntil: '2026-07-01' }),
    );
    await renderApp(device);
    expect(screen.queryByText('10 days overdue')).toBeNull();

    await pressButton('End break');

    expect(await screen.findByText('10 days overdue')).toBeOnTheScreen();
  });
});

describe('the check button', () => {
  test('logs a contact for today without a mood', async () => {
    const { device, anaId } = await renderTwoDueFriends();

    await pressButton('Log today with Ana Silva');

    await screen.findByText('Logged with Ana');
    expect(await loadContacts(device, anaId)).toMatchObject([
      { localDate: '2026-06-15', type: 'other', mood: null },
    ]);
  });

  test.each([
    { intervalMs: 150, expectedCount: 0 },
    { intervalMs: 1_000, expectedCount: 1 },
  ])(
    'logs $expectedCount contacts for the next row $intervalMs ms after a press',
    async ({ intervalMs, expectedCount }) => {
      const { device } = await renderTwoDueFriends();
      const junId = await act(() => seedOverdueFriend(device, 'Jun Lee', 1));
      await pressButton('Log today with Ana Silva');
      await screen.findByText('Logged with Ana');
      device.platform.clock.advanceBy(intervalMs);

      await pressButton('Log today with Jun Lee');

      expect(await act(() => loadContacts(device, junId))).toHaveLength(
        expectedCount,
      );
    },
  );

  test('Undo deletes the contact and restores the snooze that it cleared', async () => {
    const { device, anaId } = await renderTwoDueFriends({
      dueDateOverride: '2026-06-14',
    });
    await pressButton('Log today with Ana Silva');
    await screen.findByText('Logged with Ana');
    expect(device.select(selectFriendById, anaId)?.dueDateOverride).toBeNull();

    await pressButton('Undo');

    expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
    expect(await loadContacts(device, anaId)).toEqual([]);
  });
});

test('the clock button of a row snoozes that friend', async () => {
  const { device, anaId } = await renderTwoDueFriends();

  await pressButton('Snooze Ana Silva');
  await pressButton(/^In 3 days/);

  await waitFor(() =>
    expect(device.select(selectFriendById, anaId)?.dueDateOverride).toBe(
      '2026-06-18',
    ),
  );
});

describe('Call and Message', () => {
  test('Call opens the dialer', async () => {
    const { device } = await renderTwoDueFriends();

    await pressButton('Call Maya Okafor');

    await screen.findByText('Did you reach Maya?');
    expect(device.platform.externalApps.launches).toEqual([
      { app: 'dialer', phone: PHONE },
    ]);
  });

  test('the prompt logs a message, then disappears', async () => {
    const { device, mayaId } = await renderTwoDueFriends();
    await pressButton('Message Maya Okafor');

    await pressButton('Log it');
    await pressButton('Save');

    await waitUntilLogSheetCloses();
    expect(screen.queryByText('Did you reach Maya?')).toBeNull();
    expect(await loadContacts(device, mayaId)).toMatchObject([
      { type: 'message' },
    ]);
  });

  test('the prompt can be dismissed', async () => {
    await renderTwoDueFriends();
    await pressButton('Call Maya Okafor');

    await pressButton('Dismiss');

    expect(screen.queryByText('Did you reach Maya?')).toBeNull();
  });

  test('shows the number when the device has no dialer', async () => {
    const { device } = await renderTwoDueFriends();
    device.platform.externalApps.isAvailable = false;

    await pressButton('Call Maya Okafor');

    expect(
      await screen.findByText('Couldn’t start a call to +1 303 555 0188'),
    ).toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('counts the unsent changes while offline', async () => {
    const device = await createOfflineDevice();
    await seedContact(device, await seedFriend(device));

    await renderApp(device);

    expect(
      await screen.findByText('Offline · 2 changes to send'),
    ).toBeOnTheScreen();
  });

  test('counts the unsent changes while a push is slow', async () => {
    const device = await createSignedInDevice();
    const push = device.network.holdNextResponse('/sync/push');
    await seedFriend(device);
    await push.arrived;

    await renderApp(device);

    act(() => advanceLongTimers(2_000));

    expect(
      await screen.findByText('Syncing · 1 change to send'),
    ).toBeOnTheScreen();
  });

  test('pull to refresh pulls the changes of another device', async () => {
    const device = await createSignedInDevice();
    const otherDevice = await createSignedInDevice({ phone: device.phone });
    await seedFriend(otherDevice, { name: 'Jun Lee' });
    await otherDevice.sync();
    await renderApp(device);
    expect(screen.queryByText('Jun Lee')).toBeNull();

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.getByText('Jun Lee')).toBeOnTheScreen();
  });
});

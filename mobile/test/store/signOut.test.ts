import { selectFriendName } from '../../src/store/friends/friendSelectors';
import {
  selectFriends,
  selectSpecialDates,
} from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import {
  selectIsSessionExpired,
  selectNeedsProfileSetup,
  selectSessionStatus,
} from '../../src/store/session/sessionSelectors';
import {
  deleteAccount,
  forceSignOut,
  requestCode,
  signOut,
} from '../../src/store/session/sessionThunks';
import {
  selectSyncStatus,
  selectUnsentCount,
} from '../../src/store/sync/syncSelectors';
import { requestSync, runOnlineAction } from '../../src/store/sync/syncThunks';
import {
  createPhoneNumber,
  getSmsCode,
  revokeOtherSessions,
  signIn,
} from '../support/accounts';
import {
  createDevicePair,
  createDeviceWithFriend,
  reconnectDevices,
} from '../support/devicePairs';
import { countRows } from '../support/readRecords';
import {
  seedContact,
  seedFriend,
  seedSpecialDate,
} from '../support/seedRecords';
import { waitUntil } from '../support/waitUntil';

describe('after a 401', () => {
  async function expireSessionWithUnsentEdit() {
    const { first: device, second, friendId } = await createDevicePair();
    const { phone } = device;
    device.goOffline();
    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );
    await revokeOtherSessions(second);
    device.platform.connectivity.setIsOnline(true);
    await device.runBackgroundRefresh();
    return { device, second, phone, friendId };
  }

  test('the member is signed out and the records are erased', async () => {
    const { device } = await expireSessionWithUnsentEdit();

    expect(device.select(selectIsSessionExpired)).toBe(true);
    expect(device.platform.tokenStorage.token).toBeNull();
    expect(await countRows(device, 'records')).toBe(0);
  });

  test('unsent changes are sent when the same user signs in again', async () => {
    const { device, second, phone, friendId } =
      await expireSessionWithUnsentEdit();

    await signIn(device, phone);
    await reconnectDevices(device, second);

    expect(second.select(selectFriendName, friendId)).toBe('Maya Lin');
  });

  test('unsent changes are neither shown to nor sent for another user', async () => {
    const { device } = await expireSessionWithUnsentEdit();
    device.network.requests.length = 0;

    await signIn(device, createPhoneNumber());
    await device.sync();

    expect(device.select(selectUnsentCount)).toBe(0);
    expect(device.network.getRequests('/sync/push')).toEqual([]);
  });

  test("unsent changes survive another user's sign-out", async () => {
    const { device, phone, friendId } = await expireSessionWithUnsentEdit();
    await signIn(device, createPhoneNumber());
    await device.dispatch(signOut());

    await signIn(device, phone);
    await device.sync();

    expect(device.select(selectFriendName, friendId)).toBe('Maya Lin');
  });
});

describe('sign-out', () => {
  test('sends what is queued first', async () => {
    const { first, second, friendId } = await createDevicePair();
    first.network.failNext('/sync/push', { status: 503 });
    await seedSpecialDate(first, friendId);
    await waitUntil(() => first.select(selectSyncStatus) === 'failed');

    await first.dispatch(signOut());
    await second.sync();

    expect(second.select(selectSpecialDates)).toHaveLength(1);
  });

  test('reports what remains and stays signed in', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();
    await seedContact(device, friendId);

    const result = await device.dispatch(signOut());

    expect(result).toEqual({
      isSignedOut: false,
      unsentCount: 1,
      failedCount: 0,
    });
    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });

  test('when forced, empties every table', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    await seedContact(device, friendId, { mood: 9 });
    await device.sync();
    device.goOffline();
    await seedContact(device, friendId);
    await device.dispatch(
      deleteRecord('specialDate', await seedSpecialDate(device, friendId)),
    );

    await device.dispatch(forceSignOut());

    const tables = await device.platform.sqlite.execute(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const { name } of tables) {
      expect([name, await countRows(device, String(name))]).toEqual([name, 0]);
    }
  });

  test('revokes the session on the server', async () => {
    const { first, second } = await createDevicePair();

    await first.dispatch(signOut());

    const { sessions } = await second.dispatch(
      runOnlineAction(api => api.listSessions()),
    );
    expect(sessions).toMatchObject([{ isCurrent: true }]);
  });

  test('when offline, revokes the session once the device reconnects', async () => {
    const { first, second } = await createDevicePair();
    first.goOffline();
    await first.dispatch(signOut());
    await first.restart();

    first.platform.connectivity.setIsOnline(true);
    await first.runBackgroundRefresh();

    const { sessions } = await second.dispatch(
      runOnlineAction(api => api.listSessions()),
    );
    expect(sessions).toMatchObject([{ isCurrent: true }]);
  });

  test('when offline, stays signed out after a restart', async () => {
    const { device } = await createDeviceWithFriend();
    device.goOffline();
    await device.dispatch(signOut());

    await device.restart();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });

  test('cancels every reminder', async () => {
    const { device } = await createDeviceWithFriend();

    await device.dispatch(signOut());
    await device.runBackgroundRefresh();

    expect(await device.platform.localNotifications.getScheduled()).toEqual([]);
  });

  test('discards a response that arrives afterwards', async () => {
    const { first, second } = await createDevicePair();
    await seedFriend(second, { name: 'Jun Park' });
    await second.sync();
    const pull = first.network.holdNextResponse('/sync/pull');
    first.dispatch(requestSync());
    await pull.arrived;

    await first.dispatch(signOut());
    await signIn(first, createPhoneNumber());
    pull.release();
    await first.sync();

    expect(first.select(selectFriends)).toEqual([]);
  });
});

test('after account deletion, the same number starts with an empty account', async () => {
  const { device } = await createDeviceWithFriend();
  const { phone } = device;
  await device.dispatch(requestCode(phone));

  await device.dispatch(deleteAccount(await getSmsCode(phone)));
  await signIn(device, phone);
  await device.sync();

  expect(device.select(selectNeedsProfileSetup)).toBe(true);
  expect(device.select(selectFriends)).toEqual([]);
});

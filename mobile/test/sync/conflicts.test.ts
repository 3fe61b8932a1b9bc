import {
  selectFriendById,
  selectFriendName,
} from '../../src/store/friends/friendSelectors';
import {
  selectBorrowings,
  selectFriends,
  selectGestures,
  selectSpecialDates,
} from '../../src/store/records/recordSelectors';
import {
  createRecordId,
  deleteRecord,
  loadAllRecords,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectFailedChanges } from '../../src/store/sync/syncSelectors';
import { runOnlineAction } from '../../src/store/sync/syncThunks';
import {
  createDevicePair,
  createDeviceWithFriend,
  createLinkedPair,
  createSecondDevice,
  disconnectDevices,
  reconnectDevices,
} from '../support/devicePairs';
import {
  seedBorrowing,
  seedContact,
  seedFriend,
  seedLoveRec,
  seedSpecialDate,
} from '../support/seedRecords';
import { createConfirmedBorrowing } from '../support/sharedBorrowings';

test('edits to different fields both persist', async () => {
  const { first, second, friendId } = await createDevicePair();
  disconnectDevices(first, second);

  await first.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  await second.dispatch(updateRecord('friend', friendId, { intervalDays: 7 }));
  await reconnectDevices(second, first);

  for (const device of [first, second]) {
    expect(device.select(selectFriendById, friendId)).toMatchObject({
      name: 'Maya Lin',
      intervalDays: 7,
    });
    expect(device.select(selectFailedChanges)).toEqual([]);
  }
});

test.each(['first', 'last'])(
  'the later edit of one field wins when it is pushed %s',
  async pushPosition => {
    const { first, second, friendId } = await createDevicePair();
    disconnectDevices(first, second);
    await first.dispatch(updateRecord('friend', friendId, { name: 'Earlier' }));
    await second.dispatch(updateRecord('friend', friendId, { name: 'Later' }));

    await (pushPosition === 'first'
      ? reconnectDevices(second, first)
      : reconnectDevices(first, second));

    expect(first.select(selectFriendName, friendId)).toBe('Later');
    expect(second.select(selectFriendName, friendId)).toBe('Later');
  },
);

test('fields that are valid only together move together', async () => {
  const { first, second, friendId } = await createDevicePair();
  const dateId = await seedSpecialDate(first, friendId, { month: 1, day: 15 });
  await reconnectDevices(first, second);
  disconnectDevices(first, second);

  await first.dispatch(updateRecord('specialDate', dateId, { day: 31 }));
  await second.dispatch(updateRecord('specialDate', dateId, { month: 2 }));
  await reconnectDevices(first, second);

  expect(first.select(selectSpecialDates)).toMatchObject([
    { month: 2, day: 15 },
  ]);
});

test('a deletion overrides a later edit', async () => {
  const { first, second, friendId } = await createDevicePair();
  disconnectDevices(first, second);

  await first.dispatch(deleteRecord('friend', friendId));
  await second.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  await reconnectDevices(second, first);

  expect(first.select(selectFriends)).toEqual([]);
  expect(second.select(selectFriends)).toEqual([]);
});

test('an edit that is uploaded late reaches a device that has pulled since it was made', async () => {
  const { first, second, friendId } = await createDevicePair();
  first.goOffline();
  await first.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  await seedFriend(second, { name: 'Jun Park' });
  await second.sync();

  await first.goOnline();
  await second.sync();

  expect(second.select(selectFriendName, friendId)).toBe('Maya Lin');
});

test('a stale due date edit does not reopen a borrowing that the other member marked returned', async () => {
  const { ada, ben, borrowingId, proposalId } =
    await createConfirmedBorrowing();
  disconnectDevices(ben, ada);

  await ben.dispatch(
    updateRecord('borrowing', proposalId, { status: 'returned' }),
  );
  await ada.dispatch(
    updateRecord('borrowing', borrowingId, { dueDate: '2199-01-01' }),
  );
  await reconnectDevices(ben, ada);

  for (const device of [ada, ben]) {
    expect(device.select(selectBorrowings)).toMatchObject([
      { status: 'returned', dueDate: '2199-01-01' },
    ]);
  }
});

describe('deleting a friend', () => {
  test('leaves no pending notification on either device', async () => {
    const { first, second, friendId } = await createDevicePair();
    await seedSpecialDate(first, friendId);
    await reconnectDevices(first, second);
    expect(await second.platform.localNotifications.getScheduled()).not.toEqual(
      [],
    );

    await first.dispatch(deleteRecord('friend', friendId));
    await reconnectDevices(first, second);

    expect(await first.platform.localNotifications.getScheduled()).toEqual([]);
    expect(await second.platform.localNotifications.getScheduled()).toEqual([]);
  });

  test('removes its private records at once, offline', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    for (const seedRecord of [
      seedContact,
      seedSpecialDate,
      seedBorrowing,
      seedLoveRec,
    ]) {
      await seedRecord(device, friendId);
    }
    await device.sync();
    device.goOffline();

    await device.dispatch(deleteRecord('friend', friendId));

    expect(await device.dispatch(loadAllRecords())).toMatchObject({
      friend: [],
      connect: [],
      specialDate: [],
      borrowing: [],
      loveRec: [],
    });
  });

  test('removes its gestures at once, offline', async () => {
    const {
      first,
      second,
      firstFriendId: friendId,
      secondFriendId,
    } = await createLinkedPair();
    await first.dispatch(
      runOnlineAction(api =>
        api.sendGesture({ id: createRecordId(), friendId, kind: 'hug' }),
      ),
    );
    await second.sync();
    second.goOffline();

    await second.dispatch(deleteRecord('friend', secondFriendId));

    expect(second.select(selectGestures)).toEqual([]);
  });

  test('does not report its unsent contacts as failed', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();
    await seedContact(device, friendId);

    await device.dispatch(deleteRecord('friend', friendId));
    await device.goOnline();

    expect(device.select(selectFailedChanges)).toEqual([]);
  });

  test('leaves a shared copy offline as the server will', async () => {
    const { ada, friendId } = await createConfirmedBorrowing();
    ada.goOffline();
    await ada.dispatch(deleteRecord('friend', friendId));
    const [{ syncState, sharedWithUserId }] = ada.select(selectBorrowings);

    await ada.goOnline();

    expect(syncState).toBe('unlinked');
    expect(ada.select(selectBorrowings)).toMatchObject([
      { syncState, sharedWithUserId },
    ]);
  });

  test('retains its name for a shared copy, also on a new device after a restart', async () => {
    const { ada, friendId } = await createConfirmedBorrowing();
    await ada.dispatch(deleteRecord('friend', friendId));
    await ada.sync();

    const newDevice = await createSecondDevice(ada);
    await newDevice.restart();

    expect(newDevice.select(selectFriendName, friendId)).toBe('Ben Cole');
  });
});

import { getRestoredId } from '../../src/domain/restoredId';
import {
  selectFriendById,
  selectFriendName,
} from '../../src/store/friends/friendSelectors';
import { selectSpecialDates } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  loadAllRecords,
  updateRecord,
} from '../../src/store/records/recordThunks';
import {
  discardFailedChange,
  reapplyFailedChange,
} from '../../src/store/sync/failedChangeThunks';
import {
  selectFailedChanges,
  selectUnsentCount,
} from '../../src/store/sync/syncSelectors';
import { RecordNotFoundError } from '../../src/sync/localEdits';
import {
  createDevicePair,
  createDeviceWithFriend,
  disconnectDevices,
  reconnectDevices,
} from '../support/devicePairs';
import {
  seedContact,
  seedFriend,
  seedSpecialDate,
} from '../support/seedRecords';
import type { TestDevice } from '../support/testDevice';

const getFailedChange = (device: TestDevice) =>
  device.select(selectFailedChanges)[0];

describe('a superseded change', () => {
  async function supersedeName() {
    const { first, second, friendId } = await createDevicePair();
    disconnectDevices(first, second);
    await first.dispatch(
      updateRecord('friend', friendId, { name: 'Earlier', intervalDays: 7 }),
    );
    await second.dispatch(updateRecord('friend', friendId, { name: 'Later' }));
    await reconnectDevices(second, first);
    return { first, second, friendId };
  }

  test('holds the lost field with both values, also after a restart', async () => {
    const { first } = await supersedeName();

    await first.restart();

    expect(first.select(selectFailedChanges)).toMatchObject([
      {
        outcome: 'superseded',
        unsavedFields: ['name'],
        change: { record: { name: 'Earlier' } },
        storedRecord: { name: 'Later' },
      },
    ]);
  });

  test('wins on both devices once it is reapplied', async () => {
    const { first, second, friendId } = await supersedeName();

    await first.dispatch(reapplyFailedChange(getFailedChange(first)));
    await reconnectDevices(first, second);

    expect(second.select(selectFriendName, friendId)).toBe('Earlier');
    expect(first.select(selectFailedChanges)).toEqual([]);
  });

  test('does not return after it is discarded', async () => {
    const { first } = await supersedeName();

    await first.dispatch(discardFailedChange(getFailedChange(first)));
    await first.restart();

    expect(first.select(selectFailedChanges)).toEqual([]);
  });
});

describe('a rejected change', () => {
  test('holds its content and the error', async () => {
    const { device, friendId } = await createDeviceWithFriend();

    await seedContact(device, friendId, { mood: 9, note: 'Coffee' });
    await device.sync();

    expect(device.select(selectFailedChanges)).toMatchObject([
      {
        outcome: 'rejected',
        error: { code: 'validation_failed' },
        change: { record: { note: 'Coffee' } },
        friendName: 'Maya Chen',
      },
    ]);
  });

  test('blocks no other change', async () => {
    const { first, second, friendId } = await createDevicePair();
    first.goOffline();

    await seedContact(first, friendId, { mood: 9 });
    await seedSpecialDate(first, friendId);
    await reconnectDevices(first, second);

    expect(second.select(selectSpecialDates)).toHaveLength(1);
    expect(first.select(selectUnsentCount)).toBe(0);
  });

  test("reverts the record to the server's version", async () => {
    const { device, friendId } = await createDeviceWithFriend();

    await device.dispatch(
      updateRecord('friend', friendId, { intervalDays: 0 }),
    );
    await device.sync();

    expect(device.select(selectFriendById, friendId)?.intervalDays).toBe(30);
  });

  test('removes a record that the server has never stored', async () => {
    const { device } = await createDeviceWithFriend();

    const friendId = await seedFriend(device, { intervalDays: 0 });
    await device.sync();

    expect(device.select(selectFriendById, friendId)).toBeUndefined();
  });

  test('is reapplied under its own id when it was never stored', async () => {
    const { first, second } = await createDevicePair();
    const friendId = await seedFriend(first, {
      name: 'Jun Park',
      intervalDays: 0,
    });
    await first.sync();
    const failedChange = getFailedChange(first);
    // Removes the cause of the rejection, so that the retry can succeed.
    const record = { ...failedChange.change.record, intervalDays: 7 };

    await first.dispatch(
      reapplyFailedChange({
        ...failedChange,
        change: { ...failedChange.change, record },
      }),
    );
    await reconnectDevices(first, second);

    expect(second.select(selectFriendName, friendId)).toBe('Jun Park');
  });
});

describe('after another device deleted the friend', () => {
  async function deleteFriendRemotely() {
    const { first, second, friendId } = await createDevicePair();
    first.goOffline();
    await second.dispatch(deleteRecord('friend', friendId));
    await second.sync();
    return { device: first, friendId };
  }

  test("a new contact is shown as failed, with its note and the friend's name", async () => {
    const { device, friendId } = await deleteFriendRemotely();

    await seedContact(device, friendId, { note: 'Coffee' });
    await device.goOnline();

    expect(getFailedChange(device)).toMatchObject({
      error: { code: 'friend_deleted' },
      change: { record: { note: 'Coffee' } },
      friendName: 'Maya Chen',
    });
  });

  test('a contact that cannot be reapplied stays stored', async () => {
    const { device, friendId } = await deleteFriendRemotely();
    await seedContact(device, friendId);
    await device.goOnline();

    await expect(
      device.dispatch(reapplyFailedChange(getFailedChange(device))),
    ).rejects.toThrow(RecordNotFoundError);
    await device.restart();

    expect(device.select(selectFailedChanges)).toHaveLength(1);
  });

  test('reapplying an edit of the friend and a contact restores both under a derived friend id', async () => {
    const { device, friendId } = await deleteFriendRemotely();
    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );
    await seedContact(device, friendId, { note: 'Coffee' });
    await device.goOnline();

    for (const failedChange of device.select(selectFailedChanges)) {
      await device.dispatch(reapplyFailedChange(failedChange));
    }
    await device.sync();

    expect(await device.dispatch(loadAllRecords())).toMatchObject({
      friend: [{ id: getRestoredId(friendId), name: 'Maya Lin' }],
      connect: [{ friendId: getRestoredId(friendId), note: 'Coffee' }],
    });
  });
});

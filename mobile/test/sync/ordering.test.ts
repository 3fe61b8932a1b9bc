import { selectIncomingProposals } from '../../src/store/borrowings/borrowingSelectors';
import {
  selectFriendById,
  selectFriendName,
  selectFriendSummary,
} from '../../src/store/friends/friendSelectors';
import { selectPendingLinkRequests } from '../../src/store/links/linkSelectors';
import { selectFriends } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectSyncStatus } from '../../src/store/sync/syncSelectors';
import { runOnlineAction, syncNow } from '../../src/store/sync/syncThunks';
import { seedMemberFriend } from '../support/accounts';
import {
  createDevicePair,
  createDeviceWithFriend,
  createLinkedPair,
} from '../support/devicePairs';
import { seedBorrowing, seedContact } from '../support/seedRecords';
import { createSignedInDevice, type TestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const getSyncPaths = (device: TestDevice) =>
  device.network.requests
    .map(({ path }) => path)
    .filter(path => path.startsWith('/sync'));

async function holdPullOfIntervalChange() {
  const { first, second, friendId } = await createDevicePair();
  await first.dispatch(updateRecord('friend', friendId, { intervalDays: 7 }));
  await first.sync();
  const pull = second.network.holdNextResponse('/sync/pull');
  const sync = second.dispatch(syncNow());
  await pull.arrived;
  second.goOffline();
  const finishPull = () => {
    pull.release();
    return sync;
  };
  return { second, friendId, finishPull };
}

test('a sync pushes, then pulls', async () => {
  const { device, friendId } = await createDeviceWithFriend();

  await seedContact(device, friendId);
  await device.sync();

  expect(getSyncPaths(device).slice(0, 2)).toEqual([
    '/sync/push',
    '/sync/pull',
  ]);
});

test('requests during a running sync share one later sync', async () => {
  const { device } = await createDeviceWithFriend();
  const pull = device.network.holdNextResponse('/sync/pull');
  const syncs = [device.dispatch(syncNow())];
  await pull.arrived;

  syncs.push(device.dispatch(syncNow()), device.dispatch(syncNow()));
  pull.release();
  await Promise.all(syncs);

  expect(getSyncPaths(device)).toEqual(['/sync/pull', '/sync/pull']);
});

test('a queued edit stays on top of a record that is pulled meanwhile', async () => {
  const { second, friendId, finishPull } = await holdPullOfIntervalChange();

  await second.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  await finishPull();

  expect(second.select(selectFriendById, friendId)).toMatchObject({
    name: 'Maya Lin',
    intervalDays: 7,
  });
});

test('a queued deletion is not undone by a record that is pulled meanwhile', async () => {
  const { second, friendId, finishPull } = await holdPullOfIntervalChange();

  await second.dispatch(deleteRecord('friend', friendId));
  await finishPull();

  expect(second.select(selectFriends)).toEqual([]);
});

test('an edit made during a push is not acknowledged by that push', async () => {
  const { first, second, friendId } = await createDevicePair();
  const push = first.network.holdNextResponse('/sync/push');
  await first.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  await push.arrived;

  await first.dispatch(
    updateRecord('friend', friendId, { name: 'Maya Lin-Chen' }),
  );
  push.release();
  await first.sync();
  await second.sync();

  expect(second.select(selectFriendName, friendId)).toBe('Maya Lin-Chen');
});

test('an unchanged record retains its identity after a pull', async () => {
  const { device, friendId } = await createDeviceWithFriend();
  device.goOffline();
  await device.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  const summary = device.select(selectFriendSummary, friendId);

  await device.goOnline();

  expect(device.select(selectFriendSummary, friendId)).toBe(summary);
});

describe('an online action', () => {
  test('pushes the queue first', async () => {
    const { device } = await createDeviceWithFriend();
    const member = await createSignedInDevice();
    device.network.failNext('/sync/push', { status: 503 });
    const friendId = await seedMemberFriend(device, member);
    await waitUntil(() => device.select(selectSyncStatus) === 'failed');

    await device.dispatch(
      runOnlineAction(api => api.createLinkRequest({ friendId })),
    );

    expect(device.select(selectPendingLinkRequests)).toMatchObject([
      { fromFriendId: friendId },
    ]);
  });

  test('is rejected offline without a request', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();

    const action = device.dispatch(
      runOnlineAction(api => api.unlinkFriend(friendId)),
    );

    await expect(action).rejects.toMatchObject({ kind: 'offline' });
    expect(device.network.requests).toEqual([]);
  });

  test('pulls the new version after a version conflict', async () => {
    const { first, second, firstFriendId } = await createLinkedPair();
    const borrowingId = await seedBorrowing(first, firstFriendId, {
      sharedWithUserId: second.userId,
    });
    await first.sync();
    await second.sync();
    const [{ id, updatedAt }] = second.select(selectIncomingProposals);
    await first.dispatch(
      updateRecord('borrowing', borrowingId, { itemName: 'Circe' }),
    );
    await first.sync();

    const action = second.dispatch(
      runOnlineAction(api => api.confirmBorrowing(id, { updatedAt })),
    );

    await expect(action).rejects.toMatchObject({ code: 'version_conflict' });
    expect(second.select(selectIncomingProposals)).toMatchObject([
      { itemName: 'Circe' },
    ]);
  });
});

import { selectFriendById } from '../../src/store/friends/friendSelectors';
import { selectGestures } from '../../src/store/records/recordSelectors';
import { createRecordId } from '../../src/store/records/recordThunks';
import { selectSessionStatus } from '../../src/store/session/sessionSelectors';
import { runOnlineAction } from '../../src/store/sync/syncThunks';
import { linkMembers, revokeOtherSessions } from '../support/accounts';
import { seedFriend } from '../support/seedRecords';
import {
  createSignedInDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

async function createLinkedMembers(options?: TestDeviceOptions) {
  const sender = await createSignedInDevice({ displayName: 'Noor Haddad' });
  const recipient = await createSignedInDevice(options);
  const { firstFriendId: friendId } = await linkMembers(sender, recipient);
  const sendHug = () =>
    sender.dispatch(
      runOnlineAction(api =>
        api.sendGesture({ id: createRecordId(), friendId, kind: 'hug' }),
      ),
    );
  return { recipient, sendHug };
}

const getDisplayed = (device: TestDevice) =>
  device.platform.localNotifications.displayed;

test('an edit reaches a connected second device without a manual sync', async () => {
  const first = await createSignedInDevice();
  const second = await createSignedInDevice({
    phone: first.phone,
    isRealtimeEnabled: true,
  });

  const friendId = await seedFriend(first, { name: 'Jun Park' });
  await waitUntil(
    () => second.select(selectFriendById, friendId) !== undefined,
  );

  expect(second.select(selectFriendById, friendId)?.name).toBe('Jun Park');
});

test('a return to the foreground pulls what was missed', async () => {
  const first = await createSignedInDevice();
  const second = await createSignedInDevice({
    phone: first.phone,
  });
  second.platform.appLifecycle.setIsForeground(false);
  const friendId = await seedFriend(first, { name: 'Jun Park' });
  await first.sync();

  second.platform.appLifecycle.setIsForeground(true);
  await waitUntil(
    () => second.select(selectFriendById, friendId) !== undefined,
  );

  expect(second.select(selectFriendById, friendId)?.name).toBe('Jun Park');
});

test('a received push starts a sync', async () => {
  const { recipient, sendHug } = await createLinkedMembers();
  await sendHug();

  recipient.platform.pushGateway.triggerReceive({
    type: 'gesture:new',
    id: createRecordId(),
  });
  await waitUntil(() => recipient.select(selectGestures).length > 0);

  expect(recipient.select(selectGestures)).toMatchObject([{ kind: 'hug' }]);
});

test('a gesture that arrives by socket, push and pull is displayed once', async () => {
  const { recipient, sendHug } = await createLinkedMembers({
    isRealtimeEnabled: true,
  });

  await sendHug();
  await waitUntil(() => getDisplayed(recipient).length > 0);
  await recipient.sync();

  expect(getDisplayed(recipient)).toMatchObject([{ category: 'gestures' }]);
});

test('a background refresh displays a gesture that arrived while the app was closed', async () => {
  const { recipient, sendHug } = await createLinkedMembers();
  recipient.platform.appLifecycle.setIsForeground(false);
  await recipient.restart();
  await sendHug();

  await recipient.platform.backgroundRefresh.runTask();

  expect(getDisplayed(recipient)).toMatchObject([{ category: 'gestures' }]);
});

test("a device's first sync displays no notification", async () => {
  const { recipient, sendHug } = await createLinkedMembers();
  await sendHug();

  const newDevice = await createSignedInDevice({ phone: recipient.phone });

  expect(newDevice.select(selectGestures)).toHaveLength(1);
  expect(getDisplayed(newDevice)).toEqual([]);
});

test('a connected device signs out when another device revokes its session', async () => {
  const first = await createSignedInDevice();
  const second = await createSignedInDevice({
    phone: first.phone,
    isRealtimeEnabled: true,
  });

  await revokeOtherSessions(first);
  await waitUntil(() => second.select(selectSessionStatus) !== 'signedIn');

  expect(second.select(selectSessionStatus)).toBe('signedOut');
});

import { sendGesture } from '../../src/store/gestures/gestureThunks';
import { createRecordId } from '../../src/store/records/recordThunks';
import { runOnlineAction } from '../../src/store/sync/syncThunks';
import type { GestureKind } from '../../src/types/api';
import { linkMembers, seedMemberFriend } from './accounts';
import { createSignedInDevice } from './testDevice';

// In each pair the sender is Noor Haddad, and `friendId` is her record of the recipient, Ada Park.
// Realtime is disabled, so a device pulls only when the test or a screen syncs it.

async function createDevices() {
  return {
    sender: await createSignedInDevice({
      displayName: 'Noor Haddad',
      isRealtimeEnabled: false,
    }),
    recipient: await createSignedInDevice({
      displayName: 'Ada Park',
      isRealtimeEnabled: false,
    }),
  };
}

export async function createUnlinkedDevices() {
  const { sender, recipient } = await createDevices();
  const friendId = await seedMemberFriend(sender, recipient);
  await sender.sync();
  return { sender, recipient, friendId };
}

export async function createRequestedDevices() {
  const { sender, recipient, friendId } = await createUnlinkedDevices();
  await sender.dispatch(
    runOnlineAction(api => api.createLinkRequest({ friendId })),
  );
  await recipient.sync();
  return { sender, recipient, friendId };
}

export async function createLinkedDevices() {
  const { sender, recipient } = await createDevices();
  const { firstFriendId: friendId, secondFriendId: recipientFriendId } =
    await linkMembers(sender, recipient);

  async function deliverGesture(kind: GestureKind): Promise<void> {
    await sender.dispatch(
      sendGesture({ id: createRecordId(), friendId, kind }),
    );
    await recipient.sync();
  }

  return { sender, recipient, friendId, recipientFriendId, deliverGesture };
}

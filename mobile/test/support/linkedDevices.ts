import { sendGesture } from '../../src/store/gestures/gestureThunks';
import { createRecordId } from '../../src/store/records/recordThunks';
import { runOnlineAction } from '../../src/store/sync/syncThunks';
import type { GestureKind } from '../../src/types/api';
import { seedMemberFriend } from './accounts';
import { createLinkedPair } from './devicePairs';
import { createSignedInDevice } from './testDevice';

// In each pair `friendId` is the sender's record of the recipient.
const SENDER_NAME = 'Noor Haddad';
const RECIPIENT_NAME = 'Ada Park';

export async function createUnlinkedDevices() {
  const sender = await createSignedInDevice({ displayName: SENDER_NAME });
  const recipient = await createSignedInDevice({ displayName: RECIPIENT_NAME });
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
  const {
    first: sender,
    second: recipient,
    firstFriendId: friendId,
    secondFriendId: recipientFriendId,
  } = await createLinkedPair(SENDER_NAME, RECIPIENT_NAME);

  async function deliverGesture(kind: GestureKind): Promise<void> {
    await sender.dispatch(
      sendGesture({ id: createRecordId(), friendId, kind }),
    );
    await recipient.sync();
  }

  return { sender, recipient, friendId, recipientFriendId, deliverGesture };
}

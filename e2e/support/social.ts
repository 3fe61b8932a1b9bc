import { randomUUID } from 'node:crypto';

import type { GestureKind, LinkRequest } from '../../mobile/src/types/api';
import type { Member } from './Member';

/** Returns the id of the sender's new friend record of `recipient`. */
export async function requestLink(
  sender: Member,
  recipient: Member,
  name = 'Alex Rivera',
): Promise<string> {
  const friendId = await sender.addFriend({ name, phone: recipient.phone });
  await sender.call<LinkRequest>('POST', '/links', { friendId });
  return friendId;
}

export async function sendGesture(
  sender: Member,
  friendId: string,
  kind: GestureKind,
): Promise<void> {
  await sender.call('POST', '/gestures', { id: randomUUID(), friendId, kind });
}

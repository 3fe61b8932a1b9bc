import { isLive } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { getSharedBirthday } from '../account/users.js';
import { addInboxNotification } from '../sharing/inbox.js';
import { cancelLinkRequests, matchPendingRequests } from './cancelRequests.js';
import type { FriendRecord } from './linkedFriends.js';
import {
  findRequestCopies,
  isOpenRequest,
  type RequestCopy,
  setRequestStatus,
} from './requestQueries.js';

export interface LinkOffer {
  /** The sender's copy. */
  request: RequestCopy;
  senderFriend: FriendRecord;
}

/** The sender's open request to `toUserId`, provided that its friend record can still be linked. */
export async function findLinkOffer(
  write: WriteTransaction,
  fromUserId: string,
  toUserId: string,
): Promise<LinkOffer | undefined> {
  const { sent } = await findRequestCopies(write, fromUserId, toUserId);
  const request = sent.find(copy => isOpenRequest(write, copy));
  if (!request?.fromFriendId) {
    return undefined;
  }
  const senderFriend = await write.readRecord('friend', {
    ownerId: fromUserId,
    id: request.fromFriendId,
  });
  return isLive(senderFriend) && senderFriend.linkedUserId === null
    ? { request, senderFriend }
    : undefined;
}

async function linkFriend(
  write: WriteTransaction,
  friend: FriendRecord,
  linkedUserId: string,
): Promise<void> {
  const linkedBirthday = getSharedBirthday(write.getUser(linkedUserId));
  write.saveRecord('friend', { ...friend, linkedUserId, linkedBirthday });

  // Declined copies are accepted too, which ends their cooldown.
  const { sent, received } = await findRequestCopies(
    write,
    friend.ownerId,
    linkedUserId,
  );
  for (const request of [...sent, ...received]) {
    if (request.status !== 'accepted') {
      setRequestStatus(write, request, 'accepted');
    }
  }
}

/**
 * Links both friend records, accepts every request between their owners, and notifies the sender.
 * The recipients of the pending requests of `recipientFriend`'s owner must be locked.
 */
export async function linkMembers(
  write: WriteTransaction,
  { request, senderFriend }: LinkOffer,
  recipientFriend: FriendRecord,
): Promise<void> {
  const { fromUserId, toUserId } = request;
  await linkFriend(write, senderFriend, toUserId);
  await linkFriend(write, recipientFriend, fromUserId);

  // A request that was sent from `recipientFriend` to a third member can no longer be accepted.
  const staleRequests = await write.findRecords(
    'linkRequest',
    matchPendingRequests(toUserId, [recipientFriend.id]),
  );
  await cancelLinkRequests(write, staleRequests);

  addInboxNotification(write, fromUserId, {
    kind: 'link_accepted',
    fromUserId: toUserId,
    friendId: senderFriend.id,
  });
  write.addEvent({ userId: fromUserId, type: 'link:accepted', id: request.id });
}

import { and, eq } from 'drizzle-orm';

import type { Dependencies } from '../../core/dependencies.js';
import { ApiError } from '../../core/errors.js';
import type { Queryable } from '../../db/client.js';
import { isLive, type LiveRecord, type RecordKey } from '../../db/records.js';
import { friends } from '../../db/schema/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { runWrite, type WriteScope } from '../runWrite.js';
import { endSharing } from '../sharing/endSharing.js';

export type FriendRecord = LiveRecord<'friend'>;

function createFriendNotFoundError(friendId: string): ApiError {
  return new ApiError('not_found', `No friend has id ${friendId}`);
}

export async function readFriend(
  write: WriteTransaction,
  key: RecordKey,
): Promise<FriendRecord> {
  const friend = await write.readRecord('friend', key);
  if (!isLive(friend)) {
    throw createFriendNotFoundError(key.id);
  }
  return friend;
}

export async function findLinkedFriend(
  write: WriteTransaction,
  ownerId: string,
  linkedUserId: string,
): Promise<FriendRecord | undefined> {
  const [friend] = await write.findRecords(
    'friend',
    eq(friends.ownerId, ownerId),
    eq(friends.linkedUserId, linkedUserId),
  );
  return friend;
}

export async function findLinkedUserIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .select({ ownerId: friends.ownerId })
    .from(friends)
    .where(eq(friends.linkedUserId, userId));
  return rows.map(row => row.ownerId);
}

/** Locks the friend's owner and the member linked to that friend. */
export function createLinkScope({ ownerId, id }: RecordKey): WriteScope {
  return {
    userId: ownerId,
    async findOtherUserIds(database) {
      const rows = await database
        .select({ linkedUserId: friends.linkedUserId })
        .from(friends)
        .where(and(eq(friends.ownerId, ownerId), eq(friends.id, id)));
      return rows.map(row => row.linkedUserId);
    },
  };
}

export function unlinkFriend(
  dependencies: Dependencies,
  friendKey: RecordKey,
): Promise<void> {
  return runWrite(dependencies, createLinkScope(friendKey), async write => {
    const friend = await write.readRecord('friend', friendKey);
    if (!friend) {
      throw createFriendNotFoundError(friendKey.id);
    }
    if (isLive(friend) && friend.linkedUserId !== null) {
      await endSharing(write, friend.ownerId, friend.linkedUserId);
    }
  });
}

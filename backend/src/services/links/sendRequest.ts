import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { addMilliseconds } from '../../core/clock.js';
import type { Dependencies } from '../../core/dependencies.js';
import { ApiError, createFieldError } from '../../core/errors.js';
import type { Queryable } from '../../db/client.js';
import { toPublicRecord } from '../../db/publicRecords.js';
import type { RecordKey } from '../../db/records.js';
import { friends, linkRequests } from '../../db/schema/records.js';
import { users } from '../../db/schema/users.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { LinkCreation } from '../../schemas/links.js';
import type { LinkRequest } from '../../schemas/records/linkRequest.js';
import { consumeDiscoveryLimit } from '../discovery.js';
import { runWrite } from '../runWrite.js';
import { deleteBlock, isBlocked } from './blocks.js';
import {
  findLinkedFriend,
  type FriendRecord,
  readFriend,
} from './linkedFriends.js';
import { findLinkOffer, linkMembers } from './linkMembers.js';
import { savePendingRequest } from './pendingRequest.js';
import {
  findPendingRecipientIds,
  REQUEST_LIFETIME_MS,
  type RequestCopy,
  setRequestStatus,
} from './requestQueries.js';

/** The id of the other member who has the friend's phone number: one element or none. */
async function findRecipientIds(
  database: Queryable,
  { ownerId, id }: RecordKey,
): Promise<string[]> {
  const members = await database
    .select({ id: users.id })
    .from(friends)
    .innerJoin(users, eq(users.phoneHash, friends.phoneHash))
    .where(and(eq(friends.ownerId, ownerId), eq(friends.id, id)));
  return members.map(member => member.id).filter(userId => userId !== ownerId);
}

function createAlreadyLinkedError(): ApiError {
  return createFieldError(
    'already_linked',
    'friendId',
    'the member is already linked',
  );
}

/** Answers a repeated request with the one that created the link. */
async function readAcceptedRequest(
  write: WriteTransaction,
  friend: FriendRecord,
): Promise<RequestCopy> {
  const [request] = await write.findRecords(
    'linkRequest',
    eq(linkRequests.ownerId, friend.ownerId),
    eq(linkRequests.fromFriendId, friend.id),
    eq(linkRequests.status, 'accepted'),
  );
  if (!request) {
    throw createAlreadyLinkedError();
  }
  return request;
}

function buildRequest(
  write: WriteTransaction,
  friend: FriendRecord,
  toUserId: string,
): RequestCopy {
  const sender = write.getUser(friend.ownerId);
  return {
    ownerId: sender.id,
    id: randomUUID(),
    updatedAt: write.now,
    deletedAt: null,
    fromUserId: sender.id,
    toUserId,
    fromFriendId: friend.id,
    fromDisplayName: sender.displayName ?? sender.phone,
    fromPhone: sender.phone,
    status: 'pending',
    createdAt: write.now,
    expiresAt: addMilliseconds(
      new Date(write.now),
      REQUEST_LIFETIME_MS,
    ).toISOString(),
  };
}

/** Returns null when the friend's number belongs to no member whom the caller may find. */
async function requestLink(
  dependencies: Dependencies,
  write: WriteTransaction,
  friend: FriendRecord,
  shouldUnblock: boolean,
): Promise<RequestCopy | null> {
  const senderId = friend.ownerId;
  const [recipientId] = await findRecipientIds(write.transaction, friend);
  // A member who signed up after the locks were taken is not locked.
  if (recipientId === undefined || !write.hasUser(recipientId)) {
    return null;
  }
  if (await findLinkedFriend(write, senderId, recipientId)) {
    throw createAlreadyLinkedError();
  }
  const crossedOffer = await findLinkOffer(write, recipientId, senderId);
  if (!crossedOffer && !write.getUser(recipientId).isDiscoverable) {
    return null;
  }

  if (!shouldUnblock && (await isBlocked(write, senderId, recipientId))) {
    throw new ApiError(
      'member_blocked',
      'The caller has blocked this member, and shouldUnblock is not true',
    );
  }
  // A link and a block never coexist.
  await deleteBlock(write, senderId, recipientId);
  const request = buildRequest(write, friend, recipientId);
  if (crossedOffer) {
    await linkMembers(write, crossedOffer, friend);
    return setRequestStatus(write, request, 'accepted');
  }
  return savePendingRequest(dependencies, write, request);
}

export async function sendLinkRequest(
  dependencies: Dependencies,
  userId: string,
  { friendId, shouldUnblock = false }: LinkCreation,
): Promise<LinkRequest> {
  const friendKey = { ownerId: userId, id: friendId };
  const request = await runWrite(
    dependencies,
    {
      userId,
      findOtherUserIds: async database => [
        ...(await findRecipientIds(database, friendKey)),
        ...(await findPendingRecipientIds(database, userId)),
      ],
    },
    async write => {
      const friend = await readFriend(write, friendKey);
      if (friend.linkedUserId !== null) {
        return readAcceptedRequest(write, friend);
      }
      if (friend.phoneHash === null) {
        throw createFieldError(
          'validation_failed',
          'friendId',
          'the friend has no phone number',
        );
      }
      const { phone } = write.getUser(userId);
      await consumeDiscoveryLimit(dependencies, write.transaction, phone, [
        friend.phoneHash,
      ]);
      return requestLink(dependencies, write, friend, shouldUnblock);
    },
  );
  // Thrown after the commit, so that a miss counts against the discovery limit.
  if (!request) {
    throw new ApiError(
      'not_found',
      "No discoverable member has the friend's phone number",
    );
  }
  return toPublicRecord('linkRequest', request);
}

import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';

import type { Dependencies } from '../../core/dependencies.js';
import { ApiError, createFieldError } from '../../core/errors.js';
import { hashPhone } from '../../core/hashing.js';
import { isLive, type RecordKey } from '../../db/records.js';
import { friends, linkRequests } from '../../db/schema/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { LinkAcceptance } from '../../schemas/links.js';
import { checkAccountLimits } from '../account/accountLimits.js';
import { runWrite, type WriteScope } from '../runWrite.js';
import { cancelLinkRequests } from './cancelRequests.js';
import { type FriendRecord, readFriend } from './linkedFriends.js';
import { findLinkOffer, linkMembers } from './linkMembers.js';
import {
  findPendingRecipientIds,
  type RequestCopy,
  setRequestStatus,
} from './requestQueries.js';

const DEFAULT_INTERVAL_DAYS = 30;

function createRequestScope({ ownerId, id }: RecordKey): WriteScope {
  return {
    userId: ownerId,
    async findOtherUserIds(database) {
      const rows = await database
        .select({
          fromUserId: linkRequests.fromUserId,
          toUserId: linkRequests.toUserId,
        })
        .from(linkRequests)
        .where(and(eq(linkRequests.ownerId, ownerId), eq(linkRequests.id, id)));
      return [
        ...rows.flatMap(row => [row.fromUserId, row.toUserId]),
        ...(await findPendingRecipientIds(database, ownerId)),
      ];
    },
  };
}

function createNotPendingError(requestId: string): ApiError {
  return new ApiError(
    'not_pending',
    `Link request ${requestId} is no longer pending`,
  );
}

/** Reads the caller's copy, on which `callerField` must name the caller. Returns null for a tombstone. */
async function readOwnRequest(
  write: WriteTransaction,
  key: RecordKey,
  callerField: 'fromUserId' | 'toUserId',
): Promise<RequestCopy | null> {
  const request = await write.readRecord('linkRequest', key);
  if (!request || (isLive(request) && request[callerField] !== key.ownerId)) {
    throw new ApiError('not_found', `No link request has id ${key.id}`);
  }
  return isLive(request) ? request : null;
}

async function readChosenFriend(
  write: WriteTransaction,
  key: RecordKey,
): Promise<FriendRecord> {
  const friend = await readFriend(write, key);
  if (friend.linkedUserId !== null) {
    throw createFieldError(
      'already_linked',
      'friendId',
      'the friend is linked to another member',
    );
  }
  return friend;
}

async function findOrBuildFriend(
  { config }: Dependencies,
  write: WriteTransaction,
  { ownerId, fromDisplayName, fromPhone }: RequestCopy,
  createdDate = write.now.slice(0, 'YYYY-MM-DD'.length),
): Promise<FriendRecord> {
  const [friend] = await write.findRecords(
    'friend',
    eq(friends.ownerId, ownerId),
    eq(friends.phone, fromPhone),
    isNull(friends.linkedUserId),
  );
  if (friend) {
    return friend;
  }
  checkAccountLimits(write, ownerId, 'friend');
  return {
    ownerId,
    id: randomUUID(),
    updatedAt: write.now,
    deletedAt: null,
    name: fromDisplayName,
    phone: fromPhone,
    phoneHash: hashPhone(config.discoverySalt, fromPhone),
    intervalDays: DEFAULT_INTERVAL_DAYS,
    showZodiac: false,
    createdDate,
    isReachOutEnabled: true,
    dueDateOverride: null,
    archivedAt: null,
    linkedBirthdayLeadDays: null,
    linkedUserId: null,
    linkedBirthday: null,
  };
}

export function acceptLinkRequest(
  dependencies: Dependencies,
  key: RecordKey,
  { friendId, localDate }: LinkAcceptance,
): Promise<void> {
  return runWrite(dependencies, createRequestScope(key), async write => {
    const request = await readOwnRequest(write, key, 'toUserId');
    if (request?.status === 'accepted') {
      return;
    }
    if (request?.status !== 'pending') {
      throw createNotPendingError(key.id);
    }
    const offer = await findLinkOffer(
      write,
      request.fromUserId,
      request.toUserId,
    );
    if (offer?.request.id !== key.id) {
      throw createNotPendingError(key.id);
    }
    const friend = friendId
      ? await readChosenFriend(write, { ownerId: key.ownerId, id: friendId })
      : await findOrBuildFriend(dependencies, write, request, localDate);
    await linkMembers(write, offer, friend);
  });
}

/** Changes only the recipient's copy, so the sender learns nothing. */
export function declineLinkRequest(
  dependencies: Dependencies,
  key: RecordKey,
): Promise<void> {
  return runWrite(dependencies, { userId: key.ownerId }, async write => {
    const request = await readOwnRequest(write, key, 'toUserId');
    if (request?.status === 'accepted') {
      throw createNotPendingError(key.id);
    }
    if (request?.status === 'pending') {
      setRequestStatus(write, request, 'declined');
    }
  });
}

export function cancelLinkRequest(
  dependencies: Dependencies,
  key: RecordKey,
): Promise<void> {
  return runWrite(dependencies, createRequestScope(key), async write => {
    const request = await readOwnRequest(write, key, 'fromUserId');
    if (request?.status === 'accepted') {
      throw createNotPendingError(key.id);
    }
    if (request) {
      await cancelLinkRequests(write, [request]);
    }
  });
}

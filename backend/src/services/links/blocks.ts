import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Dependencies } from '../../core/dependencies.js';
import { ApiError } from '../../core/errors.js';
import { blocks } from '../../db/schema/blocks.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { Block } from '../../schemas/links.js';
import { runWrite } from '../runWrite.js';
import { endSharing } from '../sharing/endSharing.js';
import { cancelLinkRequests } from './cancelRequests.js';
import { findLinkedFriend } from './linkedFriends.js';
import { findRequestCopies, setRequestStatus } from './requestQueries.js';

function matchBlock(ownerId: string, blockedUserId: string): SQL | undefined {
  return and(
    eq(blocks.ownerId, ownerId),
    eq(blocks.blockedUserId, blockedUserId),
  );
}

export async function isBlocked(
  write: WriteTransaction,
  ownerId: string,
  blockedUserId: string,
): Promise<boolean> {
  const rowCount = await write.transaction.$count(
    blocks,
    matchBlock(ownerId, blockedUserId),
  );
  return rowCount > 0;
}

/** Also deletes the declined requests of the blocked member, which ends their cooldown. */
export async function deleteBlock(
  write: WriteTransaction,
  ownerId: string,
  blockedUserId: string,
): Promise<void> {
  const { rowCount } = await write.transaction
    .delete(blocks)
    .where(matchBlock(ownerId, blockedUserId));
  if (rowCount === 0) {
    return;
  }
  const { received } = await findRequestCopies(write, blockedUserId, ownerId);
  for (const request of received) {
    if (request.status === 'declined') {
      write.deleteRecord('linkRequest', request);
    }
  }
}

export function listBlocks(
  { database }: Dependencies,
  userId: string,
): Promise<Block[]> {
  return database
    .select({
      userId: blocks.blockedUserId,
      displayName: blocks.displayName,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .where(eq(blocks.ownerId, userId))
    .orderBy(desc(blocks.createdAt));
}

export function blockMember(
  dependencies: Dependencies,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  const scope = {
    userId,
    findOtherUserIds: () => Promise.resolve([blockedUserId]),
  };
  return runWrite(dependencies, scope, async write => {
    if (await isBlocked(write, userId, blockedUserId)) {
      return;
    }
    const friend = await findLinkedFriend(write, userId, blockedUserId);
    const { received } = await findRequestCopies(write, blockedUserId, userId);
    const displayName = friend?.name ?? received[0]?.fromDisplayName;
    if (displayName === undefined) {
      throw new ApiError(
        'not_found',
        `No linked friend or requester has userId ${blockedUserId}`,
      );
    }

    await write.transaction.insert(blocks).values({
      ownerId: userId,
      blockedUserId,
      displayName,
      createdAt: write.now,
    });
    await endSharing(write, userId, blockedUserId);
    for (const request of received) {
      if (request.status === 'pending') {
        setRequestStatus(write, request, 'declined');
      }
    }
    // The blocked member must not be able to accept an earlier request of the caller's.
    const { sent } = await findRequestCopies(write, userId, blockedUserId);
    await cancelLinkRequests(
      write,
      sent.filter(request => request.status === 'pending'),
    );
  });
}

export function unblockMember(
  dependencies: Dependencies,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  return runWrite(dependencies, { userId }, write =>
    deleteBlock(write, userId, blockedUserId),
  );
}

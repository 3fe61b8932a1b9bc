import { and, eq, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/recordQueries.js';
import { isLive, type LiveRecord } from '../../db/records.js';
import { linkRequests } from '../../db/schema/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';

/** Matches the pending requests that `ownerId` sent from any of `friendIds`. */
export function matchPendingRequests(
  ownerId: string,
  friendIds: string[],
): SQL | undefined {
  return and(
    eq(linkRequests.ownerId, ownerId),
    eq(linkRequests.status, 'pending'),
    isAnyOf(linkRequests.fromFriendId, friendIds),
  );
}

/** Deletes the sender's copies, and each recipient's copy that is still pending. */
export async function cancelLinkRequests(
  write: WriteTransaction,
  sentRequests: LiveRecord<'linkRequest'>[],
): Promise<void> {
  const recipientKeys = sentRequests.map(({ id, toUserId }) => ({
    ownerId: toUserId,
    id,
  }));
  await write.loadRecords('linkRequest', recipientKeys);

  for (const request of sentRequests) {
    write.deleteRecord('linkRequest', request);
  }
  for (const key of recipientKeys) {
    const request = write.getRecord('linkRequest', key);
    if (isLive(request) && request.status === 'pending') {
      write.deleteRecord('linkRequest', key);
    }
  }
}

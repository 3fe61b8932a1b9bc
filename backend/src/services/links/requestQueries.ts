import { and, eq } from 'drizzle-orm';

import { DAY_MS } from '../../core/clock.js';
import type { Queryable } from '../../db/client.js';
import type { LiveRecord } from '../../db/records.js';
import { linkRequests } from '../../db/schema/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';

export const REQUEST_LIFETIME_MS = 30 * DAY_MS;
/** After a decline, the same sender's requests are not delivered for this long. */
export const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

export type RequestCopy = LiveRecord<'linkRequest'>;

interface RequestCopies {
  /** The sender's copies. */
  sent: RequestCopy[];
  /** The recipient's copies. */
  received: RequestCopy[];
}

export async function findRequestCopies(
  write: WriteTransaction,
  fromUserId: string,
  toUserId: string,
): Promise<RequestCopies> {
  const copies = await write.findRecords(
    'linkRequest',
    eq(linkRequests.fromUserId, fromUserId),
    eq(linkRequests.toUserId, toUserId),
  );
  return {
    sent: copies.filter(copy => copy.ownerId === fromUserId),
    received: copies.filter(copy => copy.ownerId === toUserId),
  };
}

/** The recipients of the pending requests of `senderId`. A new link can cancel such a request. */
export async function findPendingRecipientIds(
  database: Queryable,
  senderId: string,
): Promise<(string | null)[]> {
  const rows = await database
    .select({ toUserId: linkRequests.toUserId })
    .from(linkRequests)
    .where(
      and(
        eq(linkRequests.ownerId, senderId),
        eq(linkRequests.fromUserId, senderId),
        eq(linkRequests.status, 'pending'),
      ),
    );
  return rows.map(row => row.toUserId);
}

export function isOpenRequest(
  write: WriteTransaction,
  request: RequestCopy,
): boolean {
  return request.status === 'pending' && request.expiresAt > write.now;
}

export function setRequestStatus(
  write: WriteTransaction,
  request: RequestCopy,
  status: RequestCopy['status'],
): RequestCopy {
  const updatedRequest = { ...request, status, updatedAt: write.now };
  write.saveRecord('linkRequest', updatedRequest);
  return updatedRequest;
}

import { DAY_MS } from '../../core/clock.js';
import type { Dependencies } from '../../core/dependencies.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { consumeRateLimit, recordOccurrence } from '../rateLimits.js';
import { isBlocked } from './blocks.js';
import { cancelLinkRequests } from './cancelRequests.js';
import {
  DECLINE_COOLDOWN_MS,
  findRequestCopies,
  isOpenRequest,
  REQUEST_LIFETIME_MS,
  type RequestCopy,
} from './requestQueries.js';

const MAX_REQUESTS_PER_DAY = 20;

/**
 * A repeat within 30 days sends no event and keeps the first request's `createdAt`,
 * so that cancelling and resending cannot notify the recipient again. A link ends that period.
 */
async function deliverRequest(
  dependencies: Dependencies,
  write: WriteTransaction,
  request: RequestCopy,
  receivedCopies: RequestCopy[],
): Promise<void> {
  const { id, fromUserId, toUserId } = request;
  const linkTimes = receivedCopies
    .filter(copy => copy.status === 'accepted')
    .map(copy => Date.parse(copy.updatedAt));
  const firstSentAt = await recordOccurrence(dependencies, write.transaction, {
    name: 'link requests',
    subject: `${fromUserId}:${toUserId}:${Math.max(0, ...linkTimes)}`,
    windowMs: REQUEST_LIFETIME_MS,
    occurredAt: new Date(write.now),
  });
  write.saveRecord('linkRequest', {
    ...request,
    ownerId: toUserId,
    fromFriendId: null,
    createdAt: firstSentAt?.toISOString() ?? request.createdAt,
  });
  if (!firstSentAt) {
    write.addEvent({ userId: toUserId, type: 'link:request', id });
  }
}

/** Returns the sender's copy: `request`, or the open request that it repeats. */
export async function savePendingRequest(
  dependencies: Dependencies,
  write: WriteTransaction,
  request: RequestCopy,
): Promise<RequestCopy> {
  const { fromUserId, toUserId, fromFriendId } = request;
  const { sent, received } = await findRequestCopies(
    write,
    fromUserId,
    toUserId,
  );
  const openRequest = sent.find(copy => isOpenRequest(write, copy));
  if (openRequest?.fromFriendId === fromFriendId) {
    return openRequest;
  }
  // Every request leaves a row with its recipient, even when it is cancelled.
  await consumeRateLimit(dependencies, write.transaction, {
    name: 'link requests to one member in 24 hours',
    subject: `${fromUserId}:${toUserId}`,
    maxCount: MAX_REQUESTS_PER_DAY,
    windowMs: DAY_MS,
  });
  await cancelLinkRequests(
    write,
    sent.filter(copy => copy.status === 'pending'),
  );
  write.saveRecord('linkRequest', request);

  // The sender's copy is the same in every case, so that a decline or block stays undetectable.
  const isInCooldown = received.some(
    ({ status, updatedAt }) =>
      status === 'declined' &&
      Date.parse(write.now) - Date.parse(updatedAt) < DECLINE_COOLDOWN_MS,
  );
  if (!isInCooldown && !(await isBlocked(write, toUserId, fromUserId))) {
    await deliverRequest(dependencies, write, request, received);
  }
  return request;
}

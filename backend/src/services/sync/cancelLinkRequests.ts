import { isLive, type LiveRecord } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';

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

import { readOutboxBatch, type OutboxEntry } from '../database/outbox';
import { LIMITS } from '../types/api';
import { acknowledgeBatch } from './pushResults';
import { updateClockOffset, type SyncContext } from './syncContext';

/** Returns the number of entries that left the outbox. */
async function pushBatch(
  context: SyncContext,
  entries: readonly OutboxEntry[],
): Promise<number> {
  context.assertIsActive();
  const { results, serverTime } = await context.api
    .pushChanges(
      entries.map(({ change, changedFields }) => ({
        ...change,
        changedFields,
      })),
    )
    .catch(error => {
      context.pushBatchSize.reduceAfterError(error, entries.length);
      throw error;
    });
  const serverClock = updateClockOffset(context, serverTime);
  const sentEntries = entries.map((entry, index) => {
    const result = results[index];
    if (!result) {
      throw new Error(
        `results has ${results.length} elements, expected ${entries.length}`,
      );
    }
    return { entry, result };
  });

  const batch = await context.database.runTransaction(connection => {
    context.assertIsActive();
    return acknowledgeBatch(
      connection,
      context.userId,
      sentEntries,
      serverClock,
    );
  });
  context.assertIsActive();
  context.listener.onBatchPushed(batch);
  return batch.acknowledgedRecordIds.length;
}

/**
 * Sends the outbox in order, so a child is never sent before its friend.
 * Returns false when entries remain that the server refuses for now.
 */
export async function pushOutbox(context: SyncContext): Promise<boolean> {
  // A batch that is rejected as clock_skew is sent once more, with corrected timestamps.
  let stalledBatchCount = 0;
  while (stalledBatchCount < 2) {
    const entries = await context.database.runQuery(connection =>
      readOutboxBatch(connection, context.userId, {
        maxCount: context.pushBatchSize.getCount(),
        maxBytes: LIMITS.pushBodyBytes,
      }),
    );
    if (entries.length === 0) {
      context.pushBatchSize.reset();
      return true;
    }
    const acknowledgedCount = await pushBatch(context, entries);
    stalledBatchCount = acknowledgedCount === 0 ? stalledBatchCount + 1 : 0;
  }
  return false;
}

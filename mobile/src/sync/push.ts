import { readOutboxBatch, type OutboxEntry } from '../database/outbox';
import { LIMITS } from '../types/api';
import { acknowledgeBatch, type SentEntry } from './pushResults';
import {
  updateClockOffset,
  yieldInForeground,
  type SyncContext,
} from './syncContext';
import type { ServerClock } from './timestamps';

interface SentBatch {
  sentEntries: SentEntry[];
  serverClock: ServerClock;
}

function readBatch(
  context: SyncContext,
  afterEntry?: OutboxEntry,
): Promise<OutboxEntry[]> {
  return context.database.runQuery(connection =>
    readOutboxBatch(connection, context.userId, {
      afterSequence: afterEntry?.sequence ?? 0,
      maxCount: context.pushBatchSize.getCount(),
      maxBytes: LIMITS.pushBodyBytes,
    }),
  );
}

async function sendBatch(
  context: SyncContext,
  entries: readonly OutboxEntry[],
): Promise<SentBatch> {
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
  return { sentEntries, serverClock };
}

/** Returns the number of entries that left the outbox. */
async function saveResults(
  context: SyncContext,
  { sentEntries, serverClock }: SentBatch,
): Promise<number> {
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
 * Sends one batch at a time, and does the SQLite work while the server works.
 * It stops at a batch with a failure, because saving that batch's results can
 * change the later entries. Returns the number of entries that left the outbox.
 */
async function pushUntilFailure(
  context: SyncContext,
  firstEntries: readonly OutboxEntry[],
): Promise<number> {
  let acknowledgedCount = 0;
  let entries = firstEntries;
  let request = sendBatch(context, entries);
  for (;;) {
    const [sentBatch, nextEntries] = await Promise.all([
      request,
      readBatch(context, entries.at(-1)),
    ]);
    const hasFailure = sentBatch.sentEntries.some(
      ({ result }) => result.outcome !== 'applied',
    );
    if (hasFailure || nextEntries.length === 0) {
      return acknowledgedCount + (await saveResults(context, sentBatch));
    }
    entries = nextEntries;
    request = sendBatch(context, entries);
    // Its error is thrown in the next iteration, and must not count as unhandled until then.
    request.catch(() => undefined);
    await yieldInForeground(context);
    acknowledgedCount += await saveResults(context, sentBatch);
  }
}

/**
 * Sends the outbox in order, so a child is never sent before its friend.
 * Returns false when entries remain that the server refuses for now.
 */
export async function pushOutbox(context: SyncContext): Promise<boolean> {
  // A batch that is rejected as clock_skew is sent once more, with corrected timestamps.
  let stalledBatchCount = 0;
  while (stalledBatchCount < 2) {
    const entries = await readBatch(context);
    if (entries.length === 0) {
      context.pushBatchSize.reset();
      return true;
    }
    const acknowledgedCount = await pushUntilFailure(context, entries);
    stalledBatchCount = acknowledgedCount === 0 ? stalledBatchCount + 1 : 0;
  }
  return false;
}

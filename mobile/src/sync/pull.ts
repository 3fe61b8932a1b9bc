import type { PullResponse } from '../api/endpoints';
import { writeServerChanges } from './queuedEdits';
import {
  updateClockOffset,
  yieldInForeground,
  type SyncContext,
} from './syncContext';

async function fetchPage(
  context: SyncContext,
  cursor: string | null,
): Promise<PullResponse> {
  context.assertIsActive();
  const limit = context.pullPageSize.getCount();
  try {
    const page = await context.api.pullChanges({
      since: cursor ?? undefined,
      limit,
    });
    updateClockOffset(context, page.serverTime);
    return page;
  } catch (error) {
    context.pullPageSize.reduceAfterError(error, limit);
    throw error;
  }
}

async function savePage(
  context: SyncContext,
  { changes, cursor, hasMore }: PullResponse,
): Promise<void> {
  const { checkpoint } = context;
  if (changes.length > 0) {
    const writtenChanges = await context.database.runTransaction(connection => {
      context.assertIsActive();
      return writeServerChanges(connection, context.userId, changes);
    });
    context.assertIsActive();
    context.listener.onPagePulled({
      writtenChanges,
      changeCount: changes.length,
      isFirstSync: checkpoint.lastSyncAtMs === null,
    });
  }
  // After a crash before this save, the page is pulled again, which is harmless.
  checkpoint.cursor = cursor;
  if (!hasMore) {
    checkpoint.lastSyncAtMs = context.clock.getNow().getTime();
  }
  await context.checkpointStorage.save(checkpoint);
}

export async function pullChanges(context: SyncContext): Promise<void> {
  let page = await fetchPage(context, context.checkpoint.cursor);
  while (page.hasMore) {
    // The next page downloads while this one is written.
    const nextPage = fetchPage(context, page.cursor);
    // Its error is thrown below, and must not count as unhandled until then.
    nextPage.catch(() => undefined);
    await yieldInForeground(context);
    await savePage(context, page);
    page = await nextPage;
  }
  await savePage(context, page);
  context.pullPageSize.reset();
}

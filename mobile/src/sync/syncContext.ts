import type { Api } from '../api/endpoints';
import type { Database } from '../database/database';
import type { JsonStorage } from '../database/jsonStorage';
import type { WrittenChanges } from '../database/records';
import { yieldToEventLoop } from '../domain/mapInBatches';
import type { AppLifecycle, Clock } from '../platform/device';
import type { FailedChange } from '../types/records';
import type { BatchSize } from './BatchSize';
import type { SyncCheckpoint } from './checkpoint';
import type { ServerClock } from './timestamps';

export interface PushedBatch {
  writtenChanges: WrittenChanges;
  failedChanges: FailedChange[];
  /** One element for each entry that left the outbox. */
  acknowledgedRecordIds: string[];
}

export interface PulledPage {
  writtenChanges: WrittenChanges;
  changeCount: number;
  isFirstSync: boolean;
}

/** Each method is called after the commit that it reports. */
export interface SyncListener {
  onSyncStarted(): void;
  onBatchPushed(batch: PushedBatch): void;
  onPagePulled(page: PulledPage): void;
  onSyncSucceeded(syncedAtMs: number): void;
  onSyncFailed(error: unknown): void;
}

export interface SyncDependencies {
  api: Api;
  database: Database;
  checkpointStorage: JsonStorage<SyncCheckpoint>;
  clock: Clock;
  appLifecycle: AppLifecycle;
  listener: SyncListener;
}

/** The sync state of one signed-in member. */
export interface SyncContext extends SyncDependencies {
  userId: string;
  checkpoint: SyncCheckpoint;
  pushBatchSize: BatchSize;
  pullPageSize: BatchSize;
  /** Throws once the session has ended. */
  assertIsActive(): void;
}

/** Call this as soon as the response arrives. */
export function updateClockOffset(
  context: SyncContext,
  serverTime: string,
): ServerClock {
  const serverTimeMs = Date.parse(serverTime);
  const clockOffsetMs = serverTimeMs - context.clock.getNow().getTime();
  context.checkpoint.clockOffsetMs = clockOffsetMs;
  return { serverTimeMs, clockOffsetMs };
}

/** Lets a request start and the screen render. Android pauses timers in the background. */
export async function yieldInForeground(context: SyncContext): Promise<void> {
  if (context.appLifecycle.getIsForeground()) {
    await yieldToEventLoop();
  }
}

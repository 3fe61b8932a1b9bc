import { ApiError } from '../api/ApiError';
import { getBackoffDelayMs } from '../api/backoff';
import { LIMITS } from '../types/api';
import { BatchSize } from './BatchSize';
import type { SyncCheckpoint } from './checkpoint';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import type { SyncContext, SyncDependencies } from './syncContext';

export interface SyncEngine {
  start(userId: string, checkpoint: SyncCheckpoint): void;
  /** Resolves once the running sync can no longer write. */
  stop(): Promise<void>;
  /** Resolves after a whole sync that starts after this call, or rejects with its error. */
  runSync(): Promise<void>;
  getClockOffsetMs(): number;
}

interface Failure {
  error: unknown;
  failedAtMs: number;
  retryAfterMs: number;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { appLifecycle, clock, listener } = dependencies;
  let activeContext: SyncContext | null = null;
  let runningSync: Promise<unknown> = Promise.resolve();
  let queuedSync: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastFailure: Failure | null = null;
  let failureCount = 0;

  function scheduleRetry(minDelayMs: number): void {
    failureCount += 1;
    // In the background a sync is one attempt: Android pauses timers there.
    if (appLifecycle.getIsForeground()) {
      retryTimer = setTimeout(
        () => {
          lastFailure = null;
          // The listener has the outcome.
          runSync().catch(() => undefined);
        },
        Math.max(minDelayMs, getBackoffDelayMs(failureCount)),
      );
    }
  }

  function throwDuringRetryAfter(): void {
    if (lastFailure) {
      const elapsedMs = clock.getNow().getTime() - lastFailure.failedAtMs;
      if (elapsedMs >= 0 && elapsedMs < lastFailure.retryAfterMs) {
        throw lastFailure.error;
      }
    }
  }

  function handleFailure(error: unknown): void {
    const retryAfterSeconds =
      error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
    lastFailure = {
      error,
      failedAtMs: clock.getNow().getTime(),
      retryAfterMs: retryAfterSeconds * 1_000,
    };
    scheduleRetry(lastFailure.retryAfterMs);
    listener.onSyncFailed(error);
  }

  async function pushAndPull(): Promise<void> {
    const context = activeContext;
    if (!context) {
      throw new ApiError('noSession');
    }
    throwDuringRetryAfter();
    clearTimeout(retryTimer);
    listener.onSyncStarted();
    try {
      const isOutboxEmpty = await pushOutbox(context);
      await pullChanges(context);
      context.assertIsActive();
      if (isOutboxEmpty) {
        failureCount = 0;
      } else {
        scheduleRetry(0);
      }
    } catch (error) {
      if (context === activeContext) {
        handleFailure(error);
      }
      throw error;
    }
    listener.onSyncSucceeded(clock.getNow().getTime());
  }

  // Every call during a running sync shares the one sync that follows it.
  function runSync(): Promise<void> {
    if (!queuedSync) {
      queuedSync = runningSync.then(() => {
        queuedSync = null;
        return pushAndPull();
      });
      runningSync = queuedSync.catch(() => undefined);
    }
    return queuedSync;
  }

  return {
    start(userId, checkpoint) {
      const context: SyncContext = {
        ...dependencies,
        userId,
        checkpoint: { ...checkpoint },
        pushBatchSize: new BatchSize(LIMITS.pushChangeCount),
        pullPageSize: new BatchSize(LIMITS.pullPageSize),
        assertIsActive() {
          if (context !== activeContext) {
            throw new ApiError('noSession');
          }
        },
      };
      activeContext = context;
    },
    async stop() {
      activeContext = null;
      lastFailure = null;
      failureCount = 0;
      clearTimeout(retryTimer);
      await runningSync;
    },
    runSync,
    getClockOffsetMs: () => activeContext?.checkpoint.clockOffsetMs ?? 0,
  };
}

import type { OutboxEntry } from '../database/outbox';
import { LIMITS } from '../types/api';

export interface ServerClock {
  /** The server's time in its latest response. */
  serverTimeMs: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

/** An edit is always later than the version that it edited, even on a slow clock. */
export function getEditTimestamp(
  serverTimeMs: number,
  baseUpdatedAt: string | null,
): string {
  const earliestMs = baseUpdatedAt ? Date.parse(baseUpdatedAt) + 1 : 0;
  return new Date(Math.max(serverTimeMs, earliestMs)).toISOString();
}

/**
 * Recomputes `updatedAt` of `entries`, which are in queue order, after a
 * clock_skew rejection. Each keeps its original edit time, so an old edit
 * still loses to a newer one from another device.
 */
export function correctTimestamps(
  entries: readonly OutboxEntry[],
  { serverTimeMs, clockOffsetMs }: ServerClock,
): OutboxEntry[] {
  const correctedUpdatedAtById = new Map<string, string>();
  return entries.map(entry => {
    const { record } = entry.change;
    // The server cannot have acknowledged a version that is too far ahead.
    const isBaseAcknowledged =
      entry.baseUpdatedAt !== null &&
      Date.parse(entry.baseUpdatedAt) <= serverTimeMs + LIMITS.clockSkewMs;
    const baseUpdatedAt =
      correctedUpdatedAtById.get(record.id) ??
      (isBaseAcknowledged ? entry.baseUpdatedAt : null);
    // The minimum covers a device clock that was corrected after the edit.
    const updatedAt = getEditTimestamp(
      Math.min(entry.editedAtMs + clockOffsetMs, serverTimeMs),
      baseUpdatedAt,
    );
    correctedUpdatedAtById.set(record.id, updatedAt);
    const deletedAt = record.deletedAt === null ? null : updatedAt;
    return {
      ...entry,
      baseUpdatedAt,
      change: {
        entity: entry.change.entity,
        record: { ...record, updatedAt, deletedAt },
      } as OutboxEntry['change'],
    };
  });
}

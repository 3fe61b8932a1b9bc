import { createJsonStorage, type JsonStorage } from '../database/jsonStorage';
import type { KeyValueStorage } from '../platform/storage';

/** What sync resumes from after a restart. */
export interface SyncCheckpoint {
  /** null before the first page. */
  cursor: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** When a pull last reached the final page; null until the first sync is complete. */
  lastSyncAtMs: number | null;
}

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  clockOffsetMs: 0,
  lastSyncAtMs: null,
};

export function createCheckpointStorage(
  keyValueStorage: KeyValueStorage,
): JsonStorage<SyncCheckpoint> {
  return createJsonStorage(
    keyValueStorage,
    'syncCheckpoint',
    INITIAL_CHECKPOINT,
  );
}

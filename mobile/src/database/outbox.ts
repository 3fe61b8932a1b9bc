import type { SqliteConnection, SqlValue } from '../platform/sqlite';
import type { RecordChange, WritableEntity } from '../types/records';
import { executeForItems, selectJsonItems } from './database';

export interface QueuedEdit {
  change: RecordChange<WritableEntity>;
  /** Omitted for a creation or a deletion. */
  changedFields?: string[];
  /** The device's clock at the edit, without the server offset. */
  editedAtMs: number;
  /** `updatedAt` of the version that was edited; null for a creation. */
  baseUpdatedAt: string | null;
}

export interface OutboxEntry extends QueuedEdit {
  sequence: number;
}

export interface OutboxBatchLimits {
  afterSequence: number;
  maxCount: number;
  maxBytes: number;
}

const ENTRY_ITEM = `'[' || sequence || ',' || data || ']' AS item`;

async function selectEntries(
  connection: SqliteConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<OutboxEntry[]> {
  const items = await selectJsonItems<[number, QueuedEdit]>(
    connection,
    sql,
    parameters,
  );
  return items
    .map(([sequence, edit]) => Object.assign(edit, { sequence }))
    .sort((first, second) => first.sequence - second.sequence);
}

export function insertOutboxEntries(
  connection: SqliteConnection,
  userId: string,
  edits: readonly QueuedEdit[],
): Promise<void> {
  return executeForItems(
    connection,
    `INSERT INTO outbox (user_id, record_id, data)
      SELECT ?2, value ->> '$.change.record.id', value FROM json_each(?1)`,
    edits,
    [userId],
  );
}

/** Returns the oldest entries that fit `limits`. An entry is larger than the change that it sends. */
export function readOutboxBatch(
  connection: SqliteConnection,
  userId: string,
  limits: OutboxBatchLimits,
): Promise<OutboxEntry[]> {
  return selectEntries(
    connection,
    `SELECT ${ENTRY_ITEM} FROM outbox WHERE sequence IN (
      SELECT sequence FROM (
        SELECT sequence, sum(byte_count) OVER (ORDER BY sequence) AS total_bytes FROM (
          SELECT sequence, length(CAST(data AS BLOB)) AS byte_count FROM outbox
          WHERE user_id = ? AND sequence > ? ORDER BY sequence LIMIT ?
        )
      ) WHERE total_bytes <= ?
    )`,
    [userId, limits.afterSequence, limits.maxCount, limits.maxBytes],
  );
}

export function readOutboxEntriesOfRecords(
  connection: SqliteConnection,
  userId: string,
  recordIds: readonly string[],
): Promise<OutboxEntry[]> {
  return selectEntries(
    connection,
    `SELECT ${ENTRY_ITEM} FROM outbox
      WHERE user_id = ? AND record_id IN (SELECT value FROM json_each(?))`,
    [userId, JSON.stringify(recordIds)],
  );
}

/** Returns one element for each entry, so an id repeats when its record has several. */
export function readUnsentRecordIds(
  connection: SqliteConnection,
  userId: string,
): Promise<string[]> {
  return selectJsonItems(
    connection,
    'SELECT json_quote(record_id) AS item FROM outbox WHERE user_id = ?',
    [userId],
  );
}

export function updateOutboxEntries(
  connection: SqliteConnection,
  entries: readonly OutboxEntry[],
): Promise<void> {
  return executeForItems(
    connection,
    `UPDATE outbox SET data = json_remove(value, '$.sequence')
      FROM json_each(?) WHERE sequence = value ->> 'sequence'`,
    entries,
  );
}

export function deleteOutboxEntries(
  connection: SqliteConnection,
  entries: readonly OutboxEntry[],
): Promise<void> {
  return executeForItems(
    connection,
    'DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))',
    entries.map(entry => entry.sequence),
  );
}

export async function deleteOutboxOfUser(
  connection: SqliteConnection,
  userId: string,
): Promise<void> {
  await connection.execute('DELETE FROM outbox WHERE user_id = ?', [userId]);
}

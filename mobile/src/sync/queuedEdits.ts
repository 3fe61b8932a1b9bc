import {
  readOutboxEntriesOfRecords,
  type OutboxEntry,
} from '../database/outbox';
import { writeChanges, type WrittenChanges } from '../database/records';
import { groupBy } from '../domain/collections';
import type { SqliteConnection } from '../platform/sqlite';
import { isLiveChange, type RecordChange } from '../types/records';
import { getEditedFields, pickFields } from './fields';

export async function readEntriesByRecordId(
  connection: SqliteConnection,
  userId: string,
  recordIds: readonly string[],
): Promise<Map<string, OutboxEntry[]>> {
  const entries = await readOutboxEntriesOfRecords(
    connection,
    userId,
    recordIds,
  );
  return groupBy(entries, entry => entry.change.record.id);
}

function applyQueuedEdit(
  change: RecordChange,
  entry: OutboxEntry,
): RecordChange {
  if (!isLiveChange(change)) {
    return change;
  }
  const { record } = entry.change;
  if (record.deletedAt !== null) {
    return entry.change;
  }
  const updatedAt =
    Date.parse(record.updatedAt) > Date.parse(change.record.updatedAt)
      ? record.updatedAt
      : change.record.updatedAt;
  const editedValues = pickFields(record, getEditedFields(entry));
  return {
    entity: change.entity,
    record: { ...change.record, ...editedValues, updatedAt },
  } as RecordChange;
}

/** Writes records from the server with the queued edits on top, so that no edit disappears from the screen. */
export async function writeServerChanges(
  connection: SqliteConnection,
  userId: string,
  changes: readonly RecordChange[],
): Promise<WrittenChanges> {
  const entriesByRecordId = await readEntriesByRecordId(
    connection,
    userId,
    changes.map(change => change.record.id),
  );
  return writeChanges(
    connection,
    changes.map(
      change =>
        entriesByRecordId
          .get(change.record.id)
          ?.reduce(applyQueuedEdit, change) ?? change,
    ),
  );
}

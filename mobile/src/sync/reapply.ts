import { readRecordsById } from '../database/records';
import { hasTombstone } from '../database/tombstones';
import { getRestoredId } from '../domain/restoredId';
import type { SqliteConnection } from '../platform/sqlite';
import type { FailedChange, RecordEdit } from '../types/records';
import { addGroupedFields, getWritableFields, pickFields } from './fields';
import { RecordNotFoundError } from './localEdits';

async function resolveId(
  connection: SqliteConnection,
  id: string,
): Promise<string> {
  return (await hasTombstone(connection, id))
    ? resolveId(connection, getRestoredId(id))
    : id;
}

async function resolveFriendId(
  connection: SqliteConnection,
  friendId: string,
): Promise<string> {
  const resolvedId = await resolveId(connection, friendId);
  const [friend] = await readRecordsById(connection, 'friend', [resolvedId]);
  if (!friend) {
    throw new RecordNotFoundError('friend', friendId);
  }
  return resolvedId;
}

/** Builds the edit that saves a failed change again. */
export async function createReapplyingEdit(
  connection: SqliteConnection,
  { change, unsavedFields }: FailedChange,
): Promise<RecordEdit> {
  const { entity, record } = change;
  if (record.deletedAt !== null) {
    return { type: 'delete', entity, id: record.id };
  }
  const id = await resolveId(connection, record.id);
  const [storedRecord] = await readRecordsById(connection, entity, [id]);
  if (storedRecord) {
    const patch = pickFields(record, addGroupedFields(entity, unsavedFields));

    return { type: 'update', entity, id, patch };
  }

  const fields = pickFields(record, getWritableFields(entity, record));
  if (typeof fields.friendId === 'string') {
    fields.friendId = await resolveFriendId(connection, fields.friendId);
  }
  return { type: 'create', entity, id, fields } as RecordEdit;
}

import { readConnectsOfFriend } from '../database/connects';
import { readUnsentRecordIds } from '../database/outbox';
import { readListedRecordsOfFriend } from '../database/records';
import type { SqliteConnection } from '../platform/sqlite';
import type { Friend } from '../types/api';
import type {
  LiveChange,
  RecordChange,
  DeletionChange,
  WritableEntity,
} from '../types/records';

export interface DeletionCascade {
  /** The friend's tombstone, and the new state of each record that refers to the friend. */
  changes: RecordChange[];
  /** Without a deletion of its own, a child's queued edit would be reported as failed. */
  unsentChildDeletions: DeletionChange<WritableEntity>[];
}

/** The copy of a shared record outlives the friend; every other child is deleted. */
function cascadeToChild(child: LiveChange, deletedAt: string): RecordChange {
  const { entity, record } = child;
  if (
    'syncState' in record &&
    ['confirmed', 'unlinked'].includes(record.syncState)
  ) {
    return {
      entity,
      record: { ...record, syncState: 'unlinked', sharedWithUserId: null },
    } as RecordChange;
  }
  return { entity, record: { id: record.id, updatedAt: deletedAt, deletedAt } };
}

/** Predicts what the server does when `friend` is deleted; the next pull confirms it. */
export async function readDeletionCascade(
  connection: SqliteConnection,
  userId: string,
  friend: Friend,
  deletedAt: string,
): Promise<DeletionCascade> {
  const connects = await readConnectsOfFriend(connection, friend.id);
  const children: LiveChange[] = [
    ...connects.map(record => ({ entity: 'connect' as const, record })),
    ...(await readListedRecordsOfFriend(connection, friend.id)),
  ];
  const childChanges = children.map(child => cascadeToChild(child, deletedAt));
  const hasSharedCopy = childChanges.some(
    ({ record }) => record.deletedAt === null,
  );
  const tombstone = {
    id: friend.id,
    updatedAt: deletedAt,
    deletedAt,
    name: hasSharedCopy ? friend.name : undefined,
  };
  const unsentIds = new Set(await readUnsentRecordIds(connection, userId));

  return {
    changes: [{ entity: 'friend', record: tombstone }, ...childChanges],
    // Only a writable record can have a queued edit.
    unsentChildDeletions: childChanges.filter(
      (change): change is DeletionChange<WritableEntity> =>
        change.record.deletedAt !== null && unsentIds.has(change.record.id),
    ),
  };
}

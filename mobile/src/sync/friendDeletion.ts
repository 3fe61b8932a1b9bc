import { readConnectsOfFriend } from '../database/connects';
import { readUnsentRecordIds } from '../database/outbox';
import { readListedRecordsOfFriend } from '../database/records';
import type { SqliteConnection } from '../platform/sqlite';
import type { LiveChange, WritableEntity } from '../types/records';

export interface DeletionCascade {
  /** Copies of shared records, which outlive the friend. */
  unlinkedChildren: LiveChange<WritableEntity>[];
  deletedChildren: LiveChange<WritableEntity>[];
  /** The ids of the records with queued edits. */
  unsentIds: Set<string>;
}

/** Predicts what the server does to a deleted friend's records; the next pull confirms it. */
export async function readDeletionCascade(
  connection: SqliteConnection,
  userId: string,
  friendId: string,
): Promise<DeletionCascade> {
  const connects = await readConnectsOfFriend(connection, friendId);
  const cascade: DeletionCascade = {
    unlinkedChildren: [],
    deletedChildren: connects.map(record => ({ entity: 'connect', record })),
    unsentIds: new Set(await readUnsentRecordIds(connection, userId)),
  };
  for (const child of await readListedRecordsOfFriend(connection, friendId)) {
    if (
      child.entity !== 'specialDate' &&
      ['confirmed', 'unlinked'].includes(child.record.syncState)
    ) {
      cascade.unlinkedChildren.push({
        entity: child.entity,
        record: {
          ...child.record,
          syncState: 'unlinked',
          sharedWithUserId: null,
        },
      } as LiveChange<WritableEntity>);
    } else {
      cascade.deletedChildren.push(child);
    }
  }
  return cascade;
}

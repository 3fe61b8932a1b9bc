import type { SqliteConnection } from '../platform/sqlite';
import {
  isLiveChange,
  type Entity,
  type LatestContact,
  type LiveChange,
  type RecordByEntity,
  type RecordChange,
  type RecordsByEntity,
} from '../types/records';
import {
  deleteConnects,
  readFriendIdsOfConnects,
  readLatestContacts,
  upsertConnects,
} from './connects';
import { executeForItems, selectJsonItems } from './database';
import { upsertTombstones } from './tombstones';

/** The entities that the store holds in full. Contacts are paged from SQLite. */
export type ListedEntity = Exclude<Entity, 'connect'>;
export type ListedRecords = Pick<RecordsByEntity, ListedEntity>;

/** What the store needs to follow a write. */
export interface WrittenChanges {
  changes: RecordChange<ListedEntity>[];
  /** The friends whose contact log may have changed. */
  contactLogFriendIds: string[];
  /** For those of `contactLogFriendIds` who have a contact. */
  latestContacts: LatestContact[];
}

function isListedChange(
  change: RecordChange,
): change is RecordChange<ListedEntity> {
  return change.entity !== 'connect';
}

/** Writes `changes` with a fixed number of statements. Each record may appear once. */
export async function writeChanges(
  connection: SqliteConnection,
  changes: readonly RecordChange[],
): Promise<WrittenChanges> {
  const liveChanges = changes.filter(isLiveChange);
  const deletions = changes.flatMap(change =>
    isLiveChange(change) ? [] : [change],
  );
  const connects = liveChanges
    .filter(change => change.entity === 'connect')
    .map(change => change.record);
  const deletedConnectIds = deletions
    .filter(change => change.entity === 'connect')
    .map(change => change.record.id);
  const contactLogFriendIds = [
    ...new Set([
      ...connects.map(connect => connect.friendId),
      ...(await readFriendIdsOfConnects(connection, deletedConnectIds)),
      // A friend can arrive after its contacts.
      ...changes
        .filter(change => change.entity === 'friend')
        .map(change => change.record.id),
    ]),
  ];

  await upsertConnects(connection, connects);
  await deleteConnects(connection, deletedConnectIds);
  await executeForItems(
    connection,
    `INSERT OR REPLACE INTO records (entity, id, data)
      SELECT value ->> 'entity', value ->> '$.record.id', value -> 'record' FROM json_each(?)`,
    liveChanges
      .filter(isListedChange)
      .map(({ entity, record }) => ({ entity, record })),
  );
  await executeForItems(
    connection,
    `DELETE FROM records WHERE (entity, id) IN
      (SELECT value ->> 'entity', value ->> '$.record.id' FROM json_each(?))`,
    deletions.filter(isListedChange),
  );
  await upsertTombstones(
    connection,
    deletions.map(change => change.record),
  );

  return {
    changes: changes.filter(isListedChange),
    contactLogFriendIds,
    latestContacts: await readLatestContacts(connection, contactLogFriendIds),
  };
}

export function readRecordsById<Name extends Entity>(
  connection: SqliteConnection,
  entity: Name,
  ids: readonly string[],
): Promise<RecordByEntity[Name][]> {
  const hasListedId = 'id IN (SELECT value FROM json_each(?))';
  return entity === 'connect'
    ? selectJsonItems(
        connection,
        `SELECT data AS item FROM connects WHERE ${hasListedId}`,
        [JSON.stringify(ids)],
      )
    : selectJsonItems(
        connection,
        `SELECT data AS item FROM records WHERE entity = ? AND ${hasListedId}`,
        [entity, JSON.stringify(ids)],
      );
}

export function readListedRecordsOfFriend(
  connection: SqliteConnection,
  friendId: string,
): Promise<LiveChange<ListedEntity>[]> {
  return selectJsonItems(
    connection,
    `SELECT json_object('entity', entity, 'record', json(data)) AS item FROM records
      WHERE data ->> 'friendId' = ?`,
    [friendId],
  );
}

export async function readListedRecords(
  connection: SqliteConnection,
): Promise<ListedRecords> {
  const readEntity = <Name extends ListedEntity>(entity: Name) =>
    selectJsonItems<RecordByEntity[Name]>(
      connection,
      'SELECT data AS item FROM records WHERE entity = ?',
      [entity],
    );
  return {
    user: await readEntity('user'),
    friend: await readEntity('friend'),
    specialDate: await readEntity('specialDate'),
    borrowing: await readEntity('borrowing'),
    loveRec: await readEntity('loveRec'),
    linkRequest: await readEntity('linkRequest'),
    gesture: await readEntity('gesture'),
    inboxNotification: await readEntity('inboxNotification'),
  };
}

/** Leaves the outbox and the failed changes, whose rows name their owner. */
export async function deleteAllRecords(
  connection: SqliteConnection,
): Promise<void> {
  await connection.execute('DELETE FROM records');
  await connection.execute('DELETE FROM connects');
  await connection.execute('DELETE FROM tombstones');
}

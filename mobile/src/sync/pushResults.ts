import { insertFailedChanges } from '../database/failedChanges';
import {
  deleteOutboxEntries,
  readOutboxEntriesOfRecords,
  updateOutboxEntries,
  type OutboxEntry,
} from '../database/outbox';
import { readRecordsById, type WrittenChanges } from '../database/records';
import { deleteTombstones } from '../database/tombstones';
import type { SqliteConnection } from '../platform/sqlite';
import type { PushResult } from '../types/api';
import type {
  FailedChange,
  RecordChange,
  WritableRecord,
} from '../types/records';
import { filterDifferingFields, getEditedFields } from './fields';
import { readEntriesByRecordId, writeServerChanges } from './queuedEdits';
import type { PushedBatch } from './syncContext';
import { correctTimestamps, type ServerClock } from './timestamps';

export interface SentEntry {
  entry: OutboxEntry;
  result: PushResult;
}

const getRecordId = ({ entry }: SentEntry): string => entry.change.record.id;

function getFriendId({ change }: OutboxEntry): string {
  return 'friendId' in change.record
    ? change.record.friendId
    : change.record.id;
}

/** The server stores a share that cannot take effect as private, which is not a conflict. */
function isStoredAsPrivate({ outcome, record }: PushResult): boolean {
  return (
    outcome === 'superseded' &&
    record !== undefined &&
    'sharedWithUserId' in record &&
    record.sharedWithUserId === null
  );
}

/** Returns null when nothing is lost: the member's later edits replace or delete what failed. */
function createFailedChange(
  { entry, result }: SentEntry,
  entriesOfRecord: readonly OutboxEntry[],
  friendName: string | null,
): FailedChange | null {
  const laterEntries = entriesOfRecord.filter(
    ({ sequence }) => sequence > entry.sequence,
  );
  if (laterEntries.some(({ change }) => change.record.deletedAt !== null)) {
    return null;
  }
  const storedRecord =
    result.record && !result.record.deletedAt
      ? (result.record as WritableRecord)
      : null;
  const ignoredFields = [
    ...laterEntries.flatMap(getEditedFields),
    ...(isStoredAsPrivate(result) ? ['sharedWithUserId'] : []),
  ];
  const unsavedFields = filterDifferingFields(
    getEditedFields(entry).filter(field => !ignoredFields.includes(field)),
    entry.change.record,
    storedRecord ?? {},
  );
  if (unsavedFields.length === 0 && entry.change.record.deletedAt === null) {
    return null;
  }
  return {
    id: entry.sequence,
    outcome: result.outcome === 'superseded' ? 'superseded' : 'rejected',
    change: entry.change,
    unsavedFields,
    storedRecord,
    friendName,
    error: result.error ?? null,
    editedAtMs: entry.editedAtMs,
  };
}

async function saveFailedChanges(
  connection: SqliteConnection,
  userId: string,
  failures: readonly SentEntry[],
): Promise<FailedChange[]> {
  if (failures.length === 0) {
    return [];
  }
  const entriesByRecordId = await readEntriesByRecordId(
    connection,
    userId,
    failures.map(getRecordId),
  );
  const friends = await readRecordsById(
    connection,
    'friend',
    failures.map(({ entry }) => getFriendId(entry)),
  );
  const friendNames = new Map(friends.map(({ id, name }) => [id, name]));
  const failedChanges = failures.flatMap(
    failure =>
      createFailedChange(
        failure,
        entriesByRecordId.get(getRecordId(failure)) ?? [],
        friendNames.get(getFriendId(failure.entry)) ?? null,
      ) ?? [],
  );
  await insertFailedChanges(connection, userId, failedChanges);
  return failedChanges;
}

/** Replaces each record whose edit failed with the server's version, or removes it if there is none. */
async function revertFailedRecords(
  connection: SqliteConnection,
  userId: string,
  failures: readonly SentEntry[],
): Promise<WrittenChanges> {
  const lastFailures = [
    ...new Map(
      failures.map(failure => [getRecordId(failure), failure]),
    ).values(),
  ];
  const writtenChanges = await writeServerChanges(
    connection,
    userId,
    lastFailures.map(({ entry, result }) => {
      const { id, updatedAt } = entry.change.record;
      const record = result.record ?? { id, updatedAt, deletedAt: updatedAt };
      return { entity: entry.change.entity, record } as RecordChange;
    }),
  );
  // The server has never stored these ids, so they remain available.
  await deleteTombstones(
    connection,
    lastFailures.filter(({ result }) => !result.record).map(getRecordId),
  );
  return writtenChanges;
}

async function correctSkewedEntries(
  connection: SqliteConnection,
  userId: string,
  skewedIds: readonly string[],
  serverClock: ServerClock,
): Promise<void> {
  if (skewedIds.length > 0) {
    const entries = await readOutboxEntriesOfRecords(
      connection,
      userId,
      skewedIds,
    );
    await updateOutboxEntries(
      connection,
      correctTimestamps(entries, serverClock),
    );
  }
}

/** Removes the sent entries from the outbox, except those that a retry can still apply. */
export async function acknowledgeBatch(
  connection: SqliteConnection,
  userId: string,
  sentEntries: readonly SentEntry[],
  serverClock: ServerClock,
): Promise<PushedBatch> {
  const skewedIds = new Set(
    sentEntries
      .filter(({ result }) => result.error?.code === 'clock_skew')
      .map(getRecordId),
  );
  const isRetained = ({ entry, result }: SentEntry) =>
    result.error?.code === 'clock_skew' ||
    (result.error?.code === 'friend_not_found' &&
      skewedIds.has(getFriendId(entry)));
  const settledEntries = sentEntries.filter(sent => !isRetained(sent));
  const failures = settledEntries.filter(
    ({ result }) => result.outcome !== 'applied',
  );

  const failedChanges = await saveFailedChanges(connection, userId, failures);
  await deleteOutboxEntries(
    connection,
    settledEntries.map(({ entry }) => entry),
  );
  await correctSkewedEntries(connection, userId, [...skewedIds], serverClock);
  return {
    writtenChanges: await revertFailedRecords(connection, userId, failures),
    failedChanges,
    acknowledgedRecordIds: settledEntries.map(getRecordId),
  };
}

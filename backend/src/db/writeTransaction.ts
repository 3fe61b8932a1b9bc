import { and, eq, isNull, type SQL } from 'drizzle-orm';

import type { MemberEvent } from '../realtime/notifier.js';
import { INPUT_SCHEMAS } from '../schemas/sync.js';
import type { Transaction } from './client.js';
import { hasAnyKey, selectRecords, upsertRecords } from './recordQueries.js';
import {
  formatKey,
  isLive,
  type LiveRecord,
  OWNED_ENTITIES,
  type OwnedEntity,
  RECORD_TABLES,
  type RecordKey,
  type StoredRecord,
} from './records.js';
import { type UserRow, users } from './schema/users.js';

type AnyRecord = StoredRecord<OwnedEntity>;

export type UserChanges = Partial<
  Omit<UserRow, 'id' | 'cursor' | 'lastCursor' | 'friendCount' | 'recordCount'>
>;

const MICROSECONDS_PER_MS = 1_000;

/** The lowest cursor of a row that is written at `time`. */
export function getMinCursor(time: Date): number {
  return time.getTime() * MICROSECONDS_PER_MS;
}

// Incoming copies are excluded, so that a linked friend cannot fill the account.
function countsTowardsLimit(record: AnyRecord | undefined): boolean {
  return isLive(record) && !('isIncoming' in record && record.isIncoming);
}

function createMapsByEntity(): Record<OwnedEntity, Map<string, AnyRecord>> {
  return Object.fromEntries(
    OWNED_ENTITIES.map(entity => [entity, new Map()]),
  ) as Record<OwnedEntity, Map<string, AnyRecord>>;
}

/**
 * The unit of work over the synced rows of locked users. Saved records stay in
 * memory until `flush`, which writes one statement an entity.
 */
export class WriteTransaction {
  /** The transaction's time, in ISO 8601. */
  readonly now: string;
  readonly changedUserIds = new Set<string>();
  readonly events: MemberEvent[] = [];

  private readonly usersById: Map<string, UserRow>;
  private readonly minCursor: number;
  private readonly cachedRecords = createMapsByEntity();
  private readonly dirtyRecords = createMapsByEntity();

  constructor(
    /** For the tables that are not synced. */
    readonly transaction: Transaction,
    lockedUsers: UserRow[],
    now: Date,
  ) {
    this.usersById = new Map(lockedUsers.map(user => [user.id, user]));
    this.now = now.toISOString();
    this.minCursor = getMinCursor(now);
  }

  hasUser(userId: string): boolean {
    return this.usersById.has(userId);
  }

  getUser(userId: string): UserRow {
    const user = this.usersById.get(userId);
    if (!user) {
      throw new Error(`User ${userId} is not locked by this transaction`);
    }
    return user;
  }

  async updateUser(userId: string, changes: UserChanges): Promise<UserRow> {
    const cursor = this.assignCursor(userId);
    const values = { ...changes, updatedAt: this.now, cursor };
    await this.transaction
      .update(users)
      .set(values)
      .where(eq(users.id, userId));
    return Object.assign(this.getUser(userId), values);
  }

  /** Deletes the user and, by cascade, every row that the user owns. */
  async deleteUser(userId: string): Promise<void> {
    await this.flush();
    await this.transaction.delete(users).where(eq(users.id, userId));
    this.usersById.delete(userId);
    this.changedUserIds.delete(userId);
  }

  /** Reads `keys`, tombstones included, so that `getRecord` can return them. */
  async loadRecords(entity: OwnedEntity, keys: RecordKey[]): Promise<void> {
    const cache = this.cachedRecords[entity];
    const missingKeys = keys.filter(key => !cache.has(formatKey(key)));
    if (missingKeys.length > 0) {
      await this.cacheRecords(entity, hasAnyKey(entity, missingKeys));
    }
  }

  /** The current version of a record that this transaction has loaded, found or saved. */
  getRecord<E extends OwnedEntity>(
    entity: E,
    key: RecordKey,
  ): StoredRecord<E> | undefined {
    return this.cachedRecords[entity].get(formatKey(key)) as
      StoredRecord<E> | undefined;
  }

  async readRecord<E extends OwnedEntity>(
    entity: E,
    key: RecordKey,
  ): Promise<StoredRecord<E> | undefined> {
    await this.loadRecords(entity, [key]);
    return this.getRecord(entity, key);
  }

  /** The live records that meet every condition, this transaction's writes included. */
  async findRecords<E extends OwnedEntity>(
    entity: E,
    ...conditions: (SQL | undefined)[]
  ): Promise<LiveRecord<E>[]> {
    await this.flushEntity(entity);
    const records = await this.cacheRecords(
      entity,
      and(isNull(RECORD_TABLES[entity].deletedAt), ...conditions),
    );
    return records as LiveRecord<E>[];
  }

  /** Creates a record, or replaces one that this transaction has read. */
  saveRecord<E extends OwnedEntity>(entity: E, record: StoredRecord<E>): void {
    const owner = this.getUser(record.ownerId);
    const cacheKey = formatKey(record);
    if (entity in INPUT_SCHEMAS) {
      const previous = this.cachedRecords[entity].get(cacheKey);
      const countChange =
        Number(countsTowardsLimit(record)) -
        Number(countsTowardsLimit(previous));
      owner.recordCount += countChange;
      owner.friendCount += entity === 'friend' ? countChange : 0;
    }
    this.cachedRecords[entity].set(cacheKey, record);
    this.dirtyRecords[entity].set(cacheKey, record);
  }

  /** Replaces a record that this transaction has read with a tombstone. */
  deleteRecord(entity: OwnedEntity, { ownerId, id }: RecordKey): void {
    const { now } = this;
    this.saveRecord(entity, { ownerId, id, updatedAt: now, deletedAt: now });
  }

  /** Queues a socket event and push, which are sent only after the commit. */
  addEvent(event: MemberEvent): void {
    this.events.push(event);
  }

  async flush(): Promise<void> {
    for (const entity of OWNED_ENTITIES) {
      await this.flushEntity(entity);
    }
    for (const userId of this.changedUserIds) {
      const { lastCursor, friendCount, recordCount } = this.getUser(userId);
      await this.transaction
        .update(users)
        .set({ lastCursor, friendCount, recordCount })
        .where(eq(users.id, userId));
    }
  }

  private async flushEntity(entity: OwnedEntity): Promise<void> {
    const records = [...this.dirtyRecords[entity].values()];
    if (records.length > 0) {
      this.dirtyRecords[entity].clear();
      const cursors = records.map(record => this.assignCursor(record.ownerId));
      await upsertRecords(this.transaction, entity, records, cursors);
    }
  }

  private async cacheRecords<E extends OwnedEntity>(
    entity: E,
    condition: SQL | undefined,
  ): Promise<StoredRecord<E>[]> {
    const records = await selectRecords(this.transaction, entity, condition);
    for (const record of records) {
      this.cachedRecords[entity].set(formatKey(record), record);
    }
    return records;
  }

  // The user's row stays locked until the commit, so cursors increase in commit order.
  private assignCursor(userId: string): number {
    const user = this.getUser(userId);
    user.lastCursor = Math.max(user.lastCursor + 1, this.minCursor);
    this.changedUserIds.add(userId);
    return user.lastCursor;
  }
}

import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../db/client.js';
import { isAnyOf } from '../../db/recordQueries.js';
import {
  isLive,
  type LiveRecord,
  RECORD_TABLES,
  type RecordKey,
} from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { SyncState } from '../../schemas/records/common.js';

export const SHARED_ENTITIES = ['borrowing', 'loveRec'] as const;

export type SharedEntity = (typeof SHARED_ENTITIES)[number];

/** One member's copy of a record that can be shared. */
export type Copy = LiveRecord<SharedEntity>;

export function isSharedEntity(entity: string): entity is SharedEntity {
  return SHARED_ENTITIES.some(sharedEntity => sharedEntity === entity);
}

/** The members with whom `ownerId` shares the copies `ids`. */
export async function findSharingUserIds(
  database: Queryable,
  entity: SharedEntity,
  ownerId: string,
  ids: string[],
): Promise<(string | null)[]> {
  if (ids.length === 0) {
    return [];
  }
  const table = RECORD_TABLES[entity];
  const rows = await database
    .selectDistinct({ userId: table.sharedWithUserId })
    .from(table)
    .where(and(eq(table.ownerId, ownerId), isAnyOf(table.id, ids)));
  return rows.map(row => row.userId);
}

function getCounterpartKey(copy: Copy): RecordKey | undefined {
  const { sharedWithUserId, counterpartId } = copy;
  return sharedWithUserId && counterpartId
    ? { ownerId: sharedWithUserId, id: counterpartId }
    : undefined;
}

/** The other member's copy, while `copy` is shared. `write` must have loaded it. */
export function getCounterpart<T extends Copy>(
  write: WriteTransaction,
  entity: SharedEntity,
  copy: T,
): T | undefined {
  const key = getCounterpartKey(copy);
  const counterpart = key && write.getRecord(entity, key);
  return isLive(counterpart) ? (counterpart as T) : undefined;
}

export async function loadCounterparts(
  write: WriteTransaction,
  entity: SharedEntity,
  copies: Copy[],
): Promise<void> {
  const keys = copies.flatMap(copy => getCounterpartKey(copy) ?? []);
  await write.loadRecords(entity, keys);
}

export function isIncomingProposal(copy: Copy): boolean {
  return copy.isIncoming && copy.syncState === 'proposed';
}

export function toPrivateCopy<T extends Copy>(
  copy: T,
  syncState: SyncState,
): T {
  return {
    ...copy,
    syncState,
    sharedId: syncState === 'local' ? null : copy.sharedId,
    sharedWithUserId: null,
    counterpartId: null,
  };
}

/**
 * Ends sharing for a copy after an unlink, or an action of the other member.
 * An incoming proposal is deleted; any other copy becomes private.
 */
export function detachCopy(
  write: WriteTransaction,
  entity: SharedEntity,
  copy: Copy,
  syncState: SyncState = copy.syncState === 'proposed' ? 'local' : 'unlinked',
): void {
  if (isIncomingProposal(copy)) {
    write.deleteRecord(entity, copy);
  } else {
    write.saveRecord(entity, {
      ...toPrivateCopy(copy, syncState),
      sharingEndedAt: write.now,
    });
  }
}

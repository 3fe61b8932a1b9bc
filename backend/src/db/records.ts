import type { z } from 'zod';

import type { Tombstone } from '../schemas/records/common.js';
import type { Entity, RECORD_SCHEMAS } from '../schemas/sync.js';
import {
  borrowings,
  connects,
  friends,
  gestures,
  inboxNotifications,
  linkRequests,
  loveRecs,
  specialDates,
} from './schema/records.js';

/** The entities that are stored by owner and id: all but `user`. */
export type OwnedEntity = Exclude<Entity, 'user'>;

/** Rows are written in this order, so a friend precedes the children created with it. */
export const RECORD_TABLES = {
  friend: friends,
  connect: connects,
  specialDate: specialDates,
  borrowing: borrowings,
  loveRec: loveRecs,
  linkRequest: linkRequests,
  gesture: gestures,
  inboxNotification: inboxNotifications,
} as const satisfies Record<OwnedEntity, unknown>;

export const OWNED_ENTITIES = Object.keys(RECORD_TABLES) as OwnedEntity[];

export interface RecordKey {
  ownerId: string;
  id: string;
}

export function formatKey({ ownerId, id }: RecordKey): string {
  return ownerId + id;
}

/** Epoch milliseconds by field, only for the fields whose time differs from `updatedAt`. */
export type FieldUpdatedAt = Record<string, number>;

interface MergeState {
  fieldUpdatedAt?: FieldUpdatedAt | null;
}

interface MirrorState {
  /** The id of the other member's copy, while the record is shared. */
  counterpartId?: string | null;
  /** The first `sharedId`. It identifies the copies left by earlier shares of the same record. */
  originId?: string | null;
  sharingEndedAt?: string | null;
  /** Whether the owner changed a mirrored field while the copy was not confirmed. */
  hasPrivateEdits?: boolean | null;
}

/** The columns that no client receives. */
interface InternalFields {
  friend: MergeState;
  connect: MergeState;
  specialDate: MergeState;
  borrowing: MergeState & MirrorState;
  loveRec: MergeState & MirrorState;
  linkRequest: unknown;
  gesture: unknown;
  inboxNotification: unknown;
}

export type LiveRecord<E extends OwnedEntity> = {
  [K in OwnedEntity]: z.infer<(typeof RECORD_SCHEMAS)[K]> &
    InternalFields[K] &
    RecordKey;
}[E];

export type StoredTombstone = Tombstone & RecordKey;

export type StoredRecord<E extends OwnedEntity> =
  LiveRecord<E> | StoredTombstone;

/** A record before and after a batch of changes. `before` is undefined for a new id. */
export interface Transition<T> {
  before: T | undefined;
  after: T | StoredTombstone;
}

export function isLive<T extends { deletedAt: string | null }>(
  record: T | undefined,
): record is Exclude<T, StoredTombstone> {
  return record?.deletedAt === null;
}

import type { z } from 'zod';

import type { Tombstone } from '../schemas/records/common.js';
import { type Entity, RECORD_SCHEMAS } from '../schemas/sync.js';
import type { StoredTombstone } from './records.js';

export type PublicRecord<E extends Entity> = z.infer<
  (typeof RECORD_SCHEMAS)[E]
>;

export function getPublicFields(entity: Entity): string[] {
  return Object.keys(RECORD_SCHEMAS[entity].shape);
}

/** Keeps only the fields of a live row that the API publishes. */
export function toPublicRecord<E extends Entity>(
  entity: E,
  row: Omit<PublicRecord<E>, 'deletedAt'>,
): PublicRecord<E> {
  const values: Record<string, unknown> = { ...row, deletedAt: null };
  return Object.fromEntries(
    getPublicFields(entity).map(field => [field, values[field]]),
  ) as PublicRecord<E>;
}

export function toPublicTombstone(tombstone: StoredTombstone): Tombstone {
  const { id, updatedAt, deletedAt, name } = tombstone;
  return { id, updatedAt, deletedAt, name: name ?? undefined };
}

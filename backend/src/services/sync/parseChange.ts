import { type Column, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';

import {
  type ApiError,
  createFieldError,
  createValidationError,
} from '../../core/errors.js';
import { TIMESTAMP_SQL_TYPE } from '../../db/columns.js';
import { RECORD_TABLES } from '../../db/records.js';
import { LIMITS } from '../../schemas/limits.js';
import { idSchema } from '../../schemas/primitives.js';
import { tombstoneSchema } from '../../schemas/records/common.js';
import {
  changedFieldsSchema,
  INPUT_SCHEMAS,
  type WritableEntity,
} from '../../schemas/sync.js';
import type { FieldEdit, FieldValues } from './mergeFields.js';

export interface ValidChange extends FieldEdit {
  entity: WritableEntity;
  id: string;
  record: FieldValues & {
    id: string;
    updatedAt: string;
    deletedAt: string | null;
    friendId?: string;
    sharedWithUserId?: string | null;
  };
}

/** `entity` and `id` are set where they are valid, so that the result can carry the stored record. */
export interface InvalidChange {
  entity?: WritableEntity;
  id?: string;
  error: ApiError;
}

export type ParsedChange = ValidChange | InvalidChange;

export const WRITABLE_ENTITIES = Object.keys(INPUT_SCHEMAS) as WritableEntity[];

const entitySchema = z.enum(WRITABLE_ENTITIES);
const changeSchema = z.object({
  entity: entitySchema,
  record: z.unknown(),
  changedFields: changedFieldsSchema,
});
const deletionSchema = tombstoneSchema.omit({ name: true });

const TIMESTAMP_FIELDS = new Set(
  WRITABLE_ENTITIES.flatMap(entity =>
    Object.entries<Column>(getTableColumns(RECORD_TABLES[entity]))
      .filter(([, column]) => column.getSQLType() === TIMESTAMP_SQL_TYPE)
      .map(([field]) => field),
  ),
);
const CANONICAL_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

function getProperty(value: unknown, name: string): unknown {
  return typeof value === 'object' && value !== null
    ? (value as FieldValues)[name]
    : undefined;
}

/** The id as the client sent it, valid or not. */
export function getSentId(input: unknown): string | null {
  const id = getProperty(getProperty(input, 'record'), 'id');
  return typeof id === 'string' ? id : null;
}

// Timestamps are stored and compared with millisecond precision.
function normalizeTimestamps(record: FieldValues): void {
  for (const field of TIMESTAMP_FIELDS) {
    const value = record[field];
    if (
      typeof value === 'string' &&
      value.length !== CANONICAL_TIMESTAMP_LENGTH
    ) {
      record[field] = new Date(value).toISOString();
    }
  }
}

function createInvalidChange(input: unknown, error: ApiError): InvalidChange {
  return {
    entity: entitySchema.safeParse(getProperty(input, 'entity')).data,
    id: idSchema.safeParse(getSentId(input)).data,
    error,
  };
}

export function parseChange(input: unknown, now: Date): ParsedChange {
  const change = changeSchema.safeParse(input);
  if (!change.success) {
    const error = createValidationError(change.error, 'change');
    return createInvalidChange(input, error);
  }

  const { entity, record: sentRecord, changedFields } = change.data;
  const isDeletion = (getProperty(sentRecord, 'deletedAt') ?? null) !== null;
  const schema = isDeletion ? deletionSchema : INPUT_SCHEMAS[entity];
  const { data: record, error } = schema.safeParse(sentRecord);
  if (error) {
    return createInvalidChange(input, createValidationError(error, 'record'));
  }

  normalizeTimestamps(record);
  if (Date.parse(record.updatedAt) - now.getTime() > LIMITS.clockSkewMs) {
    const reason = `must be at most ${LIMITS.clockSkewMs} ms after the server time ${now.toISOString()}, received ${record.updatedAt}`;
    return createInvalidChange(
      input,
      createFieldError('clock_skew', 'updatedAt', reason),
    );
  }
  return { entity, id: record.id, record, changedFields };
}

export function isValidChange(change: ParsedChange): change is ValidChange {
  return !('error' in change);
}

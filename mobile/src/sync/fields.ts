import type { QueuedEdit } from '../database/outbox';
import type { WritableEntity } from '../types/records';

export type FieldValues = Record<string, unknown>;

const UNSHARED_VALUES = {
  sharedId: null,
  isIncoming: false,
  syncState: 'local',
};

/** The server-owned fields, with their values in a record that the server has not received yet. */
export const INITIAL_SERVER_VALUES: Record<WritableEntity, FieldValues> = {
  friend: { phoneHash: null, linkedUserId: null, linkedBirthday: null },
  connect: {},
  specialDate: {},
  borrowing: UNSHARED_VALUES,
  loveRec: UNSHARED_VALUES,
};

/** Fields that are valid only together, and therefore change together. */
const FIELD_GROUPS: Record<WritableEntity, string[][]> = {
  friend: [],
  connect: [['at', 'localDate']],
  specialDate: [['month', 'day', 'year']],
  borrowing: [
    ['kind', 'amountMinor', 'currency', 'itemName'],
    ['date', 'dueDate'],
  ],
  loveRec: [],
};

const METADATA_FIELDS = ['id', 'updatedAt', 'deletedAt'];

export function getWritableFields(
  entity: WritableEntity,
  values: FieldValues,
): string[] {
  return Object.keys(values).filter(
    field =>
      !METADATA_FIELDS.includes(field) &&
      !(field in INITIAL_SERVER_VALUES[entity]),
  );
}

export function addGroupedFields(
  entity: WritableEntity,
  fields: readonly string[],
): string[] {
  const groupedFields = FIELD_GROUPS[entity].filter(group =>
    group.some(field => fields.includes(field)),
  );
  return [...new Set([...fields, ...groupedFields.flat()])];
}

export function getEditedFields({
  change,
  changedFields,
}: QueuedEdit): string[] {
  return changedFields ?? getWritableFields(change.entity, change.record);
}

export function pickFields(
  values: FieldValues,
  fields: readonly string[],
): FieldValues {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

export function filterDifferingFields(
  fields: readonly string[],
  first: FieldValues,
  second: FieldValues,
): string[] {
  return fields.filter(field => first[field] !== second[field]);
}

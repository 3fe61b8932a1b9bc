import { liveRecordShape } from '../../schemas/records/common.js';
import { INPUT_SCHEMAS, type WritableEntity } from '../../schemas/sync.js';
import type { FieldGroup } from './mergeFields.js';

function createFieldGroups(
  entity: WritableEntity,
  ...compoundGroups: FieldGroup[]
): FieldGroup[] {
  const groupedFields = compoundGroups.flat();
  const singleGroups = Object.keys(INPUT_SCHEMAS[entity].shape)
    .filter(field => !(field in liveRecordShape))
    .filter(field => !groupedFields.includes(field))
    .map((field): FieldGroup => [field]);
  return [...compoundGroups, ...singleGroups];
}

/** Every field that a client writes. A field that is not named here merges on its own. */
export const FIELD_GROUPS: Record<WritableEntity, FieldGroup[]> = {
  friend: createFieldGroups('friend'),
  connect: createFieldGroups('connect', ['at', 'localDate']),
  specialDate: createFieldGroups('specialDate', ['month', 'day', 'year']),
  borrowing: createFieldGroups(
    'borrowing',
    ['kind', 'amountMinor', 'currency', 'itemName'],
    ['date', 'dueDate'],
  ),
  loveRec: createFieldGroups('loveRec'),
};

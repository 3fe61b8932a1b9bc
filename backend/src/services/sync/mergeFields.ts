import type { FieldUpdatedAt } from '../../db/records.js';

export type FieldValues = Record<string, unknown>;

/** Fields that are valid only together, and so share one time. The first field names the group. */
export type FieldGroup = readonly [string, ...string[]];

/** The last `updatedAt` of every group, in epoch milliseconds. */
export type GroupTimes = Record<string, number>;

export interface Versioned {
  updatedAt: string;
  fieldUpdatedAt?: FieldUpdatedAt | null;
}

export interface FieldEdit {
  record: FieldValues & { updatedAt: string };
  /** Omitted: every field. */
  changedFields?: readonly string[];
}

export interface LostField {
  field: string;
  /** The time of the stored value that stays. */
  storedTimeMs: number;
}

export interface MergeResult {
  /** The values of the groups that the edit won. */
  values: FieldValues;
  groupTimes: GroupTimes;
  /** The changed fields that lost to a different value. */
  lostFields: LostField[];
}

/** Last writer wins, group by group. On a tie the stored value stays. */
export function mergeFields(
  groups: readonly FieldGroup[],
  storedValues: FieldValues,
  storedTimes: GroupTimes,
  { record, changedFields }: FieldEdit,
): MergeResult {
  const editTimeMs = Date.parse(record.updatedAt);
  const result: MergeResult = {
    values: {},
    groupTimes: { ...storedTimes },
    lostFields: [],
  };
  for (const group of groups) {
    const editedFields = group.filter(
      field => changedFields?.includes(field) ?? true,
    );
    const storedTimeMs = storedTimes[group[0]] ?? -Infinity;
    if (editedFields.length > 0 && editTimeMs > storedTimeMs) {
      result.groupTimes[group[0]] = editTimeMs;
      for (const field of group) {
        result.values[field] = record[field];
      }
    } else {
      result.lostFields.push(
        ...editedFields
          .filter(field => record[field] !== storedValues[field])
          .map(field => ({ field, storedTimeMs })),
      );
    }
  }
  return result;
}

export function getGroupTimes(
  groups: readonly FieldGroup[],
  { updatedAt, fieldUpdatedAt }: Versioned,
): GroupTimes {
  const defaultTimeMs = Date.parse(updatedAt);
  return Object.fromEntries(
    groups.map(([name]) => [name, fieldUpdatedAt?.[name] ?? defaultTimeMs]),
  );
}

/** The stored form of `groupTimes`: it omits every time that equals `updatedAt`. */
export function createVersion(
  groupTimes: GroupTimes,
  updatedAtMs: number,
): Required<Versioned> {
  const entries = Object.entries(groupTimes).filter(
    ([, timeMs]) => timeMs !== updatedAtMs,
  );
  return {
    updatedAt: new Date(updatedAtMs).toISOString(),
    fieldUpdatedAt: entries.length > 0 ? Object.fromEntries(entries) : null,
  };
}

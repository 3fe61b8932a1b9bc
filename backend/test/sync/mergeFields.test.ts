import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createVersion,
  type FieldGroup,
  type FieldValues,
  getGroupTimes,
  mergeFields,
} from '../../src/services/sync/mergeFields.js';

const GROUPS: FieldGroup[] = [['date', 'dueDate'], ['note']];
const STORED_VALUES = { date: 1, dueDate: 2, note: 'stored' };
const STORED_TIMES = { date: 100, note: 200 };

function buildEdit(timeMs: number, fields: object, changedFields?: string[]) {
  const updatedAt = new Date(timeMs).toISOString();
  return { record: { ...STORED_VALUES, ...fields, updatedAt }, changedFields };
}

function mergeEdit(edit: ReturnType<typeof buildEdit>) {
  return mergeFields(GROUPS, STORED_VALUES, STORED_TIMES, edit);
}

test('an edit wins only the fields that are older than it', () => {
  const result = mergeEdit(buildEdit(150, { date: 5, note: 'edited' }));

  expect(result).toEqual({
    values: { date: 5, dueDate: 2 },
    groupTimes: { date: 150, note: 200 },
    lostFields: [{ field: 'note', storedTimeMs: 200 }],
  });
});

test('the stored value stays on a tie', () => {
  const result = mergeEdit(buildEdit(200, { note: 'edited' }, ['note']));

  expect(result.values).toEqual({});
});

test('a field that loses to an equal value is not reported', () => {
  expect(mergeEdit(buildEdit(50, {})).lostFields).toEqual([]);
});

test('a changed field moves its whole group', () => {
  const edit = buildEdit(300, { date: 8, dueDate: 9 }, ['dueDate']);

  expect(mergeEdit(edit).values).toEqual({ date: 8, dueDate: 9 });
});

test('a version stores only the times that differ from updatedAt', () => {
  const version = createVersion(STORED_TIMES, 200);

  expect(version.fieldUpdatedAt).toEqual({ date: 100 });
  expect(getGroupTimes(GROUPS, version)).toEqual(STORED_TIMES);
});

test('edits with distinct times give the same record in any order', () => {
  const editsArbitrary = fc.uniqueArray(
    fc.record({
      timeMs: fc.nat(400),
      fields: fc.record({ date: fc.nat(), dueDate: fc.nat(), note: fc.nat() }),
      changedFields: fc.subarray(['date', 'dueDate', 'note']),
    }),
    { selector: edit => edit.timeMs },
  );

  function mergeAll(edits: ReturnType<typeof buildEdit>[]) {
    let values: FieldValues = STORED_VALUES;
    let times: Record<string, number> = STORED_TIMES;
    for (const edit of edits) {
      const result = mergeFields(GROUPS, values, times, edit);
      values = { ...values, ...result.values };
      times = result.groupTimes;
    }
    return values;
  }

  fc.assert(
    fc.property(editsArbitrary, inputs => {
      const edits = inputs.map(({ timeMs, fields, changedFields }) =>
        buildEdit(timeMs, fields, changedFields),
      );
      expect(mergeAll(edits.toReversed())).toEqual(mergeAll(edits));
    }),
    { seed: 1 },
  );
});

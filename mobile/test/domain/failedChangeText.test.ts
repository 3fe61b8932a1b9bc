import {
  formatFailureReason,
  getFailedDetails,
} from '../../src/domain/failedChangeText';
import type { FailedChange } from '../../src/types/records';
import {
  buildBorrowing,
  buildFriend,
  US_SEPARATORS,
} from '../support/builders';

const context = {
  today: '2027-01-11',
  separators: US_SEPARATORS,
  getFriendName: () => 'Maya Okafor',
};

function buildFailedChange(overrides: Partial<FailedChange>): FailedChange {
  return {
    id: 1,
    outcome: 'superseded',
    change: { entity: 'friend', record: buildFriend() },
    unsavedFields: [],
    storedRecord: null,
    friendName: null,
    error: null,
    editedAtMs: 0,
    ...overrides,
  };
}

test('lists the identifying detail and the unsaved ones only', () => {
  const storedRecord = buildFriend({ name: 'Maya', intervalDays: 14 });
  const failedChange = buildFailedChange({
    change: { entity: 'friend', record: { ...storedRecord, intervalDays: 7 } },
    unsavedFields: ['intervalDays'],
    storedRecord,
  });

  expect(getFailedDetails(failedChange, context)).toEqual([
    { label: 'Name', text: 'Maya' },
    { label: 'How often', text: 'Weekly', storedText: 'Every 2 weeks' },
  ]);
});

test('shows a cleared value as "None"', () => {
  const storedRecord = buildBorrowing({ dueDate: '2027-01-31' });
  const failedChange = buildFailedChange({
    change: { entity: 'borrowing', record: { ...storedRecord, dueDate: null } },
    unsavedFields: ['dueDate'],
    storedRecord,
  });

  expect(getFailedDetails(failedChange, context)).toContainEqual({
    label: 'Due back',
    text: 'None',
    storedText: '31 January',
  });
});

test('shows the stored record for a rejected deletion', () => {
  const storedRecord = buildFriend({ name: 'Maya' });
  const { id, updatedAt } = storedRecord;
  const failedChange = buildFailedChange({
    outcome: 'rejected',
    change: {
      entity: 'friend',
      record: { id, updatedAt, deletedAt: updatedAt },
    },
    storedRecord,
  });

  expect(getFailedDetails(failedChange, context)).toContainEqual({
    label: 'Name',
    text: 'Maya',
  });
});

test('never shows the message of a server error', () => {
  const failedChange = buildFailedChange({
    outcome: 'rejected',
    error: { code: 'internal_error', message: 'constraint violated' },
  });

  expect(formatFailureReason(failedChange)).toBe('This couldn’t be saved.');
});

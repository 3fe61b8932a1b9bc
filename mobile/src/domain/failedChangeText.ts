import type { ErrorCode } from '../types/api';
import {
  isLiveChange,
  type FailedChange,
  type LiveChange,
  type WritableEntity,
} from '../types/records';
import { getRecordDetails, type RecordTextContext } from './recordDetails';

export interface FailedDetail {
  label: string;
  text: string;
  /** The server's value, when it has the record and the value differs. */
  storedText?: string;
}

const EMPTY_TEXT = 'None';
const MISSING_FRIEND_REASON = 'This friend is no longer on your list.';
const DELETED_REASON = 'This was deleted on another device.';

const ENTITY_LABELS: Record<WritableEntity, string> = {
  friend: 'Friend',
  connect: 'Contact',
  specialDate: 'Special date',
  borrowing: 'Borrowing',
  loveRec: 'Love or rec',
};

const REJECTION_REASONS: Partial<Record<ErrorCode, string>> = {
  friend_deleted: 'This friend was deleted on another device.',
  friend_not_found: MISSING_FRIEND_REASON,
  field_not_writable: 'This is shared, and that part isn’t yours to change.',
  account_limit_reached:
    'Your account is full. Delete something you no longer need, then try again.',
  validation_failed: 'One of these details wasn’t accepted.',
};

/** "Contact · Maya Okafor". */
export function formatFailedChangeTitle({
  change,
  friendName,
}: FailedChange): string {
  const name =
    friendName ?? ('name' in change.record ? change.record.name : null);
  const label = ENTITY_LABELS[change.entity];
  return name ? `${label} · ${name}` : label;
}

export function formatFailureReason({
  outcome,
  error,
  change,
  storedRecord,
}: FailedChange): string {
  if (outcome === 'superseded') {
    return storedRecord
      ? 'A newer edit, made somewhere else, replaced yours.'
      : DELETED_REASON;
  }
  if (!isLiveChange(change)) {
    return 'This couldn’t be deleted.';
  }
  return (error && REJECTION_REASONS[error.code]) ?? 'This couldn’t be saved.';
}

export function formatReapplyLabel({
  outcome,
  storedRecord,
}: FailedChange): string {
  if (outcome === 'rejected') {
    return 'Try again';
  }
  return storedRecord ? 'Use mine' : 'Restore';
}

/**
 * The record's first detail, which identifies it, and each detail that was not
 * saved. When the server has no such record, that is every detail with a value.
 */
export function getFailedDetails(
  { change, storedRecord, unsavedFields }: FailedChange,
  context: RecordTextContext,
): FailedDetail[] {
  const storedDetails = storedRecord
    ? getRecordDetails(
        {
          entity: change.entity,
          record: storedRecord,
        } as LiveChange<WritableEntity>,
        context,
      )
    : [];
  const details = isLiveChange(change)
    ? getRecordDetails(change, context)
    : storedDetails;

  if (!storedRecord || !isLiveChange(change)) {
    return details.flatMap(({ label, text }) =>
      text === null ? [] : { label, text },
    );
  }

  return details.flatMap(({ label, text, fields }, index): FailedDetail[] => {
    const detail = { label, text: text ?? EMPTY_TEXT };
    if (fields.some(field => unsavedFields.includes(field))) {
      return [
        { ...detail, storedText: storedDetails[index]?.text ?? EMPTY_TEXT },
      ];
    }
    return index === 0 ? [detail] : [];
  });
}

import { createFieldError } from '../../core/errors.js';
import { isLive } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { borrowingPolicy } from '../borrowings/borrowingPolicy.js';
import { loveRecPolicy } from '../loveRecs/loveRecPolicy.js';
import { editRecord } from '../sync/editRecord.js';
import { FIELD_GROUPS } from '../sync/fieldGroups.js';
import {
  createVersion,
  type FieldValues,
  getGroupTimes,
  type GroupTimes,
  type LostField,
  mergeFields,
} from '../sync/mergeFields.js';
import type { ValidChange } from '../sync/parseChange.js';
import { type Copy, getCounterpart, type SharedEntity } from './copies.js';
import { getFriendKey } from './friendNames.js';
import { hasSameMirroredFields, type SharingPolicy } from './policy.js';

const POLICIES: Record<SharedEntity, SharingPolicy<Copy>> = {
  borrowing: borrowingPolicy,
  loveRec: loveRecPolicy,
};

/** The group times of `copy`, where each mirrored group has the later time of the two copies. */
function getAgreedTimes(
  policy: SharingPolicy<Copy>,
  copy: Copy,
  counterpart: Copy | undefined,
): GroupTimes {
  const groups = FIELD_GROUPS[policy.entity];
  const times = getGroupTimes(groups, copy);
  if (counterpart) {
    const mirroredFields = policy.getMirroredFields(copy);
    const otherTimes = getGroupTimes(groups, counterpart);
    for (const [name, otherTimeMs] of Object.entries(otherTimes)) {
      if (name in mirroredFields) {
        times[name] = Math.max(times[name] ?? otherTimeMs, otherTimeMs);
      }
    }
  }
  return times;
}

function isWritable(
  policy: SharingPolicy<Copy>,
  copy: Copy,
  field: string,
): boolean {
  if (field === 'friendId' && copy.sharedWithUserId !== null) {
    return false;
  }
  if (copy.isIncoming && copy.counterpartId) {
    return (
      copy.syncState === 'confirmed' && policy.recipientFields.includes(field)
    );
  }
  return true;
}

/**
 * Rejects a change that would overwrite a field that the owner may not write.
 * The result omits such a field if it is unchanged, so that its time does not advance.
 */
function restrictToWritableFields(
  policy: SharingPolicy<Copy>,
  stored: Copy,
  storedTimes: GroupTimes,
  change: ValidChange,
): ValidChange {
  const groups = FIELD_GROUPS[policy.entity];
  const storedValues: FieldValues = { ...stored };
  const { values } = mergeFields(groups, storedValues, storedTimes, change);
  const readOnlyFields = Object.keys(values).filter(
    field => !isWritable(policy, stored, field),
  );
  const overwrittenField = readOnlyFields.find(
    field => values[field] !== storedValues[field],
  );
  if (overwrittenField) {
    throw createFieldError(
      'field_not_writable',
      overwrittenField,
      `cannot be changed while syncState is ${stored.syncState} and isIncoming is ${stored.isIncoming}`,
    );
  }
  const changedFields = (change.changedFields ?? groups.flat()).filter(
    field => !readOnlyFields.includes(field),
  );
  return { ...change, changedFields };
}

/**
 * A share needs the friend's current link. One that was made before the last
 * decline or unlink is stale, and must not start sharing again.
 */
function getAllowedRecipientId(
  write: WriteTransaction,
  copy: Copy,
  requestedAt: string,
): string | null {
  const friend = write.getRecord('friend', getFriendKey(copy));
  const isAllowed =
    isLive(friend) &&
    friend.linkedUserId === copy.sharedWithUserId &&
    requestedAt >= (copy.sharingEndedAt ?? requestedAt);
  return isAllowed ? copy.sharedWithUserId : null;
}

/** Writes the other member's copy only if a mirrored value differs, so a private edit leaves no trace there. */
function updateCounterpart(
  write: WriteTransaction,
  policy: SharingPolicy<Copy>,
  copy: Copy,
): void {
  const counterpart = getCounterpart(write, policy.entity, copy);
  if (!counterpart) {
    return;
  }
  const updated = { ...counterpart, ...policy.getMirroredFields(copy) } as Copy;
  if (hasSameMirroredFields(policy, counterpart, updated)) {
    return;
  }
  // Confirm compares updatedAt, so a proposal's must change even when an older edit wins a field.
  const minUpdatedAtMs =
    Date.parse(counterpart.updatedAt) +
    (counterpart.syncState === 'proposed' ? 1 : 0);
  const version = createVersion(
    getAgreedTimes(policy, counterpart, copy),
    Math.max(minUpdatedAtMs, Date.parse(copy.updatedAt)),
  );
  write.saveRecord(policy.entity, { ...updated, ...version });
}

/** Saves a new record. `mirrorTransitions` starts the sharing that it asks for. */
export function createCopy(
  write: WriteTransaction,
  entity: SharedEntity,
  copy: Copy,
): void {
  const sharedWithUserId = getAllowedRecipientId(write, copy, copy.updatedAt);
  write.saveRecord(entity, { ...copy, sharedWithUserId });
}

/** Merges an edit into a copy and its counterpart. `mirrorTransitions` starts or ends sharing. */
export function editCopy(
  write: WriteTransaction,
  entity: SharedEntity,
  stored: Copy,
  change: ValidChange,
): LostField[] {
  const policy = POLICIES[entity];
  const counterpart = getCounterpart(write, entity, stored);
  const storedTimes = getAgreedTimes(policy, stored, counterpart);
  const { edited, lostFields } = editRecord(
    write,
    stored,
    restrictToWritableFields(policy, stored, storedTimes, change),
    storedTimes,
  );

  if (edited) {
    if (edited.sharedWithUserId !== stored.sharedWithUserId) {
      const requestedAt = change.record.updatedAt;
      edited.sharedWithUserId = getAllowedRecipientId(
        write,
        edited,
        requestedAt,
      );
    }
    if (
      stored.syncState !== 'confirmed' &&
      !hasSameMirroredFields(policy, stored, edited)
    ) {
      edited.hasPrivateEdits = true;
    }
    write.saveRecord(entity, edited);
    updateCounterpart(write, policy, edited);
  }
  // A share that does not take effect is stored as private, which is not a conflict.
  const lostShare = lostFields.find(
    ({ field }) =>
      field === 'sharedWithUserId' && stored.sharedWithUserId === null,
  );
  if (
    !edited &&
    lostShare &&
    lostShare.storedTimeMs > Date.parse(change.record.updatedAt)
  ) {
    // The device displays the record as shared until it pulls the row again.
    write.saveRecord(entity, stored);
  }
  return lostFields.filter(lostField => lostField !== lostShare);
}

import { isLive, type LiveRecord } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { WritableEntity } from '../../schemas/sync.js';
import { checkAccountLimits } from '../account/accountLimits.js';
import { type Copy, isSharedEntity } from '../sharing/copies.js';
import { createCopy, editCopy } from '../sharing/editCopy.js';
import { checkFriend, editRecord } from './editRecord.js';
import type { FieldValues, LostField } from './mergeFields.js';
import type { ValidChange } from './parseChange.js';

type WritableRecord = LiveRecord<WritableEntity>;

/** What a change that was not rejected lost to: a tombstone, or the stored value of some fields. */
export type Loss = 'tombstone' | LostField[];

const PRIVATE_STATE = { sharedId: null, isIncoming: false, syncState: 'local' };

const SERVER_FIELD_DEFAULTS: Partial<Record<WritableEntity, FieldValues>> = {
  friend: { phoneHash: null, linkedUserId: null, linkedBirthday: null },
  borrowing: PRIVATE_STATE,
  loveRec: PRIVATE_STATE,
};

function createRecord(
  write: WriteTransaction,
  ownerId: string,
  { entity, record }: ValidChange,
): void {
  checkAccountLimits(write, ownerId, entity);
  if (record.friendId !== undefined) {
    checkFriend(write, ownerId, record.friendId);
  }
  // `record` passed its entity's input schema, so only the server-owned fields are missing.
  const created = { ...record, ...SERVER_FIELD_DEFAULTS[entity], ownerId };
  if (isSharedEntity(entity)) {
    createCopy(write, entity, created as Copy);
  } else {
    write.saveRecord<WritableEntity>(entity, created as WritableRecord);
  }
}

/**
 * Applies one change to the records that `write` has loaded.
 * Throws an ApiError, before saving anything, if the change is rejected.
 */
export function applyChange(
  write: WriteTransaction,
  ownerId: string,
  change: ValidChange,
): Loss {
  const { entity, id, record } = change;
  const { updatedAt, deletedAt } = record;
  const stored = write.getRecord(entity, { ownerId, id });

  if (stored && !isLive(stored)) {
    return deletedAt === null ? 'tombstone' : [];
  }
  if (deletedAt !== null) {
    // clearUnusedFriendNames removes the name unless a shared copy refers to the friend.
    const name = stored && 'name' in stored ? stored.name : undefined;
    write.saveRecord(entity, { ownerId, id, updatedAt, deletedAt, name });
    return [];
  }
  if (!stored) {
    createRecord(write, ownerId, change);
    return [];
  }
  if (isSharedEntity(entity)) {
    return editCopy(write, entity, stored as Copy, change);
  }

  const { edited, lostFields } = editRecord(write, stored, change);
  if (edited) {
    write.saveRecord<WritableEntity>(entity, edited);
  }
  return lostFields;
}

import { createFieldError } from '../../core/errors.js';
import { isLive, type LiveRecord } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { WritableEntity } from '../../schemas/sync.js';
import { FIELD_GROUPS } from './fieldGroups.js';
import {
  createVersion,
  getGroupTimes,
  type GroupTimes,
  type LostField,
  mergeFields,
} from './mergeFields.js';
import type { ValidChange } from './parseChange.js';

export function checkFriend(
  write: WriteTransaction,
  ownerId: string,
  friendId: string,
): void {
  const friend = write.getRecord('friend', { ownerId, id: friendId });
  if (!friend) {
    const reason = `no friend has the id ${friendId}`;
    throw createFieldError('friend_not_found', 'friendId', reason);
  }
  if (!isLive(friend)) {
    const reason = `the friend ${friendId} has been deleted`;
    throw createFieldError('friend_deleted', 'friendId', reason);
  }
}

/** Merges `change` into `stored` without saving. `edited` is undefined if no field won. */
export function editRecord<T extends LiveRecord<WritableEntity>>(
  write: WriteTransaction,
  stored: T,
  change: ValidChange,
  storedTimes: GroupTimes = getGroupTimes(FIELD_GROUPS[change.entity], stored),
): { edited?: T; lostFields: LostField[] } {
  const { values, groupTimes, lostFields } = mergeFields(
    FIELD_GROUPS[change.entity],
    { ...stored },
    storedTimes,
    change,
  );
  if (Object.keys(values).length === 0) {
    return { lostFields };
  }

  // An unchanged friendId is not checked: an unlinked copy stays editable after its friend is deleted.
  const { friendId } = values;
  if (
    typeof friendId === 'string' &&
    'friendId' in stored &&
    friendId !== stored.friendId
  ) {
    checkFriend(write, stored.ownerId, friendId);
  }

  const updatedAtMs = Math.max(
    Date.parse(stored.updatedAt),
    Date.parse(change.record.updatedAt),
  );
  const version = createVersion(groupTimes, updatedAtMs);
  return { edited: { ...stored, ...values, ...version }, lostFields };
}

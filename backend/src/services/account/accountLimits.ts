import { ApiError } from '../../core/errors.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { LIMITS } from '../../schemas/limits.js';
import type { WritableEntity } from '../../schemas/sync.js';

/** Throws unless the account of `ownerId` can hold one more record of `entity`. */
export function checkAccountLimits(
  write: WriteTransaction,
  ownerId: string,
  entity: WritableEntity,
): void {
  const { friendCount, recordCount } = write.getUser(ownerId);
  if (entity === 'friend' && friendCount >= LIMITS.friendCount) {
    throw new ApiError(
      'account_limit_reached',
      `An account holds at most ${LIMITS.friendCount} friends`,
    );
  }
  if (recordCount >= LIMITS.recordCount) {
    throw new ApiError(
      'account_limit_reached',
      `An account holds at most ${LIMITS.recordCount} records`,
    );
  }
}

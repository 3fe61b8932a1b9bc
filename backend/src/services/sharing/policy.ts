import { isDeepStrictEqual } from 'node:util';

import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { Copy, SharedEntity } from './copies.js';

/** What differs between the entities that are mirrored. */
export interface SharingPolicy<T extends Copy> {
  entity: SharedEntity;
  /** Whether a new share is a proposal until its recipient confirms it. */
  needsConfirmation: boolean;
  /** The fields that the recipient may write on a confirmed copy. The sender may write all. */
  recipientFields: readonly string[];
  /** The mirrored fields of `copy`, as the other member's copy holds them. */
  getMirroredFields(copy: T): Partial<T>;
  /** The unmirrored fields of a new incoming copy, which may replace `earlierCopy`. */
  getPrivateFields(earlierCopy?: T): Partial<T>;

  // Each of these notifies the owner of `counterpart` of what the other member did.
  notifyShared(write: WriteTransaction, counterpart: T): void;
  notifyEdited?(write: WriteTransaction, counterpart: T, previous: T): void;
  notifyEnded?(write: WriteTransaction, counterpart: T): void;
}

export function hasSameMirroredFields<T extends Copy>(
  policy: SharingPolicy<T>,
  first: T,
  second: T,
): boolean {
  return isDeepStrictEqual(
    policy.getMirroredFields(first),
    policy.getMirroredFields(second),
  );
}

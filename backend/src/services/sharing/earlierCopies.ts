import { isAnyOf } from '../../db/recordQueries.js';
import { RECORD_TABLES } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import {
  type Copy,
  detachCopy,
  getCounterpart,
  loadCounterparts,
} from './copies.js';
import { clearUnusedFriendNames, getFriendKey } from './friendNames.js';
import type { SharingPolicy } from './policy.js';

function isReplacedBy<T extends Copy>(
  policy: SharingPolicy<T>,
  earlierCopy: T,
  copy: T,
): boolean {
  return (
    earlierCopy.ownerId === copy.ownerId &&
    earlierCopy.originId === copy.originId &&
    earlierCopy.syncState !== 'confirmed' &&
    !earlierCopy.hasPrivateEdits &&
    [null, copy.sharedWithUserId].includes(earlierCopy.sharedWithUserId) &&
    // A member's own record is replaced only by one that the member confirmed.
    (policy.needsConfirmation || earlierCopy.isIncoming)
  );
}

/**
 * A record that is shared again would appear twice for its recipient. Deletes the copy
 * left by the earlier share of each newly confirmed copy, unless its owner has edited it.
 */
export async function replaceEarlierCopies<T extends Copy>(
  write: WriteTransaction,
  policy: SharingPolicy<T>,
  confirmedCopies: T[],
): Promise<void> {
  const { entity } = policy;
  const copies = confirmedCopies.filter(
    copy => copy.originId !== copy.sharedId,
  );
  if (copies.length === 0) {
    return;
  }
  const table = RECORD_TABLES[entity];
  const candidates = (await write.findRecords(
    entity,
    isAnyOf(table.ownerId, new Set(copies.map(copy => copy.ownerId))),
    isAnyOf(
      table.originId,
      copies.flatMap(copy => copy.originId ?? []),
    ),
  )) as T[];
  await loadCounterparts(write, entity, candidates);

  for (const earlierCopy of candidates) {
    const copy = copies.find(item => isReplacedBy(policy, earlierCopy, item));
    if (copy) {
      // Both members shared the record again: the crossing proposal is withdrawn.
      const proposal = getCounterpart(write, entity, earlierCopy);
      if (proposal) {
        detachCopy(write, entity, proposal);
      }
      write.deleteRecord(entity, earlierCopy);
      write.saveRecord(entity, {
        ...copy,
        ...policy.getPrivateFields(earlierCopy),
      });
    }
  }
  await clearUnusedFriendNames(write, candidates.map(getFriendKey));
}

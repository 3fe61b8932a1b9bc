import type { LiveRecord } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { SyncState } from '../../schemas/records/common.js';

export const SHARED_ENTITIES = ['borrowing', 'loveRec'] as const;

export type SharedEntity = (typeof SHARED_ENTITIES)[number];

/** One member's copy of a record that can be shared. */
export type Copy = LiveRecord<SharedEntity>;

export function isIncomingProposal(copy: Copy): boolean {
  return copy.isIncoming && copy.syncState === 'proposed';
}

/** Ends sharing for one copy. An incoming proposal is deleted; any other copy becomes private. */
export function detachCopy(
  write: WriteTransaction,
  entity: SharedEntity,
  copy: Copy,
  syncState: SyncState = copy.syncState === 'proposed' ? 'local' : 'unlinked',
): void {
  if (isIncomingProposal(copy)) {
    write.deleteRecord(entity, copy);
    return;
  }
  write.saveRecord(entity, {
    ...copy,
    syncState,
    sharedId: syncState === 'local' ? null : copy.sharedId,
    sharedWithUserId: null,
    counterpartId: null,
    sharingEndedAt: write.now,
  });
}

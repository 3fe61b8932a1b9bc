import { isAnyOf } from '../../db/recordQueries.js';
import {
  formatKey,
  isLive,
  RECORD_TABLES,
  type RecordKey,
} from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { type Copy, SHARED_ENTITIES } from './copies.js';

export function getFriendKey({ ownerId, friendId }: Copy): RecordKey {
  return { ownerId, id: friendId };
}

/** A deleted friend keeps its name only while a copy of a shared record refers to it. */
export async function clearUnusedFriendNames(
  write: WriteTransaction,
  friendKeys: RecordKey[],
): Promise<void> {
  await write.loadRecords('friend', friendKeys);
  const namedTombstones = friendKeys.flatMap(key => {
    const friend = write.getRecord('friend', key);
    return friend?.name && !isLive(friend) ? [friend] : [];
  });
  if (namedTombstones.length === 0) {
    return;
  }

  const ownerIds = namedTombstones.map(tombstone => tombstone.ownerId);
  const friendIds = namedTombstones.map(tombstone => tombstone.id);
  const usedKeys = new Set<string>();
  for (const entity of SHARED_ENTITIES) {
    const table = RECORD_TABLES[entity];
    const copies = await write.findRecords(
      entity,
      isAnyOf(table.ownerId, ownerIds),
      isAnyOf(table.friendId, friendIds),
    );
    for (const copy of copies) {
      usedKeys.add(formatKey(getFriendKey(copy)));
    }
  }
  for (const tombstone of namedTombstones) {
    if (!usedKeys.has(formatKey(tombstone))) {
      write.saveRecord('friend', { ...tombstone, name: undefined });
    }
  }
}

import { eq, ne } from 'drizzle-orm';

import { hashPhone } from '../../core/hashing.js';
import { isAnyOf } from '../../db/recordQueries.js';
import {
  isLive,
  type LiveRecord,
  OWNED_ENTITIES,
  RECORD_TABLES,
  type Transition,
} from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { endSharing } from '../sharing/endSharing.js';
import { clearUnusedFriendNames } from '../sharing/friendNames.js';
import {
  cancelLinkRequests,
  matchPendingRequests,
} from '../links/cancelRequests.js';

type Friend = LiveRecord<'friend'>;

/** Deletes every record that refers to `friendIds`, except the copies that were shared. */
async function deleteChildren(
  write: WriteTransaction,
  ownerId: string,
  friendIds: string[],
): Promise<void> {
  for (const entity of OWNED_ENTITIES) {
    const table = RECORD_TABLES[entity];
    if ('friendId' in table) {
      const children = await write.findRecords(
        entity,
        eq(table.ownerId, ownerId),
        isAnyOf(table.friendId, friendIds),
        'syncState' in table ? ne(table.syncState, 'unlinked') : undefined,
      );
      for (const child of children) {
        write.deleteRecord(entity, child);
      }
    }
  }
}

async function settleDeletions(
  write: WriteTransaction,
  ownerId: string,
  deletedFriends: Friend[],
): Promise<void> {
  for (const { linkedUserId } of deletedFriends) {
    if (linkedUserId !== null) {
      await endSharing(write, ownerId, linkedUserId);
    }
  }
  const friendIds = deletedFriends.map(friend => friend.id);
  await deleteChildren(write, ownerId, friendIds);
}

/** Applies what follows from a batch's friend changes: phone hashes, cancelled requests and cascades. */
export async function applyFriendEffects(
  write: WriteTransaction,
  ownerId: string,
  transitions: Transition<Friend>[],
  discoverySalt: string,
): Promise<void> {
  const deletedFriends: Friend[] = [];
  const staleRequestFriendIds: string[] = [];
  for (const { before, after } of transitions) {
    if (isLive(after) && after.phone === (before?.phone ?? null)) {
      continue;
    }
    if (isLive(after)) {
      const phoneHash = after.phone && hashPhone(discoverySalt, after.phone);
      write.saveRecord('friend', { ...after, phoneHash });
    } else if (before) {
      deletedFriends.push(before);
    }
    if (before) {
      staleRequestFriendIds.push(before.id);
    }
  }

  if (staleRequestFriendIds.length > 0) {
    const requests = await write.findRecords(
      'linkRequest',
      matchPendingRequests(ownerId, staleRequestFriendIds),
    );
    await cancelLinkRequests(write, requests);
  }
  if (deletedFriends.length > 0) {
    await settleDeletions(write, ownerId, deletedFriends);
  }
  await clearUnusedFriendNames(
    write,
    transitions.map(({ after }) => after),
  );
}

import { and, type Column, eq, or, type SQL } from 'drizzle-orm';

import { RECORD_TABLES } from '../../db/records.js';
import { friends } from '../../db/schema/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import { detachCopy, SHARED_ENTITIES } from './copies.js';

/**
 * Clears the link between two locked users on both sides, and detaches every
 * copy that they share. Does nothing if they are not linked.
 */
export async function endSharing(
  write: WriteTransaction,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  const matchEitherDirection = (
    ownerColumn: Column,
    otherUserColumn: Column,
  ): SQL | undefined =>
    or(
      and(eq(ownerColumn, firstUserId), eq(otherUserColumn, secondUserId)),
      and(eq(ownerColumn, secondUserId), eq(otherUserColumn, firstUserId)),
    );

  const linkedFriends = await write.findRecords(
    'friend',
    matchEitherDirection(friends.ownerId, friends.linkedUserId),
  );
  for (const friend of linkedFriends) {
    write.saveRecord('friend', {
      ...friend,
      linkedUserId: null,
      linkedBirthday: null,
    });
  }

  for (const entity of SHARED_ENTITIES) {
    const table = RECORD_TABLES[entity];
    const copies = await write.findRecords(
      entity,
      matchEitherDirection(table.ownerId, table.sharedWithUserId),
    );
    for (const copy of copies) {
      detachCopy(write, entity, copy);
    }
  }
}

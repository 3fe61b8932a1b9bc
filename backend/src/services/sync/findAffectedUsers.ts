import { and, eq, isNotNull, or } from 'drizzle-orm';

import type { Queryable } from '../../db/client.js';
import { isAnyOf } from '../../db/recordQueries.js';
import { friends, linkRequests } from '../../db/schema/records.js';
import type { WritableEntity } from '../../schemas/sync.js';
import { findSharingUserIds, SHARED_ENTITIES } from '../sharing/copies.js';
import { matchPendingRequests } from '../links/cancelRequests.js';
import type { ValidChange } from './parseChange.js';

/** The other members whose rows `changes` can alter. */
export async function findAffectedUserIds(
  database: Queryable,
  ownerId: string,
  changes: ValidChange[],
): Promise<(string | null)[]> {
  const getIds = (entity: WritableEntity): string[] =>
    changes.filter(change => change.entity === entity).map(({ id }) => id);
  const friendIds = getIds('friend');
  const recipientIds = new Set(
    changes.flatMap(({ record }) => record.sharedWithUserId ?? []),
  );
  const rows: { userId: string | null }[] = [];

  if (friendIds.length > 0 || recipientIds.size > 0) {
    const linkedFriends = await database
      .select({ userId: friends.linkedUserId })
      .from(friends)
      .where(
        and(
          eq(friends.ownerId, ownerId),
          isNotNull(friends.linkedUserId),
          or(
            isAnyOf(friends.id, friendIds),
            isAnyOf(friends.linkedUserId, recipientIds),
          ),
        ),
      );
    rows.push(...linkedFriends);
  }
  if (friendIds.length > 0) {
    const sentRequests = await database
      .select({ userId: linkRequests.toUserId })
      .from(linkRequests)
      .where(matchPendingRequests(ownerId, friendIds));
    rows.push(...sentRequests);
  }

  const userIds = rows.map(row => row.userId);
  for (const entity of SHARED_ENTITIES) {
    userIds.push(
      ...(await findSharingUserIds(database, entity, ownerId, getIds(entity))),
    );
  }
  return userIds;
}

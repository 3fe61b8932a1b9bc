import { eq, or, type SQL } from 'drizzle-orm';

import type { Dependencies } from '../../core/dependencies.js';
import type { Queryable } from '../../db/client.js';
import { type OwnedEntity, RECORD_TABLES } from '../../db/records.js';
import {
  gestures,
  inboxNotifications,
  linkRequests,
} from '../../db/schema/records.js';
import { sessions } from '../../db/schema/sessions.js';
import { consumeCode } from '../auth/codes.js';
import { findLinkedUserIds } from '../links/linkedFriends.js';
import { runWrite } from '../runWrite.js';
import { endSharing } from '../sharing/endSharing.js';
import { readUser } from './users.js';

/** The server-written records that hold the user's id, name or number. */
function getReferenceConditions(
  userId: string,
): [OwnedEntity, SQL | undefined][] {
  return [
    [
      'linkRequest',
      or(
        eq(linkRequests.fromUserId, userId),
        eq(linkRequests.toUserId, userId),
      ),
    ],
    ['gesture', eq(gestures.fromUserId, userId)],
    ['inboxNotification', eq(inboxNotifications.fromUserId, userId)],
  ];
}

async function findAffectedUserIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const userIds = await findLinkedUserIds(database, userId);
  for (const [entity, condition] of getReferenceConditions(userId)) {
    const table = RECORD_TABLES[entity];
    const owners = await database
      .selectDistinct({ id: table.ownerId })
      .from(table)
      .where(condition);
    userIds.push(...owners.map(owner => owner.id));
  }
  return userIds;
}

export async function deleteAccount(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<void> {
  const { phone } = await readUser(dependencies, userId);
  await consumeCode(dependencies, phone, code);

  const deletedSessions = await runWrite(
    dependencies,
    {
      userId,
      findOtherUserIds: database => findAffectedUserIds(database, userId),
    },
    async write => {
      for (const linkedUserId of await findLinkedUserIds(
        write.transaction,
        userId,
      )) {
        await endSharing(write, userId, linkedUserId);
      }
      for (const [entity, condition] of getReferenceConditions(userId)) {
        for (const record of await write.findRecords(entity, condition)) {
          write.deleteRecord(entity, record);
        }
      }
      const sessionRows = await write.transaction
        .delete(sessions)
        .where(eq(sessions.userId, userId))
        .returning({ id: sessions.id });
      await write.deleteUser(userId);
      return sessionRows;
    },
  );
  dependencies.notifier.disconnectSessions(
    deletedSessions.map(session => session.id),
  );
}

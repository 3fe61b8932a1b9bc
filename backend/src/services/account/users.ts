import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../core/dependencies.js';
import { ApiError, createFieldError } from '../../core/errors.js';
import { hashPhone } from '../../core/hashing.js';
import { isUniqueViolation } from '../../db/errors.js';
import { toPublicRecord } from '../../db/publicRecords.js';
import { friends } from '../../db/schema/records.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { getMinCursor } from '../../db/writeTransaction.js';
import type { AccountUpdate } from '../../schemas/account.js';
import type { User } from '../../schemas/records/user.js';
import { consumeCode } from '../auth/codes.js';
import { findLinkedUserIds } from '../links/linkedFriends.js';
import { runWrite } from '../runWrite.js';

export function getSharedBirthday(user: UserRow): string | null {
  return user.shareBirthday ? user.birthday : null;
}

export async function readUser(
  { database }: Dependencies,
  userId: string,
): Promise<User> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.id, userId));
  if (!user) {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return toPublicRecord('user', user);
}

export async function findOrCreateUser(
  { clock, config, database }: Dependencies,
  phone: string,
): Promise<User> {
  const now = clock.getNow();
  const createdAt = now.toISOString();
  const cursor = getMinCursor(now);
  const phoneHash = hashPhone(config.discoverySalt, phone);
  const [user] = await database
    .insert(users)
    .values({
      phone,
      phoneHash,
      createdAt,
      updatedAt: createdAt,
      cursor,
      lastCursor: cursor,
    })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflictDoUpdate({ target: users.phone, set: { phoneHash } })
    .returning();
  if (!user) {
    throw new Error('The upsert of a user returned no row');
  }
  return toPublicRecord('user', user);
}

export function updateAccount(
  dependencies: Dependencies,
  userId: string,
  changes: AccountUpdate,
): Promise<User> {
  return runWrite(
    dependencies,
    {
      userId,
      findOtherUserIds: database => findLinkedUserIds(database, userId),
    },
    async write => {
      const user = await write.updateUser(userId, changes);
      const linkedBirthday = getSharedBirthday(user);
      const linkedFriends = await write.findRecords(
        'friend',
        eq(friends.linkedUserId, userId),
      );
      for (const friend of linkedFriends) {
        if (friend.linkedBirthday !== linkedBirthday) {
          write.saveRecord('friend', { ...friend, linkedBirthday });
        }
      }
      return toPublicRecord('user', user);
    },
  );
}

export async function changePhone(
  dependencies: Dependencies,
  userId: string,
  phone: string,
  code: string,
): Promise<User> {
  const user = await readUser(dependencies, userId);
  if (user.phone === phone) {
    return user;
  }
  // The code is checked first, so that only the number's holder learns whether it is in use.
  await consumeCode(dependencies, phone, code);
  const phoneHash = hashPhone(dependencies.config.discoverySalt, phone);
  try {
    return await runWrite(dependencies, { userId }, async write =>
      toPublicRecord(
        'user',
        await write.updateUser(userId, { phone, phoneHash }),
      ),
    );
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw createFieldError(
        'phone_in_use',
        'phone',
        'belongs to another account',
      );
    }
    throw error;
  }
}

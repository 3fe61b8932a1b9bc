import type { Dependencies } from '../core/dependencies.js';
import { ApiError } from '../core/errors.js';
import type { Queryable, Transaction } from '../db/client.js';
import { isAnyOf } from '../db/recordQueries.js';
import { type UserRow, users } from '../db/schema/users.js';
import { WriteTransaction } from '../db/writeTransaction.js';

export interface WriteScope {
  /** The caller. */
  userId: string;
  /** Finds the other users whose rows the write may change. Called before and after locking. */
  findOtherUserIds?: (database: Queryable) => Promise<(string | null)[]>;
}

async function findUserIds(
  transaction: Transaction,
  { userId, findOtherUserIds }: WriteScope,
): Promise<string[]> {
  const otherUserIds = (await findOtherUserIds?.(transaction)) ?? [];
  return [userId, ...otherUserIds.filter(id => id !== null)];
}

// Locks in id order to prevent a deadlock between transactions with overlapping users.
// `no key update` lets other transactions insert rows that reference the user.
function lockUsers(
  transaction: Transaction,
  userIds: Iterable<string>,
): Promise<UserRow[]> {
  return transaction
    .select()
    .from(users)
    .where(isAnyOf(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/**
 * Runs `work` once, with every user of `scope` locked, and publishes its events after the commit.
 * Every write to a synced table goes through this function.
 */
export async function runWrite<T>(
  { database, clock, notifier }: Dependencies,
  scope: WriteScope,
  work: (write: WriteTransaction) => Promise<T> | T,
): Promise<T> {
  for (;;) {
    const completed = await database.transaction(
      async transaction => {
        const userIds = new Set(await findUserIds(transaction, scope));
        const lockedUsers = await lockUsers(transaction, userIds);
        const currentUserIds = await findUserIds(transaction, scope);
        if (currentUserIds.some(id => !userIds.has(id))) {
          // Locking the additional user now would break the id order, so restart.
          return null;
        }

        const write = new WriteTransaction(
          transaction,
          lockedUsers,
          clock.getNow(),
        );
        if (!write.hasUser(scope.userId)) {
          throw new ApiError('unauthorized', 'The account has been deleted');
        }
        const result = await work(write);
        await write.flush();
        return { write, result };
      },
      { isolationLevel: 'read committed' },
    );

    if (completed) {
      const { changedUserIds, events } = completed.write;
      await notifier.publishChanges([...changedUserIds], events);
      return completed.result;
    }
  }
}

import { and, eq, inArray, ne } from 'drizzle-orm';

import { DAY_MS } from '../core/clock.js';
import type { Dependencies } from '../core/dependencies.js';
import type { Transaction } from '../db/client.js';
import { users } from '../db/schema/users.js';
import { LIMITS } from '../schemas/limits.js';
import { readUser } from './account/users.js';
import { consumeRateLimit } from './rateLimits.js';

const DISCOVERY_WINDOW_MS = 30 * DAY_MS;

/** Counts against the caller's phone number, so that deleting the account does not reset the limit. */
export function consumeDiscoveryLimit(
  dependencies: Dependencies,
  transaction: Transaction,
  callerPhone: string,
  phoneHashes: string[],
): Promise<void> {
  return consumeRateLimit(
    dependencies,
    transaction,
    {
      name: 'distinct numbers looked up in 30 days',
      subject: callerPhone,
      maxCount: LIMITS.discoveryHashCount,
      windowMs: DISCOVERY_WINDOW_MS,
      errorCode: 'discovery_limit_reached',
    },
    phoneHashes,
  );
}

export async function matchPhoneHashes(
  dependencies: Dependencies,
  userId: string,
  phoneHashes: string[],
): Promise<string[]> {
  const { database } = dependencies;
  const { phone } = await readUser(dependencies, userId);
  await database.transaction(transaction =>
    consumeDiscoveryLimit(dependencies, transaction, phone, phoneHashes),
  );
  const members = await database
    .select({ phoneHash: users.phoneHash })
    .from(users)
    .where(
      and(
        inArray(users.phoneHash, phoneHashes),
        eq(users.isDiscoverable, true),
        ne(users.id, userId),
      ),
    )
    .orderBy(users.phoneHash);
  return members.map(member => member.phoneHash);
}

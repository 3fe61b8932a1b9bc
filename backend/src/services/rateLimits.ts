import { randomUUID } from 'node:crypto';

import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';

import { addMilliseconds } from '../core/clock.js';
import type { Dependencies } from '../core/dependencies.js';
import { ApiError } from '../core/errors.js';
import { computeHmac } from '../core/hashing.js';
import type { Transaction } from '../db/client.js';
import { rateLimitEntries } from '../db/schema/rateLimitEntries.js';
import type { ErrorCode } from '../schemas/errors.js';

/** At most `maxCount` distinct items for `subject` in any `windowMs`. */
export interface RateLimit {
  /** Identifies the limit in counter keys and in the error message. */
  name: string;
  subject: string;
  maxCount: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

interface Occurrence extends Pick<RateLimit, 'name' | 'subject' | 'windowMs'> {
  occurredAt: Date;
}

function getCounterKey(
  { config }: Dependencies,
  limit: Pick<RateLimit, 'name' | 'subject'>,
): string {
  return computeHmac(config.hmacSecret, `${limit.name}:${limit.subject}`);
}

async function assertCountAtMost(
  dependencies: Dependencies,
  transaction: Transaction,
  limit: RateLimit,
  allowedCount: number,
): Promise<void> {
  const now = dependencies.clock.getNow();
  const [newestExcessEntry] = await transaction
    .select({ expiresAt: rateLimitEntries.expiresAt })
    .from(rateLimitEntries)
    .where(
      and(
        eq(rateLimitEntries.counterKey, getCounterKey(dependencies, limit)),
        gt(rateLimitEntries.expiresAt, now),
      ),
    )
    .orderBy(desc(rateLimitEntries.expiresAt))
    .offset(allowedCount)
    .limit(1);
  if (newestExcessEntry) {
    throw new ApiError(
      limit.errorCode ?? 'rate_limited',
      `Reached the limit of ${limit.maxCount} ${limit.name}`,
      { retryAfterMs: newestExcessEntry.expiresAt.getTime() - now.getTime() },
    );
  }
}

/** Throws a 429 if the limit has no capacity left. Counts nothing. */
export function assertRateLimitCapacity(
  dependencies: Dependencies,
  transaction: Transaction,
  limit: RateLimit,
): Promise<void> {
  return assertCountAtMost(
    dependencies,
    transaction,
    limit,
    limit.maxCount - 1,
  );
}

/**
 * Counts each of `items` that the window does not hold yet; by default, one new item.
 * Past the limit it throws a 429, which must roll `transaction` back.
 */
export async function consumeRateLimit(
  dependencies: Dependencies,
  transaction: Transaction,
  limit: RateLimit,
  items: readonly string[] = [randomUUID()],
): Promise<void> {
  const { config, clock } = dependencies;
  const counterKey = getCounterKey(dependencies, limit);
  const itemKeys = [...new Set(items)].map(item =>
    computeHmac(config.hmacSecret, `${counterKey}:${item}`),
  );
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${counterKey}, 0))`,
  );
  const now = clock.getNow();
  const expiresAt = addMilliseconds(now, limit.windowMs);
  await transaction
    .insert(rateLimitEntries)
    .select(
      sql`select ${counterKey}, unnest(${sql.param(itemKeys)}::text[]), ${expiresAt}`,
    )
    .onConflictDoUpdate({
      target: [rateLimitEntries.counterKey, rateLimitEntries.itemKey],
      set: { expiresAt },
      setWhere: lte(rateLimitEntries.expiresAt, now),
    });
  await assertCountAtMost(dependencies, transaction, limit, limit.maxCount);
}

/**
 * Returns when the subject's current window began, or null if `occurrence` begins a new one.
 * The caller must hold a lock that covers the subject.
 */
export async function recordOccurrence(
  dependencies: Dependencies,
  transaction: Transaction,
  occurrence: Occurrence,
): Promise<Date | null> {
  const { occurredAt, windowMs } = occurrence;
  const counterKey = getCounterKey(dependencies, occurrence);
  const [entry] = await transaction
    .select({ expiresAt: rateLimitEntries.expiresAt })
    .from(rateLimitEntries)
    .where(
      and(
        eq(rateLimitEntries.counterKey, counterKey),
        gt(rateLimitEntries.expiresAt, occurredAt),
      ),
    );
  if (entry) {
    return addMilliseconds(entry.expiresAt, -windowMs);
  }
  await transaction.insert(rateLimitEntries).values({
    counterKey,
    itemKey: randomUUID(),
    expiresAt: addMilliseconds(occurredAt, windowMs),
  });
  return null;
}

export async function deleteExpiredRateLimitEntries({
  clock,
  database,
}: Dependencies): Promise<void> {
  const { counterKey, itemKey, expiresAt } = rateLimitEntries;
  // Waiting for a row that a request is renewing could deadlock.
  const expiredKeys = database
    .select({ counterKey, itemKey })
    .from(rateLimitEntries)
    .where(lte(expiresAt, clock.getNow()))
    .for('update', { skipLocked: true });
  await database
    .delete(rateLimitEntries)
    .where(sql`(${counterKey}, ${itemKey}) in ${expiredKeys}`);
}

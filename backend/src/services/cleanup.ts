import { and, eq, lte, or } from 'drizzle-orm';

import { addMilliseconds } from '../core/clock.js';
import type { Dependencies } from '../core/dependencies.js';
import { linkRequests } from '../db/schema/records.js';
import { sessions } from '../db/schema/sessions.js';
import { verificationCodes } from '../db/schema/verificationCodes.js';
import { CODE_LIFETIME_MS } from './auth/codes.js';
import { SESSION_IDLE_TIMEOUT_MS } from './auth/sessions.js';
import { DECLINE_COOLDOWN_MS } from './links/requestQueries.js';
import { deleteExpiredRateLimitEntries } from './rateLimits.js';
import { runWrite } from './runWrite.js';

async function deleteExpiredLinkRequests(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  // An answered request stays until a cooldown that began with the answer has ended.
  const isExpired = and(
    lte(linkRequests.expiresAt, now.toISOString()),
    or(
      eq(linkRequests.status, 'pending'),
      lte(
        linkRequests.updatedAt,
        addMilliseconds(now, -DECLINE_COOLDOWN_MS).toISOString(),
      ),
    ),
  );
  const owners = await dependencies.database
    .selectDistinct({ userId: linkRequests.ownerId })
    .from(linkRequests)
    .where(isExpired);
  for (const { userId } of owners) {
    await runWrite(dependencies, { userId }, async write => {
      const requests = await write.findRecords(
        'linkRequest',
        eq(linkRequests.ownerId, userId),
        isExpired,
      );
      for (const request of requests) {
        write.deleteRecord('linkRequest', request);
      }
    });
  }
}

/** Every read checks expiry itself, so this only frees storage. Safe to run in several processes at once. */
export async function deleteExpiredRows(
  dependencies: Dependencies,
): Promise<void> {
  const { clock, database } = dependencies;
  const now = clock.getNow();
  await database
    .delete(verificationCodes)
    .where(
      lte(verificationCodes.sentAt, addMilliseconds(now, -CODE_LIFETIME_MS)),
    );
  await database
    .delete(sessions)
    .where(
      lte(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)),
    );
  await deleteExpiredRateLimitEntries(dependencies);
  await deleteExpiredLinkRequests(dependencies, now);
}

import { randomBytes } from 'node:crypto';

import { and, desc, eq, gt, isNull, ne, type SQL } from 'drizzle-orm';

import { addMilliseconds, DAY_MS, HOUR_MS } from '../../core/clock.js';
import type { Dependencies } from '../../core/dependencies.js';
import { ApiError } from '../../core/errors.js';
import { computeSha256 } from '../../core/hashing.js';
import { sessions } from '../../db/schema/sessions.js';
import type { SessionSummary } from '../../schemas/account.js';

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
// lastUsedAt is written at most once in this interval, so that most requests only read.
const LAST_USED_RESOLUTION_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;

export interface Session {
  id: string;
  userId: string;
}

export function matchActiveSessions(now: Date): SQL | undefined {
  return and(
    isNull(sessions.revokedAt),
    gt(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)),
  );
}

/** Returns the session token, of which only the hash is stored. */
export async function createSession(
  { clock, database }: Dependencies,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = clock.getNow();
  await database.insert(sessions).values({
    userId,
    deviceName,
    tokenHash: computeSha256(token),
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

export async function findActiveSession(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  token: string,
): Promise<Session | undefined> {
  const now = clock.getNow();
  const [session] = await database
    .select({
      id: sessions.id,
      userId: sessions.userId,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, computeSha256(token)),
        matchActiveSessions(now),
      ),
    );
  if (
    session &&
    addMilliseconds(session.lastUsedAt, LAST_USED_RESOLUTION_MS) <= now
  ) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, session.id));
  }
  return session;
}

export async function listSessions(
  { clock, database }: Dependencies,
  currentSession: Session,
): Promise<SessionSummary[]> {
  const rows = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, currentSession.userId),
        matchActiveSessions(clock.getNow()),
      ),
    )
    .orderBy(desc(sessions.lastUsedAt));
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    isCurrent: id === currentSession.id,
  }));
}

export async function revokeSession(
  { clock, database, notifier }: Dependencies,
  { id, userId }: Session,
): Promise<void> {
  const { rowCount } = await database
    .update(sessions)
    .set({ revokedAt: clock.getNow(), pushToken: null })
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId)));
  if (rowCount === 0) {
    throw new ApiError('not_found', `No session has id ${id}`);
  }
  notifier.disconnectSessions([id]);
}

/** A push token identifies an installation, so it moves here from any earlier session. */
export async function setPushToken(
  { database }: Dependencies,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await database
    .update(sessions)
    .set({ pushToken: null })
    .where(and(eq(sessions.pushToken, pushToken), ne(sessions.id, sessionId)));
  await database
    .update(sessions)
    .set({ pushToken })
    .where(and(eq(sessions.id, sessionId), isNull(sessions.revokedAt)));
}

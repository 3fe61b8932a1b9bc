import { createAdapter } from '@socket.io/postgres-adapter';
import { and } from 'drizzle-orm';
import { type DefaultEventsMap, Server } from 'socket.io';

import type { Dependencies } from '../core/dependencies.js';
import { isAnyOf } from '../db/recordQueries.js';
import { sessions } from '../db/schema/sessions.js';
import type { MemberEventType, PushPayload } from '../schemas/realtime.js';
import {
  findActiveSession,
  matchActiveSessions,
  type Session,
} from '../services/auth/sessions.js';

type ServerEvents = Record<
  MemberEventType | 'push',
  (payload: PushPayload) => void
> & {
  'sync:changed': () => void;
};
type SocketDependencies = Pick<Dependencies, 'clock' | 'database' | 'logger'>;

export type SocketServer = Server<
  DefaultEventsMap,
  ServerEvents,
  DefaultEventsMap,
  { session: Session }
>;

// A client sends nothing but its handshake.
const MAX_MESSAGE_BYTES = 4_096;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createSocketServer(
  dependencies: SocketDependencies,
): SocketServer {
  const { database, logger } = dependencies;
  const io: SocketServer = new Server({
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(database.$client, {
      errorHandler: error =>
        logger.warn({ err: error }, 'Socket.IO adapter query failed'),
    }),
  });

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    findActiveSession(
      dependencies,
      typeof token === 'string' ? token : '',
    ).then(
      session => {
        if (!session) {
          next(new Error('unauthorized'));
          return;
        }
        socket.data.session = session;
        next();
      },
      (error: unknown) => {
        logger.error({ err: error }, 'Failed to authenticate a socket');
        // A client retries after a closed transport, but not after a refused handshake.
        socket.conn.close();
      },
    );
  });

  io.on('connection', socket => {
    const { id, userId } = socket.data.session;
    void socket.join([getUserRoom(userId), getSessionRoom(id)]);
  });

  return io;
}

/** Closes this process's sockets whose session expired, or whose revocation message was lost. */
export async function disconnectInactiveSessions(
  { clock, database }: SocketDependencies,
  io: SocketServer,
): Promise<void> {
  const sockets = await io.local.fetchSockets();
  const sessionIds = sockets.map(socket => socket.data.session.id);
  const activeSessions = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        isAnyOf(sessions.id, sessionIds),
        matchActiveSessions(clock.getNow()),
      ),
    );
  const activeSessionIds = new Set(activeSessions.map(session => session.id));
  for (const socket of sockets) {
    if (!activeSessionIds.has(socket.data.session.id)) {
      socket.disconnect(true);
    }
  }
}

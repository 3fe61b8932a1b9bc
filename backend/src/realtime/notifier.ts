import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../db/client.js';
import { sessions } from '../db/schema/sessions.js';
import type { PushPayload } from '../schemas/realtime.js';
import type { PushSender } from '../senders/pushSender.js';
import { getSessionRoom, getUserRoom, type SocketServer } from './sockets.js';

export interface MemberEvent extends PushPayload {
  userId: string;
}

export interface Notifier {
  /**
   * Called after a commit. Emits `sync:changed` to `changedUserIds`, and sends each
   * event over the socket and as a push. Never rejects: a pull recovers a missed event.
   */
  publishChanges(
    changedUserIds: readonly string[],
    events: readonly MemberEvent[],
  ): Promise<void>;
  /** Closes the sockets of revoked sessions in every server process. */
  disconnectSessions(sessionIds: readonly string[]): void;
}

export function createNotifier(
  io: SocketServer,
  database: Database,
  pushSender: PushSender,
  logger: Logger,
): Notifier {
  function logPushError(error: unknown): void {
    logger.error({ err: error }, 'Failed to send a push');
  }

  async function sendPushes(events: readonly MemberEvent[]): Promise<void> {
    const userIds = [...new Set(events.map(event => event.userId))];
    const devices = await database
      .select({ userId: sessions.userId, pushToken: sessions.pushToken })
      .from(sessions)
      .where(
        and(inArray(sessions.userId, userIds), isNotNull(sessions.pushToken)),
      );
    for (const { userId, ...payload } of events) {
      for (const device of devices) {
        if (device.userId === userId && device.pushToken !== null) {
          await pushSender.send(device.pushToken, payload).catch(logPushError);
        }
      }
    }
  }

  return {
    async publishChanges(changedUserIds, events) {
      // Socket.IO treats an empty room list as every socket.
      if (changedUserIds.length > 0) {
        io.to(changedUserIds.map(getUserRoom)).emit('sync:changed');
      }
      for (const { userId, ...payload } of events) {
        io.to(getUserRoom(userId)).emit(payload.type, payload);
      }
      if (events.length > 0) {
        await sendPushes(events).catch(logPushError);
      }
    },

    disconnectSessions(sessionIds) {
      for (const sessionId of sessionIds) {
        io.in(getSessionRoom(sessionId)).disconnectSockets(true);
      }
    },
  };
}

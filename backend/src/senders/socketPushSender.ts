import { eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { sessions } from '../db/schema/sessions.js';
import { getSessionRoom, type SocketServer } from '../realtime/sockets.js';
import type { PushSender } from './pushSender.js';

/** Delivers a push over the socket of the session that holds the push token. */
export function createSocketPushSender(
  io: SocketServer,
  database: Database,
): PushSender {
  return {
    async send(pushToken, payload) {
      const [session] = await database
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.pushToken, pushToken));
      if (session) {
        io.to(getSessionRoom(session.id)).emit('push', payload);
      }
    },
  };
}

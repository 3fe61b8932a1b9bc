import type { PushPayload } from '../src/schemas/realtime.js';
import type { ServerOptions } from '../src/server.js';
import { createSocketPushSender } from '../src/senders/socketPushSender.js';

/** Records each push, and still delivers it over the socket. */
export class FakePushSender {
  private readonly payloadsByToken = new Map<string, PushPayload[]>();

  readonly createPushSender: ServerOptions['createPushSender'] = (
    io,
    database,
  ) => {
    const socketPushSender = createSocketPushSender(io, database);
    return {
      send: async (pushToken, payload) => {
        this.recordPayload(pushToken, payload);
        await socketPushSender.send(pushToken, payload);
      },
    };
  };

  recordPayload(pushToken: string, payload: PushPayload): void {
    this.payloadsByToken.set(pushToken, [
      ...this.getPayloads(pushToken),
      payload,
    ]);
  }

  getPayloads(pushToken: string): PushPayload[] {
    return this.payloadsByToken.get(pushToken) ?? [];
  }
}

import type { PushPayload } from '../schemas/realtime.js';

export interface PushSender {
  send(pushToken: string, payload: PushPayload): Promise<void>;
}

import type { PushPayload } from '../types/api';
import type { Unsubscribe } from './common';

export interface PushGateway {
  /** Returns the token that identifies this install to the server's PushSender. */
  registerToken(): Promise<string>;
  onReceive(handler: (payload: PushPayload) => void): Unsubscribe;
}

/** The pushes that arrive on the app's own Socket.IO connection. */
export interface PushChannel {
  onPush(handler: (payload: PushPayload) => void): Unsubscribe;
}

import { io } from 'socket.io-client';

import type { PushChannel } from '../platform/push';
import { getBackoffDelayMs } from './backoff';

export interface SocketClientOptions {
  apiUrl: string;
  /** Rejects while the keychain is locked. */
  getSessionToken(): Promise<string | null>;
  /** Called when a sync would find something new: changes, or a revoked session. */
  onSyncNeeded(): void;
}

export interface SocketClient extends PushChannel {
  setIsEnabled(isEnabled: boolean): void;
}

export function createSocketClient(options: SocketClientOptions): SocketClient {
  const socket = io(options.apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    // Socket.IO does not reconnect after a refused handshake or a server-side
    // disconnect, so scheduleReconnection handles every case.
    reconnection: false,
    auth: sendCredentials => {
      options.getSessionToken().then(
        token => sendCredentials({ token }),
        () => sendCredentials({}),
      );
    },
  });
  let isEnabled = false;
  let failureCount = 0;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnection(): void {
    clearTimeout(reconnectionTimer);
    if (isEnabled) {
      failureCount += 1;
      reconnectionTimer = setTimeout(
        () => socket.connect(),
        getBackoffDelayMs(failureCount),
      );
    }
  }

  // The server sends sync:changed with every member event, and a sync on
  // connection recovers the events that were missed.
  socket.on('sync:changed', options.onSyncNeeded);
  socket.on('connect', () => {
    failureCount = 0;
    options.onSyncNeeded();
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      options.onSyncNeeded();
    }
    scheduleReconnection();
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      options.onSyncNeeded();
    }
    scheduleReconnection();
  });

  return {
    setIsEnabled(shouldEnable) {
      if (shouldEnable === isEnabled) {
        return;
      }
      isEnabled = shouldEnable;
      failureCount = 0;
      clearTimeout(reconnectionTimer);
      if (isEnabled) {
        socket.connect();
      } else {
        socket.disconnect();
      }
    },
    onPush(handler) {
      socket.on('push', handler);
      return () => socket.off('push', handler);
    },
  };
}

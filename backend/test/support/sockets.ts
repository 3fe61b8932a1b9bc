import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export interface TestSocket {
  socket: Socket;
  events: { name: string; payload: unknown }[];
}

/** Rejects if the handshake is refused. The socket is closed when the test ends. */
export async function connectSocket(
  server: { url: string },
  user: { sessionToken: unknown },
): Promise<TestSocket> {
  const socket = io(server.url, {
    auth: { token: user.sessionToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  const events: TestSocket['events'] = [];
  socket.onAny((name: string, payload: unknown) =>
    events.push({ name, payload }),
  );
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  return { socket, events };
}

import fc from 'fast-check';
import { io } from 'socket.io-client';
import { describe, expect, test, onTestFinished } from 'vitest';

import { PROPERTY_OPTIONS, valueArbitrary } from '../support/arbitraries.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createClient } from '../support/users.js';

const server = useTestServer();

/** Sends `packet` in place of the Socket.IO handshake, and resolves with the reason of the refusal. */
function sendFirstPacket(packet: string): Promise<string> {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    // The callback is never called, so the client sends no handshake of its own.
    auth: () => socket.io.engine.write(packet),
  });
  onTestFinished(() => {
    socket.close();
  });
  return new Promise(resolve => {
    socket.once('connect_error', error => resolve(error.message));
    // After a refusal the client closes the connection itself, as `forced close`.
    socket.io.once(
      'close',
      reason => reason !== 'forced close' && resolve(reason),
    );
  });
}

describe('a socket handshake', () => {
  test('is refused with any generated token', async () => {
    await fc.assert(
      fc.asyncProperty(valueArbitrary, async sessionToken => {
        await expect(connectSocket(server, { sessionToken })).rejects.toThrow(
          'unauthorized',
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['past the size limit', `0{"token":"${'x'.repeat(4_096)}"}`],
    ['that is not JSON', '0{"token":'],
    ['that is not an object', '0[]'],
    ['of an unknown packet type', '9'],
    ['that is an event', '2["sync:changed"]'],
  ])('%s is refused', async (_description, packet) => {
    expect(await sendFirstPacket(packet)).toMatch(
      /^(unauthorized|transport close|transport error)$/,
    );
  });

  test('gets a 400 for a generated query', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.dictionary(fc.constantFrom('EIO', 'transport', 'sid'), fc.string()),
        async query => {
          const response = await createClient(server)
            .get('/socket.io/')
            .query(query);
          expect(response.status).toBe(400);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

import { describe, expect, test, vi } from 'vitest';

import { startTestServer, useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createClient, createPhone, createTestUser } from '../support/users.js';

const server = useTestServer();

describe('closing the server', () => {
  test('finishes a request in progress', async () => {
    const closingServer = await startTestServer(server.dependencies.config);
    let closing: Promise<void> | undefined;
    vi.spyOn(closingServer.smsSender, 'sendCode').mockImplementation(
      async () => {
        closing = closingServer.close();
        await expect
          .poll(() =>
            createClient(closingServer)
              .get('/health')
              .catch(() => 'refused'),
          )
          .toBe('refused');
      },
    );

    const response = await fetch(`${closingServer.url}/auth/code`, {
      method: 'POST',
      body: JSON.stringify({ phone: createPhone() }),
    });
    await closing;

    expect(response.status).toBe(200);
  });

  test('closes sockets in a way that makes clients reconnect', async () => {
    const closingServer = await startTestServer(server.dependencies.config);
    const { socket } = await connectSocket(
      closingServer,
      await createTestUser(server),
    );
    const disconnection = new Promise(resolve =>
      socket.once('disconnect', resolve),
    );

    await closingServer.close();

    expect(await disconnection).toBe('transport close');
  });
});

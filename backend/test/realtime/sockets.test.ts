import { randomUUID } from 'node:crypto';

import { describe, expect, test, onTestFinished } from 'vitest';

import { DAY_MS } from '../../src/core/clock.js';
import {
  createLinkedUsers,
  createPendingRequest,
  postGesture,
  requestLink,
} from '../support/links.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { connectSocket, type TestSocket } from '../support/sockets.js';
import {
  createTestUser,
  deleteAccount,
  signIn,
  type TestUser,
} from '../support/users.js';

const server = useTestServer();

const SYNC_CHANGED = { name: 'sync:changed', payload: undefined };

function expectEvent({ events }: TestSocket, name: string, payload?: object) {
  return expect.poll(() => events).toContainEqual({ name, payload });
}

function expectDisconnection({ socket }: TestSocket) {
  return expect.poll(() => socket.connected).toBe(false);
}

describe('a socket', () => {
  test.each([undefined, 'unknown', { nested: true }])(
    'is refused with the token %o',
    async sessionToken => {
      await expect(connectSocket(server, { sessionToken })).rejects.toThrow(
        'unauthorized',
      );
    },
  );

  test("receives sync:changed after a write on the member's other device", async () => {
    const user = await createTestUser(server);
    const connection = await connectSocket(
      server,
      await signIn(server, user.phone),
    );

    await user.patch('/account', { displayName: 'Ada' }).expect(200);

    await expectEvent(connection, 'sync:changed');
  });

  test('receives link:request', async () => {
    const sender = await createTestUser(server);
    const recipient = await createTestUser(server);
    const connection = await connectSocket(server, recipient);

    const { requestId: id } = await requestLink(server, sender, recipient);

    await expectEvent(connection, 'link:request', { type: 'link:request', id });
  });

  test('receives link:accepted', async () => {
    const {
      sender,
      recipient,
      requestId: id,
    } = await createPendingRequest(server);
    const connection = await connectSocket(server, sender);

    await recipient.post(`/links/${id}/accept`).expect(200);

    await expectEvent(connection, 'link:accepted', {
      type: 'link:accepted',
      id,
    });
  });

  test("receives none of other members' events", async () => {
    const stranger = await createTestUser(server);
    const connection = await connectSocket(server, stranger);
    const { sender, senderFriendId } = await createLinkedUsers(server);
    await postGesture(sender, senderFriendId).expect(200);
    await server.dependencies.notifier.publishChanges([], []);

    // A socket delivers in order, so the disconnection follows every earlier event.
    await stranger.post('/auth/logout').expect(200);
    await expectDisconnection(connection);

    expect(connection.events).toEqual([]);
  });

  test('is closed when the account is deleted', async () => {
    const user = await createTestUser(server);
    const connection = await connectSocket(server, user);

    await deleteAccount(server, user);

    await expectDisconnection(connection);
  });

  test('is closed by maintenance only if its session has expired', async () => {
    const user = await createTestUser(server);
    const expiredConnection = await connectSocket(server, user);
    server.clock.advanceBy(180 * DAY_MS);
    const activeDevice = await signIn(server, user.phone);
    const activeConnection = await connectSocket(server, activeDevice);

    await server.runMaintenance();

    await expectDisconnection(expiredConnection);
    await activeDevice.patch('/account', {}).expect(200);
    await expectEvent(activeConnection, 'sync:changed');
  });
});

describe('a push token', () => {
  test('receives nothing after logout', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    const device = await signIn(server, recipient.phone);
    await device.post('/auth/logout').expect(200);

    await postGesture(sender, senderFriendId).expect(200);

    expect(server.pushSender.getPayloads(device.pushToken)).toEqual([]);
  });

  test('receives nothing for its previous account once another registers it', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    const { pushToken } = await signIn(server, recipient.phone);
    await (
      await createTestUser(server)
    )
      .put('/account/push-token', { pushToken })
      .expect(200);

    await postGesture(sender, senderFriendId).expect(200);

    expect(server.pushSender.getPayloads(pushToken)).toEqual([]);
  });
});

describe('with two server instances', () => {
  /** Resolves once the second instance, which subscribes asynchronously, relays the first one's events. */
  async function connectToSecondInstance(user: TestUser) {
    const secondServer = await startTestServer(
      server.dependencies.config,
      server.clock,
    );
    onTestFinished(() => secondServer.close());
    const connection = await connectSocket(secondServer, user);
    await expect
      .poll(async () => {
        await server.dependencies.notifier.publishChanges([user.id], []);
        return connection.events;
      })
      .toContainEqual(SYNC_CHANGED);
    return connection;
  }

  test('a gesture sent through one reaches a member connected to the other', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    const connection = await connectToSecondInstance(recipient);
    const id = randomUUID();

    await postGesture(sender, senderFriendId, id).expect(200);

    await expectEvent(connection, 'gesture:new', { type: 'gesture:new', id });
    await expectEvent(connection, 'push', { type: 'gesture:new', id });
  });

  test('a session revoked through one loses its socket on the other', async () => {
    const user = await createTestUser(server);
    const connection = await connectToSecondInstance(user);

    await user.post('/auth/logout').expect(200);

    await expectDisconnection(connection);
  });
});

import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/core/clock.js';
import { users } from '../../src/db/schema/users.js';
import { LIMITS } from '../../src/schemas/limits.js';
import {
  createLinkedUsers,
  createPendingRequest,
  linkUsers,
  requestLink,
} from '../support/links.js';
import { createFriend, pullRecords } from '../support/records.js';
import { countConcurrentOutcomes, expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();

describe('accepting a link request', () => {
  test("links the sender's friend record", async () => {
    const { sender, recipient } = await createLinkedUsers(server);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
  });

  test("links the recipient's friend record with the sender's number", async () => {
    const { sender, recipient, requestId } = await createPendingRequest(server);
    const { id } = await createFriend(server, recipient, {
      phone: sender.phone,
    });

    await recipient.post(`/links/${requestId}/accept`).expect(200);

    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      { id, linkedUserId: sender.id },
    ]);
  });

  test('treats a JSON null body as an absent one', async () => {
    const { recipient, requestId } = await createPendingRequest(server);

    const response = await recipient
      .post(`/links/${requestId}/accept`)
      .type('json')
      .send('null');

    expect(response.status).toBe(200);
  });

  test('links the friend record that the recipient chose', async () => {
    const { sender, recipient, recipientFriendId } =
      await createLinkedUsers(server);

    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      { id: recipientFriendId, linkedUserId: sender.id },
    ]);
  });

  test('creates a friend record when none has the number', async () => {
    const { sender, recipient, requestId } = await createPendingRequest(server);

    await recipient
      .post(`/links/${requestId}/accept`, { localDate: '2027-02-28' })
      .expect(200);

    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      {
        name: 'Ada',
        phone: sender.phone,
        intervalDays: 30,
        createdDate: '2027-02-28',
        linkedUserId: sender.id,
      },
    ]);
  });

  test('creates one friend and one notification when repeated concurrently', async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createPendingRequest(server);

    const outcomes = await countConcurrentOutcomes(5, () =>
      recipient.post(`/links/${requestId}/accept`),
    );

    expect(outcomes).toEqual({ ok: 5 });
    expect(await pullRecords(recipient, 'friend')).toHaveLength(1);
    expect(await pullRecords(sender, 'inboxNotification')).toMatchObject([
      { kind: 'link_accepted', friendId: senderFriendId },
    ]);
    expect(server.pushSender.getPayloads(sender.pushToken)).toEqual([
      { type: 'link:accepted', id: requestId },
    ]);
  });

  test('does not link again when repeated after an unlink', async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createLinkedUsers(server);
    await sender.delete(`/friends/${senderFriendId}/link`).expect(200);

    await recipient.post(`/links/${requestId}/accept`).expect(200);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: null },
    ]);
  });

  test('links both sides or neither when it races with a cancellation', async () => {
    const { sender, recipient, requestId } = await createPendingRequest(server);

    const [acceptance, cancellation] = await Promise.all([
      recipient.post(`/links/${requestId}/accept`),
      sender.delete(`/links/${requestId}`),
    ]);

    const friends = [
      ...(await pullRecords(sender, 'friend')),
      ...(await pullRecords(recipient, 'friend')),
    ];
    expect([acceptance.status, cancellation.status].sort()).toEqual([200, 409]);
    expect(friends.filter(friend => friend.linkedUserId)).toHaveLength(
      acceptance.ok ? 2 : 0,
    );
  });

  test('is refused after 30 days', async () => {
    const { recipient, requestId } = await createPendingRequest(server);
    server.clock.advanceBy(30 * DAY_MS);

    expectError(
      await recipient.post(`/links/${requestId}/accept`),
      409,
      'not_pending',
    );
  });

  test('is refused after a decline', async () => {
    const { recipient, requestId } = await createPendingRequest(server);
    await recipient.post(`/links/${requestId}/decline`).expect(200);

    expectError(
      await recipient.post(`/links/${requestId}/accept`),
      409,
      'not_pending',
    );
  });

  test('is refused for a friend record that is linked to another member', async () => {
    const { recipient, requestId } = await createPendingRequest(server);
    const { recipientFriendId } = await linkUsers(
      server,
      await createTestUser(server),
      recipient,
    );

    const response = await recipient.post(`/links/${requestId}/accept`, {
      friendId: recipientFriendId,
    });

    expectError(response, 409, 'already_linked', 'friendId');
  });

  test("is refused when the sender's friend record was linked to another member meanwhile", async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createPendingRequest(server);
    const otherRequest = await requestLink(
      server,
      await createTestUser(server),
      sender,
    );
    await sender
      .post(`/links/${otherRequest.requestId}/accept`, {
        friendId: senderFriendId,
      })
      .expect(200);

    expectError(
      await recipient.post(`/links/${requestId}/accept`),
      409,
      'not_pending',
    );
  });

  test('is refused when a new friend would exceed the account limit', async () => {
    const { recipient, requestId } = await createPendingRequest(server);
    await server.dependencies.database
      .update(users)
      .set({ friendCount: LIMITS.friendCount })
      .where(eq(users.id, recipient.id));

    expectError(
      await recipient.post(`/links/${requestId}/accept`),
      409,
      'account_limit_reached',
    );
  });
});

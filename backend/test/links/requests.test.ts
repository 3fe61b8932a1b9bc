import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/core/clock.js';
import {
  createLinkedUsers,
  createPendingRequest,
  requestLink,
  sendLinkRequest,
} from '../support/links.js';
import {
  createFriend,
  deleteFriend,
  editFriend,
  pullRecords,
} from '../support/records.js';
import { countConcurrentOutcomes, expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createPhone, createTestUser } from '../support/users.js';

const server = useTestServer();

describe('sending a link request', () => {
  test("shows the recipient the sender's name and number, and not the sender's friend id", async () => {
    const { sender, recipient, requestId } = await createPendingRequest(server);

    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      {
        id: requestId,
        status: 'pending',
        fromDisplayName: 'Ada',
        fromPhone: sender.phone,
        fromFriendId: null,
      },
    ]);
  });

  test('links nobody before it is accepted', async () => {
    const { sender } = await createPendingRequest(server);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: null },
    ]);
  });

  test('notifies the recipient once when repeated', async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createPendingRequest(server);

    const outcomes = await countConcurrentOutcomes(4, () =>
      sender.post('/links', { friendId: senderFriendId }),
    );

    expect(outcomes).toEqual({ ok: 4 });
    expect(server.pushSender.getPayloads(recipient.pushToken)).toEqual([
      { type: 'link:request', id: requestId },
    ]);
  });

  test('returns the accepted request when repeated after linking', async () => {
    const { sender, senderFriendId, requestId } =
      await createLinkedUsers(server);

    expect(await sendLinkRequest(sender, senderFriendId)).toMatchObject({
      id: requestId,
      status: 'accepted',
    });
  });

  test("gives the same 404 for a non-member, an undiscoverable member and one's own number", async () => {
    const sender = await createTestUser(server);
    const hiddenMember = await createTestUser(server, {
      isDiscoverable: false,
    });
    const responseTexts = new Set<string>();

    for (const phone of [createPhone(), hiddenMember.phone, sender.phone]) {
      const friend = await createFriend(server, sender, { phone });
      responseTexts.add(
        (await sender.post('/links', { friendId: friend.id }).expect(404)).text,
      );
    }

    expect(responseTexts.size).toBe(1);
  });

  test('names friendId when the friend has no number', async () => {
    const sender = await createTestUser(server);
    const friend = await createFriend(server, sender, { phone: null });

    expectError(
      await sender.post('/links', { friendId: friend.id }),
      400,
      'validation_failed',
      'friendId',
    );
  });

  test('refuses a second friend record of a linked member', async () => {
    const { sender, recipient } = await createLinkedUsers(server);
    const duplicate = await createFriend(server, sender, {
      phone: recipient.phone,
    });

    expectError(
      await sender.post('/links', { friendId: duplicate.id }),
      409,
      'already_linked',
    );
  });

  test('replaces the request from another friend record with the same number', async () => {
    const { sender, recipient } = await createPendingRequest(server);

    const { requestId } = await requestLink(server, sender, recipient);

    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      { id: requestId },
    ]);
  });
});

describe('crossed requests', () => {
  test('link at once', async () => {
    const { sender, recipient } = await createPendingRequest(server);

    await requestLink(server, recipient, sender);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      { linkedUserId: sender.id },
    ]);
  });

  test('leave no request pending when sent concurrently', async () => {
    const [ada, ben] = [
      await createTestUser(server),
      await createTestUser(server),
    ];

    await Promise.all([
      requestLink(server, ada, ben),
      requestLink(server, ben, ada),
    ]);

    const requests = [
      ...(await pullRecords(ada, 'linkRequest')),
      ...(await pullRecords(ben, 'linkRequest')),
    ];
    expect(new Set(requests.map(request => request.status))).toEqual(
      new Set(['accepted']),
    );
  });

  test('link when the first sender is undiscoverable', async () => {
    const { sender, recipient } = await createPendingRequest(server);
    await sender.patch('/account', { isDiscoverable: false }).expect(200);

    await requestLink(server, recipient, sender);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
  });

  test('do not link when the first has expired', async () => {
    const { sender, recipient } = await createPendingRequest(server);
    server.clock.advanceBy(30 * DAY_MS);

    await requestLink(server, recipient, sender);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: null },
    ]);
  });
});

describe('a request is cancelled', () => {
  test('by its sender, on both sides', async () => {
    const { sender, recipient, requestId } = await createPendingRequest(server);

    await sender.delete(`/links/${requestId}`).expect(200);

    expect(await pullRecords(sender, 'linkRequest')).toEqual([]);
    expect(await pullRecords(recipient, 'linkRequest')).toEqual([]);
  });

  test('a second time without an error', async () => {
    const { sender, requestId } = await createPendingRequest(server);
    await sender.delete(`/links/${requestId}`).expect(200);

    expect((await sender.delete(`/links/${requestId}`)).status).toBe(200);
  });

  test("by a change of the friend's number", async () => {
    const { sender, recipient, senderFriendId } =
      await createPendingRequest(server);

    await editFriend(server, sender, senderFriendId, { phone: createPhone() });

    expect(await pullRecords(recipient, 'linkRequest')).toEqual([]);
  });

  test('by the deletion of the friend', async () => {
    const { sender, recipient, senderFriendId } =
      await createPendingRequest(server);

    await deleteFriend(server, sender, senderFriendId);

    expect(await pullRecords(recipient, 'linkRequest')).toEqual([]);
  });

  test('by linking the friend to another member', async () => {
    const { sender, recipient, senderFriendId } =
      await createPendingRequest(server);
    const other = await createTestUser(server);
    const { requestId } = await requestLink(server, other, sender);

    await sender
      .post(`/links/${requestId}/accept`, { friendId: senderFriendId })
      .expect(200);

    expect(await pullRecords(recipient, 'linkRequest')).toEqual([]);
  });

  test('only while it is pending', async () => {
    const { sender, requestId } = await createLinkedUsers(server);

    expectError(await sender.delete(`/links/${requestId}`), 409, 'not_pending');
  });
});

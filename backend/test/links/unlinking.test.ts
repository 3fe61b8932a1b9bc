import { describe, expect, test } from 'vitest';

import { pullChanges } from '../support/changes.js';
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
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createPhone } from '../support/users.js';

const server = useTestServer();

const UNLINKED_FRIEND = { linkedUserId: null, linkedBirthday: null };
const SHARED_BIRTHDAY = { birthday: '1990-08-01', shareBirthday: true };

describe('a link', () => {
  test('ends on both sides, with the shared birthday, on unlink', async () => {
    const { sender, recipient, senderFriendId } = await createLinkedUsers(
      server,
      SHARED_BIRTHDAY,
    );

    await sender.delete(`/friends/${senderFriendId}/link`).expect(200);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      UNLINKED_FRIEND,
    ]);
    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      UNLINKED_FRIEND,
    ]);
  });

  test('can be ended by both sides at once', async () => {
    const { sender, recipient, senderFriendId, recipientFriendId } =
      await createLinkedUsers(server);

    const responses = await Promise.all([
      sender.delete(`/friends/${senderFriendId}/link`),
      recipient.delete(`/friends/${recipientFriendId}/link`),
    ]);

    expect(responses.map(response => response.status)).toEqual([200, 200]);
  });

  test('ends when the friend is deleted', async () => {
    const { sender, recipient, senderFriendId } = await createLinkedUsers(
      server,
      SHARED_BIRTHDAY,
    );

    await deleteFriend(server, sender, senderFriendId);

    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      UNLINKED_FRIEND,
    ]);
  });

  test("survives a change of the friend's number", async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);

    await editFriend(server, sender, senderFriendId, { phone: createPhone() });

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
  });

  test('can be made again after an unlink', async () => {
    const { sender, recipient, senderFriendId, recipientFriendId } =
      await createLinkedUsers(server);
    await sender.delete(`/friends/${senderFriendId}/link`).expect(200);

    const { id } = await sendLinkRequest(sender, senderFriendId);
    await recipient
      .post(`/links/${id}/accept`, { friendId: recipientFriendId })
      .expect(200);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
  });
});

describe('blocking', () => {
  async function createBlockedRequest() {
    const request = await createPendingRequest(server);
    await request.recipient
      .post('/blocks', { userId: request.sender.id })
      .expect(200);
    return request;
  }

  test('declines the request of a requester', async () => {
    const { recipient } = await createBlockedRequest();

    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      { status: 'declined' },
    ]);
  });

  test('changes nothing for the requester', async () => {
    const { sender, recipient } = await createPendingRequest(server);
    const expectedChanges = await pullChanges(sender);

    await recipient.post('/blocks', { userId: sender.id }).expect(200);

    expect(await pullChanges(sender)).toEqual(expectedChanges);
  });

  test('lists the member once, under the name known then', async () => {
    const { sender, recipient } = await createBlockedRequest();
    await sender.patch('/account', { displayName: 'Renamed' }).expect(200);
    await recipient.post('/blocks', { userId: sender.id }).expect(200);

    const { body } = await recipient.get('/blocks');

    expect(body.blocks).toMatchObject([
      { userId: sender.id, displayName: 'Ada' },
    ]);
  });

  test('ends a link', async () => {
    const { sender, recipient } = await createLinkedUsers(server);

    await recipient.post('/blocks', { userId: sender.id }).expect(200);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      UNLINKED_FRIEND,
    ]);
  });

  test('silences later requests, which look pending to their sender', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    await recipient.post('/blocks', { userId: sender.id }).expect(200);
    const expectedChanges = await pullChanges(recipient);

    expect(await sendLinkRequest(sender, senderFriendId)).toMatchObject({
      status: 'pending',
    });

    expect(await pullChanges(recipient)).toEqual(expectedChanges);
    expect(server.pushSender.getPayloads(recipient.pushToken)).toHaveLength(1);
  });

  test("cancels the blocker's own request", async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    await sender.delete(`/friends/${senderFriendId}/link`).expect(200);
    const { requestId } = await requestLink(server, recipient, sender);

    await recipient.post('/blocks', { userId: sender.id }).expect(200);

    expectError(
      await sender.post(`/links/${requestId}/accept`),
      409,
      'not_pending',
    );
  });

  test('is undone by unblocking, after which a new request arrives', async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createBlockedRequest();
    await sender.delete(`/links/${requestId}`).expect(200);

    await recipient.delete(`/blocks/${sender.id}`).expect(200);

    const { id } = await sendLinkRequest(sender, senderFriendId);
    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      { id, status: 'pending' },
    ]);
  });

  test("refuses the blocker's own request without shouldUnblock", async () => {
    const { sender, recipient } = await createBlockedRequest();
    const friend = await createFriend(server, recipient, {
      phone: sender.phone,
    });

    const response = await recipient.post('/links', { friendId: friend.id });

    expectError(response, 409, 'member_blocked');
  });

  test("is undone by the blocker's own request with shouldUnblock", async () => {
    const { sender, recipient } = await createBlockedRequest();
    const friend = await createFriend(server, recipient, {
      phone: sender.phone,
    });

    await recipient
      .post('/links', { friendId: friend.id, shouldUnblock: true })
      .expect(200);

    expect((await recipient.get('/blocks')).body.blocks).toEqual([]);
  });
});

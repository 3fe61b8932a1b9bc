import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '../../src/core/clock.js';
import { pullChanges } from '../support/changes.js';
import {
  createLinkedUsers,
  createPendingRequest,
  linkUsers,
  postGesture,
} from '../support/links.js';
import { pullRecords } from '../support/records.js';
import { countConcurrentOutcomes, expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createTestUser, signIn, type TestUser } from '../support/users.js';

const server = useTestServer();

function sendGestures(sender: TestUser, friendId: string, count: number) {
  return countConcurrentOutcomes(count, () => postGesture(sender, friendId));
}

describe('a gesture', () => {
  test("arrives with the recipient's own friend id", async () => {
    const { sender, recipient, senderFriendId, recipientFriendId } =
      await createLinkedUsers(server);

    await postGesture(sender, senderFriendId).expect(200);

    expect(await pullRecords(recipient, 'gesture')).toMatchObject([
      {
        kind: 'hug',
        fromUserId: sender.id,
        friendId: recipientFriendId,
        sentAt: server.clock.getNow().toISOString(),
      },
    ]);
  });

  test('is pushed to each device with only its type and id', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    const devices = [
      await signIn(server, recipient.phone),
      await signIn(server, recipient.phone),
    ];
    const id = randomUUID();

    await postGesture(sender, senderFriendId, id).expect(200);

    const expectedPayloads = [{ type: 'gesture:new', id }];
    expect(
      devices.map(device => server.pushSender.getPayloads(device.pushToken)),
    ).toEqual([expectedPayloads, expectedPayloads]);
  });

  test('gives the sender no receipt or logged contact', async () => {
    const { sender, senderFriendId } = await createLinkedUsers(server);
    const expectedChanges = await pullChanges(sender);

    const { body } = await postGesture(sender, senderFriendId);

    expect(body).toEqual({});
    expect(await pullChanges(sender)).toEqual(expectedChanges);
  });

  test('is stored and pushed once when its id is repeated', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    const id = randomUUID();

    const outcomes = await countConcurrentOutcomes(12, () =>
      postGesture(sender, senderFriendId, id),
    );

    expect(outcomes).toEqual({ ok: 12 });
    expect(await pullRecords(recipient, 'gesture')).toHaveLength(1);
    expect(
      server.pushSender
        .getPayloads(recipient.pushToken)
        .filter(payload => payload.id === id),
    ).toHaveLength(1);
  });

  test('needs an accepted link', async () => {
    const { sender, senderFriendId } = await createPendingRequest(server);

    expectError(await postGesture(sender, senderFriendId), 409, 'not_linked');
  });
});

describe('the gesture limit', () => {
  test('admits exactly 10 of 25 concurrent gestures', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);

    expect(await sendGestures(sender, senderFriendId, 25)).toEqual({
      ok: 10,
      gesture_limit_reached: 15,
    });
    expect(await pullRecords(recipient, 'gesture')).toHaveLength(10);
  });

  test('frees each gesture 24 hours after it was sent', async () => {
    const { sender, senderFriendId } = await createLinkedUsers(server);
    await sendGestures(sender, senderFriendId, 3);
    server.clock.advanceBy(20 * HOUR_MS);
    await sendGestures(sender, senderFriendId, 7);
    server.clock.advanceBy(4 * HOUR_MS);

    expect(await sendGestures(sender, senderFriendId, 5)).toEqual({
      ok: 3,
      gesture_limit_reached: 2,
    });
  });

  test('is separate for each direction', async () => {
    const { sender, recipient, senderFriendId, recipientFriendId } =
      await createLinkedUsers(server);
    await sendGestures(sender, senderFriendId, 10);

    expect((await postGesture(recipient, recipientFriendId)).status).toBe(200);
  });

  test('is separate for each recipient', async () => {
    const { sender, senderFriendId } = await createLinkedUsers(server);
    const otherLink = await linkUsers(
      server,
      sender,
      await createTestUser(server),
    );
    await sendGestures(sender, senderFriendId, 10);

    expect((await postGesture(sender, otherLink.senderFriendId)).status).toBe(
      200,
    );
  });

  test('is not reset by linking again', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    await sendGestures(sender, senderFriendId, 10);
    await sender.delete(`/friends/${senderFriendId}/link`).expect(200);

    const newLink = await linkUsers(server, sender, recipient);

    expectError(
      await postGesture(sender, newLink.senderFriendId),
      429,
      'gesture_limit_reached',
    );
  });
});

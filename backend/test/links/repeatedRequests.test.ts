import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/core/clock.js';
import { pullChanges } from '../support/changes.js';
import {
  createLinkedUsers,
  createPendingRequest,
  requestLink,
  sendLinkRequest,
} from '../support/links.js';
import { pullRecords } from '../support/records.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('resending a request', () => {
  async function resendAfterDays(dayCount: number) {
    const { sender, recipient, senderFriendId, requestId } =
      await createPendingRequest(server);
    const firstSentAt = server.clock.getNow().toISOString();
    await sender.delete(`/links/${requestId}`).expect(200);
    server.clock.advanceBy(dayCount * DAY_MS);
    const { id } = await sendLinkRequest(sender, senderFriendId);
    return { recipient, id, firstSentAt };
  }

  test('within 30 days of a cancelled one sends no push', async () => {
    const { recipient } = await resendAfterDays(29);

    expect(server.pushSender.getPayloads(recipient.pushToken)).toHaveLength(1);
  });

  test("within 30 days delivers it with the first request's createdAt", async () => {
    const { recipient, id, firstSentAt } = await resendAfterDays(29);

    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      { id, status: 'pending', createdAt: firstSentAt },
    ]);
  });

  test('after 30 days sends a push', async () => {
    const { recipient } = await resendAfterDays(30);

    expect(server.pushSender.getPayloads(recipient.pushToken)).toHaveLength(2);
  });

  test('after an unlink sends a push', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    await sender.delete(`/friends/${senderFriendId}/link`).expect(200);

    await sendLinkRequest(sender, senderFriendId);

    expect(server.pushSender.getPayloads(recipient.pushToken)).toHaveLength(2);
  });
});

describe('the limit of 20 requests a day to one member', () => {
  type PendingRequest = Awaited<ReturnType<typeof createPendingRequest>>;

  /** Cancels and resends until 20 requests have been sent, and returns the id of the last. */
  async function resendUpToLimit(request: PendingRequest) {
    const { sender, senderFriendId } = request;
    let { requestId } = request;
    for (let sentCount = 1; sentCount < 20; sentCount += 1) {
      await sender.delete(`/links/${requestId}`).expect(200);
      requestId = (await sendLinkRequest(sender, senderFriendId)).id;
    }
    return requestId;
  }

  async function resendPastLimit(request: PendingRequest) {
    const { sender, senderFriendId } = request;
    await sender.delete(`/links/${await resendUpToLimit(request)}`).expect(200);
    return sender.post('/links', { friendId: senderFriendId });
  }

  test('refuses the 21st', async () => {
    const response = await resendPastLimit(await createPendingRequest(server));

    expectError(response, 429, 'rate_limited');
  });

  test('is the same for a blocked sender', async () => {
    const request = await createPendingRequest(server);
    await request.recipient
      .post('/blocks', { userId: request.sender.id })
      .expect(200);

    expectError(await resendPastLimit(request), 429, 'rate_limited');
  });

  test('does not count the retry of an open request', async () => {
    const request = await createPendingRequest(server);
    const expectedId = await resendUpToLimit(request);

    const { id } = await sendLinkRequest(
      request.sender,
      request.senderFriendId,
    );

    expect(id).toBe(expectedId);
  });
});

describe('declining a request', () => {
  async function createDeclinedRequest() {
    const request = await createPendingRequest(server);
    await request.recipient
      .post(`/links/${request.requestId}/decline`)
      .expect(200);
    return request;
  }

  test('changes nothing for the sender', async () => {
    const { sender, recipient, requestId } = await createPendingRequest(server);
    const expectedChanges = await pullChanges(sender);

    await recipient.post(`/links/${requestId}/decline`).expect(200);

    expect(await pullChanges(sender)).toEqual(expectedChanges);
    expect(server.pushSender.getPayloads(sender.pushToken)).toEqual([]);
  });

  test('can be repeated', async () => {
    const { recipient, requestId } = await createDeclinedRequest();

    expect((await recipient.post(`/links/${requestId}/decline`)).status).toBe(
      200,
    );
  });

  test('silences a new request within 30 days', async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createDeclinedRequest();
    await sender.delete(`/links/${requestId}`).expect(200);
    server.clock.advanceBy(29 * DAY_MS);

    expect(await sendLinkRequest(sender, senderFriendId)).toMatchObject({
      status: 'pending',
    });

    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      { id: requestId, status: 'declined' },
    ]);
    expect(server.pushSender.getPayloads(recipient.pushToken)).toHaveLength(1);
  });

  test('does not silence a request after 30 days', async () => {
    const { sender, recipient, senderFriendId } = await createDeclinedRequest();
    server.clock.advanceBy(30 * DAY_MS);

    const { id } = await sendLinkRequest(sender, senderFriendId);

    expect(server.pushSender.getPayloads(recipient.pushToken)).toContainEqual({
      type: 'link:request',
      id,
    });
  });

  test('still lets the recipient link by sending a request', async () => {
    const { sender, recipient } = await createDeclinedRequest();

    await requestLink(server, recipient, sender);

    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
  });
});

import { randomUUID } from 'node:crypto';

import type { AccountUpdate } from '../../src/schemas/account.js';
import type { LinkRequest } from '../../src/schemas/records/linkRequest.js';
import type { TestServer } from './server.js';
import { createFriend } from './records.js';
import { createTestUser, type TestUser } from './users.js';

export async function sendLinkRequest(sender: TestUser, friendId: string) {
  const { body } = await sender.post('/links', { friendId }).expect(200);
  return body as LinkRequest;
}

export async function requestLink(
  server: TestServer,
  sender: TestUser,
  recipient: TestUser,
) {
  const { id: senderFriendId } = await createFriend(server, sender, {
    phone: recipient.phone,
  });
  const { id: requestId } = await sendLinkRequest(sender, senderFriendId);
  return { sender, recipient, senderFriendId, requestId };
}

export async function linkUsers(
  server: TestServer,
  sender: TestUser,
  recipient: TestUser,
) {
  const request = await requestLink(server, sender, recipient);
  const { id: recipientFriendId } = await createFriend(server, recipient);
  await recipient
    .post(`/links/${request.requestId}/accept`, { friendId: recipientFriendId })
    .expect(200);
  return { ...request, recipientFriendId };
}

export async function createPendingRequest(server: TestServer) {
  const sender = await createTestUser(server, { displayName: 'Ada' });
  return requestLink(server, sender, await createTestUser(server));
}

export async function createLinkedUsers(
  server: TestServer,
  senderProfile?: AccountUpdate,
) {
  const sender = await createTestUser(server, senderProfile);
  return linkUsers(server, sender, await createTestUser(server));
}

export function postGesture(
  sender: TestUser,
  friendId: string,
  id: string = randomUUID(),
) {
  return sender.post('/gestures', { id, friendId, kind: 'hug' });
}

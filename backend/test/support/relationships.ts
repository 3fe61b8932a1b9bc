import { linkUsers, requestLink } from './links.js';
import { createFriend, createRecord } from './records.js';
import type { TestServer } from './server.js';
import { pullProposal } from './sharing.js';
import { createTestUser, type TestUser } from './users.js';

export const PRIVATE_TEXT = 'Private text';
export const PRIVATE_BIRTHDAY = '1971-07-17';

export async function addPrivateRecords(
  server: TestServer,
  member: TestUser,
  friendId: string,
) {
  const fields = { friendId, note: PRIVATE_TEXT, label: PRIVATE_TEXT };
  for (const entity of [
    'connect',
    'specialDate',
    'borrowing',
    'loveRec',
  ] as const) {
    await createRecord(server, member, entity, fields);
  }
}

/** A member with a record of every kind that an endpoint can address. */
export async function createTarget(server: TestServer) {
  const member = await createTestUser(server, { birthday: PRIVATE_BIRTHDAY });
  const createOther = () =>
    createTestUser(server, { displayName: PRIVATE_TEXT });
  const link = await linkUsers(server, await createOther(), member);
  await addPrivateRecords(server, member, link.recipientFriendId);
  await createRecord(server, link.sender, 'borrowing', {
    friendId: link.senderFriendId,
    sharedWithUserId: member.id,
  });
  const blockedRequest = await requestLink(server, await createOther(), member);
  await member
    .post('/blocks', { userId: blockedRequest.sender.id })
    .expect(200);

  return {
    member,
    friendId: link.recipientFriendId,
    linkedUserId: link.sender.id,
    blockedUserId: blockedRequest.sender.id,
    proposal: (await pullProposal(member)).record,
    sentRequestId: (await requestLink(server, member, await createOther()))
      .requestId,
    receivedRequestId: (await requestLink(server, await createOther(), member))
      .requestId,
    sessionId: String(
      (await member.get('/account/sessions')).body.sessions[0].id,
    ),
  };
}

/** Each function creates the relationship, and returns the caller's friend record of the member. */
export const RELATIONSHIPS = {
  async stranger(server: TestServer, caller: TestUser, member: TestUser) {
    return (await createFriend(server, caller, { phone: member.phone })).id;
  },
  async 'pending requester'(
    server: TestServer,
    caller: TestUser,
    member: TestUser,
  ) {
    return (await requestLink(server, caller, member)).senderFriendId;
  },
  async 'linked friend'(
    server: TestServer,
    caller: TestUser,
    member: TestUser,
  ) {
    const { senderFriendId, recipientFriendId } = await linkUsers(
      server,
      caller,
      member,
    );
    await addPrivateRecords(server, member, recipientFriendId);
    return senderFriendId;
  },
  async 'former linked friend'(
    server: TestServer,
    caller: TestUser,
    member: TestUser,
  ) {
    const { senderFriendId, recipientFriendId } = await linkUsers(
      server,
      caller,
      member,
    );
    await member.delete(`/friends/${recipientFriendId}/link`).expect(200);
    await member.patch('/account', { shareBirthday: true }).expect(200);
    await createRecord(server, member, 'loveRec', {
      friendId: recipientFriendId,
      sharedWithUserId: caller.id,
      note: PRIVATE_TEXT,
    });
    return senderFriendId;
  },
};

import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/core/clock.js';
import { hashPhone } from '../../src/core/hashing.js';
import { type Endpoint, ENDPOINTS } from '../../src/schemas/endpoints.js';
import { createChangeBuilders, pullChanges } from '../support/changes.js';
import { linkUsers, postGesture, requestLink } from '../support/links.js';
import { createFriend, createRecord, pullRecords } from '../support/records.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { pullProposal } from '../support/sharing.js';
import {
  createClient,
  createTestUser,
  getWrongCode,
  requestCode,
  signIn,
  type TestUser,
} from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildDeletion, buildEdit } = createChangeBuilders(server);

const PRIVATE_TEXT = 'Private text';
const PRIVATE_BIRTHDAY = '1971-07-17';

async function addPrivateRecords(member: TestUser, friendId: string) {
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
async function createTarget() {
  const member = await createTestUser(server, { birthday: PRIVATE_BIRTHDAY });
  const createOther = () =>
    createTestUser(server, { displayName: PRIVATE_TEXT });
  const link = await linkUsers(server, await createOther(), member);
  await addPrivateRecords(member, link.recipientFriendId);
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

type Target = Awaited<ReturnType<typeof createTarget>>;

async function readMemberState({ member }: Target) {
  const { blocks } = (await member.get('/blocks').expect(200)).body;
  return { blocks, ...(await pullChanges(member)) };
}

function requestMemberCode({ member }: Target) {
  return requestCode(server, member.phone);
}

type Attempt = [
  expectedStatus: number,
  send: (caller: TestUser, target: Target) => PromiseLike<Response>,
];

// The type makes a new endpoint a compile error until it has an attempt here.
const ATTEMPTS: Record<keyof typeof ENDPOINTS, Attempt> = {
  getHealth: [200, caller => caller.get('/health')],
  requestCode: [
    200,
    (caller, { member }) => caller.post('/auth/code', { phone: member.phone }),
  ],
  verifyCode: [
    400,
    async (caller, target) =>
      caller.post('/auth/verify', {
        phone: target.member.phone,
        code: getWrongCode(await requestMemberCode(target)),
        deviceName: 'Pixel',
      }),
  ],
  logOut: [
    200,
    (caller, { sessionId }) => caller.post('/auth/logout', { id: sessionId }),
  ],
  updateAccount: [
    200,
    (caller, { member }) =>
      caller.patch('/account', { id: member.id, displayName: 'Changed' }),
  ],
  setPushToken: [
    200,
    (caller, { sessionId }) =>
      caller.put('/account/push-token', {
        id: sessionId,
        pushToken: randomUUID(),
      }),
  ],
  changePhone: [
    409,
    async (caller, target) =>
      caller.put('/account/phone', {
        phone: target.member.phone,
        code: await requestMemberCode(target),
      }),
  ],
  listSessions: [
    200,
    (caller, { member }) => caller.get(`/account/sessions?userId=${member.id}`),
  ],
  revokeSession: [
    404,
    (caller, { sessionId }) => caller.delete(`/account/sessions/${sessionId}`),
  ],
  deleteAccount: [
    400,
    async (caller, target) =>
      caller.delete('/account', { code: await requestMemberCode(target) }),
  ],
  pushChanges: [
    200,
    (caller, { member, friendId, proposal }) => {
      const friend = buildCreate('friend', {
        id: friendId,
        ownerId: member.id,
        linkedUserId: member.id,
      });
      const changes = [
        buildEdit(friend, { name: 'Changed' }),
        buildCreate('loveRec', { friendId, sharedWithUserId: member.id }),
        buildDeletion({ entity: 'borrowing', record: proposal }),
      ];
      return caller.post('/sync/push', { changes });
    },
  ],
  pullChanges: [
    200,
    (caller, { member }) => caller.get(`/sync/pull?ownerId=${member.id}`),
  ],
  getDiscoverySalt: [200, caller => caller.get('/discovery/salt')],
  matchPhoneHashes: [
    200,
    (caller, { member }) =>
      caller.post('/discovery/match', {
        phoneHashes: [
          hashPhone(server.dependencies.config.discoverySalt, member.phone),
        ],
      }),
  ],
  createLinkRequest: [
    404,
    (caller, { friendId }) => caller.post('/links', { friendId }),
  ],
  cancelLinkRequest: [
    404,
    (caller, { sentRequestId }) => caller.delete(`/links/${sentRequestId}`),
  ],
  acceptLinkRequest: [
    404,
    (caller, { receivedRequestId }) =>
      caller.post(`/links/${receivedRequestId}/accept`),
  ],
  declineLinkRequest: [
    404,
    (caller, { receivedRequestId }) =>
      caller.post(`/links/${receivedRequestId}/decline`),
  ],
  unlinkFriend: [
    404,
    (caller, { friendId }) => caller.delete(`/friends/${friendId}/link`),
  ],
  listBlocks: [
    200,
    (caller, { member }) => caller.get(`/blocks?userId=${member.id}`),
  ],
  blockMember: [
    404,
    (caller, { linkedUserId }) =>
      caller.post('/blocks', { userId: linkedUserId }),
  ],
  unblockMember: [
    200,
    (caller, { blockedUserId }) => caller.delete(`/blocks/${blockedUserId}`),
  ],
  sendGesture: [404, (caller, { friendId }) => postGesture(caller, friendId)],
  confirmBorrowing: [
    404,
    (caller, { proposal }) =>
      caller.post(`/borrowings/${proposal.id}/confirm`, proposal),
  ],
  declineBorrowing: [
    404,
    (caller, { proposal }) => caller.post(`/borrowings/${proposal.id}/decline`),
  ],
};

/** Each function creates the relationship, and returns the caller's friend record of the member. */
const RELATIONSHIPS = {
  async stranger(caller: TestUser, member: TestUser) {
    return (await createFriend(server, caller, { phone: member.phone })).id;
  },
  async 'pending requester'(caller: TestUser, member: TestUser) {
    return (await requestLink(server, caller, member)).senderFriendId;
  },
  async 'linked friend'(caller: TestUser, member: TestUser) {
    const { senderFriendId, recipientFriendId } = await linkUsers(
      server,
      caller,
      member,
    );
    await addPrivateRecords(member, recipientFriendId);
    return senderFriendId;
  },
  async 'former linked friend'(caller: TestUser, member: TestUser) {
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

describe.each(Object.entries(RELATIONSHIPS))(
  'a %s',
  (_relationship, createRelationship) => {
    let target: Target;
    beforeAll(async () => {
      target = await createTarget();
    });

    it.each(Object.entries(ATTEMPTS))(
      'reads and changes nothing private through %s',
      async (_operation, [expectedStatus, send]) => {
        const caller = await createTestUser(server);
        await createRelationship(caller, target.member);
        const expectedState = await readMemberState(target);
        // Ends the resend interval of any code that an earlier attempt requested.
        server.clock.advance(MINUTE_MS);

        const response = await send(caller, target);

        expect(response.status).toBe(expectedStatus);
        const visibleText = JSON.stringify([
          response.ok && response.body,
          await pullChanges(await signIn(server, caller.phone)),
        ]);
        for (const text of [
          PRIVATE_TEXT,
          PRIVATE_BIRTHDAY,
          target.linkedUserId,
          target.blockedUserId,
          target.sessionId,
        ]) {
          expect(visibleText).not.toContain(text);
        }
        expect(await readMemberState(target)).toEqual(expectedState);
      },
    );
  },
);

describe.each([
  'stranger',
  'pending requester',
  'former linked friend',
] as const)('a %s with a friend record of the member', relationship => {
  it('can send the member no gesture, borrowing or recommendation', async () => {
    const [caller, member] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const friendId = await RELATIONSHIPS[relationship](caller, member);
    const expectedChanges = await pullChanges(member);

    await postGesture(caller, friendId).expect(409);
    await createRecord(server, caller, 'borrowing', {
      friendId,
      sharedWithUserId: member.id,
    });
    await createRecord(server, caller, 'loveRec', {
      friendId,
      sharedWithUserId: member.id,
    });

    expect(await pullChanges(member)).toEqual(expectedChanges);
  });
});

describe('a pending requester', () => {
  it.each(['accept', 'decline'])('cannot %s the own request', async action => {
    const { sender, requestId } = await requestLink(
      server,
      await createTestUser(server),
      await createTestUser(server),
    );

    expectError(
      await sender.post(`/links/${requestId}/${action}`),
      404,
      'not_found',
    );
  });

  it("cannot read the recipient's name by blocking", async () => {
    const { sender, recipient } = await requestLink(
      server,
      await createTestUser(server),
      await createTestUser(server),
    );

    expectError(
      await sender.post('/blocks', { userId: recipient.id }),
      404,
      'not_found',
    );
  });
});

describe('a linked friend', () => {
  it('sees the shared birthday and the shared record, and no other record', async () => {
    const [caller, { member }] = [
      await createTestUser(server),
      await createTarget(),
    ];
    const { recipientFriendId: friendId } = await linkUsers(
      server,
      caller,
      member,
    );
    await addPrivateRecords(member, friendId);

    await member.patch('/account', { shareBirthday: true }).expect(200);
    await createRecord(server, member, 'loveRec', {
      friendId,
      sharedWithUserId: caller.id,
      title: 'Shared',
    });

    const entities = (await pullChanges(caller)).changes.map(
      change => change.entity,
    );
    expect(new Set(entities)).toEqual(
      new Set([
        'user',
        'friend',
        'linkRequest',
        'inboxNotification',
        'loveRec',
      ]),
    );
    expect(await pullRecords(caller, 'user')).toMatchObject([
      { id: caller.id },
    ]);
    expect(await pullRecords(caller, 'friend')).toMatchObject([
      { linkedBirthday: PRIVATE_BIRTHDAY },
    ]);
    expect(await pullRecords(caller, 'loveRec')).toMatchObject([
      { title: 'Shared' },
    ]);
  });
});

describe('a caller without a session', () => {
  const privateEndpoints = Object.values<Endpoint>(ENDPOINTS).filter(
    endpoint => !endpoint.isPublic,
  );

  it.each(privateEndpoints)(
    'gets 401 from $method $path',
    async ({ method, path }) => {
      const response = await createClient(server)[method](
        path.replace('{id}', randomUUID()),
      );

      expectError(response, 401, 'unauthorized');
    },
  );
});

import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/core/clock.js';
import { hashPhone } from '../../src/core/hashing.js';
import { type Endpoint, ENDPOINTS } from '../../src/schemas/endpoints.js';
import { createChangeBuilders, pullChanges } from '../support/changes.js';
import { postGesture } from '../support/links.js';
import {
  createTarget,
  PRIVATE_BIRTHDAY,
  PRIVATE_TEXT,
  RELATIONSHIPS,
} from '../support/relationships.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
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

describe.each(Object.entries(RELATIONSHIPS))(
  'a %s',
  (_relationship, createRelationship) => {
    let target: Target;
    beforeAll(async () => {
      target = await createTarget(server);
    });

    test.each(Object.entries(ATTEMPTS))(
      'reads and changes nothing private through %s',
      async (_operation, [expectedStatus, send]) => {
        const caller = await createTestUser(server);
        await createRelationship(server, caller, target.member);
        const expectedState = await readMemberState(target);
        // Ends the resend interval of any code that an earlier attempt requested.
        server.clock.advanceBy(MINUTE_MS);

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

describe('a caller without a session', () => {
  const privateEndpoints = Object.values<Endpoint>(ENDPOINTS).filter(
    endpoint => !endpoint.isPublic,
  );

  test.each(privateEndpoints)(
    'gets 401 from $method $path',
    async ({ method, path }) => {
      const response = await createClient(server)[method](
        path.replace('{id}', randomUUID()),
      );

      expectError(response, 401, 'unauthorized');
    },
  );
});

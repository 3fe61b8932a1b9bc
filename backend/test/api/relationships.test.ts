import { describe, expect, test } from 'vitest';

import { pullChanges } from '../support/changes.js';
import { linkUsers, postGesture, requestLink } from '../support/links.js';
import { createRecord, pullRecords } from '../support/records.js';
import {
  addPrivateRecords,
  createTarget,
  PRIVATE_BIRTHDAY,
  RELATIONSHIPS,
} from '../support/relationships.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();

describe.each([
  'stranger',
  'pending requester',
  'former linked friend',
] as const)('a %s with a friend record of the member', relationship => {
  test('can send the member no gesture, borrowing or recommendation', async () => {
    const [caller, member] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const friendId = await RELATIONSHIPS[relationship](server, caller, member);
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
  test.each(['accept', 'decline'])(
    'cannot %s the own request',
    async action => {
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
    },
  );

  test("cannot read the recipient's name by blocking", async () => {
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
  test('sees the shared birthday and the shared record, and no other record', async () => {
    const [caller, { member }] = [
      await createTestUser(server),
      await createTarget(server),
    ];
    const { recipientFriendId: friendId } = await linkUsers(
      server,
      caller,
      member,
    );
    await addPrivateRecords(server, member, friendId);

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

import { randomUUID } from 'node:crypto';

import { describe, expect, test, onTestFinished } from 'vitest';

import { hashPhone } from '../../src/core/hashing.js';
import { dumpTables, findTablesContaining } from '../support/catalogue.js';
import { pullChanges } from '../support/changes.js';
import {
  createLinkedUsers,
  linkUsers,
  postGesture,
  requestLink,
} from '../support/links.js';
import { createRecord, editFriend, pullRecords } from '../support/records.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import {
  createTestUser,
  deleteAccount,
  getWrongCode,
  requestCode,
  signIn,
  type TestUser,
} from '../support/users.js';

const server = useTestServer();

async function linkWithSharedRecords(member: TestUser) {
  const link = await linkUsers(server, member, await createTestUser(server));
  const { recipient, senderFriendId, recipientFriendId } = link;
  const sharingFields = {
    friendId: senderFriendId,
    sharedWithUserId: recipient.id,
  };

  await createRecord(server, member, 'borrowing', sharingFields);
  for (const { id, updatedAt } of await pullRecords(recipient, 'borrowing')) {
    await recipient
      .post(`/borrowings/${id}/confirm`, { updatedAt })
      .expect(200);
  }
  await createRecord(server, member, 'borrowing', sharingFields);
  await createRecord(server, member, 'loveRec', sharingFields);
  await postGesture(member, senderFriendId).expect(200);
  await postGesture(recipient, recipientFriendId).expect(200);
  await createRecord(server, member, 'connect', { friendId: senderFriendId });
  await createRecord(server, member, 'specialDate', {
    friendId: senderFriendId,
  });
  await createRecord(server, recipient, 'connect', {
    friendId: recipientFriendId,
  });
  return link;
}

/** A member with every kind of relationship. No other member's own friend record holds the name or number. */
async function createConnectedMember() {
  const displayName = `Member ${randomUUID()}`;
  const member = await createTestUser(server, {
    displayName,
    birthday: '1971-07-17',
    shareBirthday: true,
  });
  await linkWithSharedRecords(member);
  const formerLink = await linkWithSharedRecords(member);
  await formerLink.recipient.post('/blocks', { userId: member.id }).expect(200);
  await requestLink(server, member, formerLink.recipient);

  await requestLink(server, member, await createTestUser(server));
  const declined = await requestLink(
    server,
    member,
    await createTestUser(server),
  );
  await declined.recipient
    .post(`/links/${declined.requestId}/decline`)
    .expect(200);

  const { sender, senderFriendId } = await linkUsers(
    server,
    await createTestUser(server),
    member,
  );
  await member.post('/blocks', { userId: sender.id }).expect(200);
  await editFriend(server, sender, senderFriendId, { phone: null });
  return { member, displayName };
}

describe('DELETE /account', () => {
  test('leaves nothing of the account in any table', async () => {
    const { member, displayName } = await createConnectedMember();
    const phoneHash = hashPhone(
      server.dependencies.config.discoverySalt,
      member.phone,
    );
    const identifiers = [
      member.id,
      displayName,
      member.phone,
      phoneHash,
      member.pushToken,
    ];
    for (const text of identifiers) {
      expect(await findTablesContaining(server, text), text).not.toEqual([]);
    }

    await deleteAccount(server, member);

    for (const text of identifiers) {
      expect(await findTablesContaining(server, text), text).toEqual([]);
    }
  });

  test('changes no row of unrelated members', async () => {
    await createConnectedMember();
    const rowsBefore = await dumpTables(server);
    const { member } = await createConnectedMember();

    await deleteAccount(server, member);

    const rowsAfter = await dumpTables(server);
    for (const [tableName, rows] of Object.entries(rowsBefore)) {
      expect(rowsAfter[tableName], tableName).toEqual(
        expect.arrayContaining(rows),
      );
    }
  });

  test("keeps a linked friend's own records", async () => {
    const member = await createTestUser(server);
    const { recipient } = await linkWithSharedRecords(member);
    const expectedContacts = await pullRecords(recipient, 'connect');

    await deleteAccount(server, member);

    expect(await pullRecords(recipient, 'connect')).toEqual(expectedContacts);
  });

  test('ends a link, with its shared birthday', async () => {
    const { sender, recipient } = await createLinkedUsers(server, {
      birthday: '1990-08-01',
      shareBirthday: true,
    });

    await deleteAccount(server, sender);

    expect(await pullRecords(recipient, 'friend')).toMatchObject([
      { linkedUserId: null, linkedBirthday: null },
    ]);
  });

  test.each(['borrowing', 'loveRec'] as const)(
    "unlinks a linked friend's copy of a %s",
    async entity => {
      const member = await createTestUser(server);
      const { recipient } = await linkWithSharedRecords(member);

      await deleteAccount(server, member);

      expect(await pullRecords(recipient, entity)).toMatchObject([
        { syncState: 'unlinked' },
      ]);
    },
  );

  test("sends a tombstone for each request, so that others' phones erase it too", async () => {
    const { sender, recipient, requestId } = await requestLink(
      server,
      await createTestUser(server),
      await createTestUser(server),
    );

    await deleteAccount(server, recipient);

    expect((await sender.get('/sync/pull')).body.changes).toContainEqual({
      entity: 'linkRequest',
      record: {
        id: requestId,
        updatedAt: expect.any(String),
        deletedAt: expect.any(String),
      },
    });
  });

  test('changes nothing when its last statement fails', async () => {
    const { sender, recipient } = await createLinkedUsers(server);
    const expectedChanges = [
      await pullChanges(sender),
      await pullChanges(recipient),
    ];
    const { database } = server.dependencies;
    await database.execute(
      `create table deletion_guard (user_id uuid references users); insert into deletion_guard values ('${sender.id}')`,
    );
    onTestFinished(async () => {
      await database.execute('drop table deletion_guard');
    });

    await sender
      .delete('/account', { code: await requestCode(server, sender.phone) })
      .expect(500);

    expect([await pullChanges(sender), await pullChanges(recipient)]).toEqual(
      expectedChanges,
    );
  });

  test('succeeds for two linked members at once', async () => {
    const { sender, recipient } = await createLinkedUsers(server);

    await Promise.all([
      deleteAccount(server, sender),
      deleteAccount(server, recipient),
    ]);

    expect(await findTablesContaining(server, sender.id)).toEqual([]);
  });

  test('signs out every device', async () => {
    const user = await createTestUser(server);
    const otherDevice = await signIn(server, user.phone);

    await deleteAccount(server, user);

    expectError(await otherDevice.get('/sync/pull'), 401, 'unauthorized');
  });

  test('lets the number start again with an empty account', async () => {
    const { sender } = await createLinkedUsers(server);
    await deleteAccount(server, sender);

    const { body } = await (
      await signIn(server, sender.phone)
    ).get('/sync/pull');

    expect(body.changes).toMatchObject([
      { entity: 'user', record: { displayName: null } },
    ]);
  });

  test('keeps the account when the code is wrong', async () => {
    const user = await createTestUser(server);
    const code = getWrongCode(await requestCode(server, user.phone));

    expectError(await user.delete('/account', { code }), 400, 'wrong_code');
    expect(await pullRecords(user, 'user')).toHaveLength(1);
  });
});

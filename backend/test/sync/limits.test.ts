import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../../src/db/schema/users.js';
import { LIMITS } from '../../src/schemas/limits.js';
import {
  createChangeBuilders,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { linkUsers } from '../support/links.js';
import { createRecord } from '../support/records.js';
import { useTestServer } from '../support/server.js';
import { createTestUser, type TestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);

function buildFriends(friendCount: number) {
  return Array.from({ length: friendCount }, () => buildCreate('friend'));
}

async function setRecordCount(user: TestUser, recordCount: number) {
  await server.dependencies.database
    .update(users)
    .set({ recordCount })
    .where(eq(users.id, user.id));
}

async function createFullAccount() {
  const user = await createTestUser(server);
  const friend = buildCreate('friend');
  const connect = buildCreate('connect', { friendId: friend.record.id });
  await setRecordCount(user, LIMITS.recordCount - 2);
  await pushChanges(user, friend, connect);
  return { user, friend, connect };
}

test('refuses more than 1,000 changes', async () => {
  const user = await createTestUser(server);
  const changes = buildFriends(LIMITS.pushChangeCount + 1);

  expect((await user.post('/sync/push', { changes })).status).toBe(400);
});

test('refuses a body over 4 MB', async () => {
  const user = await createTestUser(server);
  const changes = ['n'.repeat(LIMITS.pushBodyBytes)];

  expect((await user.post('/sync/push', { changes })).status).toBe(413);
});

test('rejects the friend after the 2,000th', async () => {
  const user = await createTestUser(server);
  await pushChanges(user, ...buildFriends(1_000));
  await pushChanges(user, ...buildFriends(999));

  expect(await pushForOutcomes(user, ...buildFriends(2))).toEqual([
    'applied',
    'account_limit_reached',
  ]);
});

test('a full account can edit a record but not add one', async () => {
  const { user, connect } = await createFullAccount();

  const outcomes = await pushForOutcomes(
    user,
    buildEdit(connect, { note: 'Edited' }),
    buildCreate('friend'),
  );

  expect(outcomes).toEqual(['applied', 'account_limit_reached']);
});

test('a deleted friend and its children no longer count', async () => {
  const { user, friend } = await createFullAccount();
  await pushChanges(user, buildDeletion(friend));

  expect(await pushForOutcomes(user, ...buildFriends(3))).toEqual([
    'applied',
    'applied',
    'account_limit_reached',
  ]);
});

test("records that a linked friend shares do not fill the recipient's account", async () => {
  const recipient = await createTestUser(server);
  const { sender, senderFriendId } = await linkUsers(
    server,
    await createTestUser(server),
    recipient,
  );
  await setRecordCount(recipient, LIMITS.recordCount - 1);

  await createRecord(server, sender, 'loveRec', {
    friendId: senderFriendId,
    sharedWithUserId: recipient.id,
  });

  expect(await pushForOutcomes(recipient, ...buildFriends(2))).toEqual([
    'applied',
    'account_limit_reached',
  ]);
});

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../../src/db/schema/users.js';
import { LIMITS } from '../../src/schemas/limits.js';
import {
  createChangeBuilders,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);

function buildFriends(friendCount: number) {
  return Array.from({ length: friendCount }, () => buildCreate('friend'));
}

async function createFullAccount() {
  const user = await createTestUser(server);
  const friend = buildCreate('friend');
  const connect = buildCreate('connect', { friendId: friend.record.id });
  await server.dependencies.database
    .update(users)
    .set({ recordCount: LIMITS.recordCount - 2 })
    .where(eq(users.id, user.id));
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

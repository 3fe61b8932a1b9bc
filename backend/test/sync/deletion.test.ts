import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { connects } from '../../src/db/schema/records.js';
import {
  createChangeBuilders,
  expectTombstone,
  pullLiveChanges,
  pullRecord,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);

describe('guarantee 11: deletion is final', () => {
  test('a later edit is superseded by the tombstone', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    await pushChanges(user, friend, buildDeletion(friend));

    const [result] = await pushChanges(user, buildEdit(friend, { name: 'B' }));

    expect(result?.outcome).toBe('superseded');
    expectTombstone(result?.record);
  });

  test('a deletion beats a stored edit that is later', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const deletion = buildDeletion(friend);
    await pushChanges(user, buildEdit(friend, { name: 'Later' }));

    await pushChanges(user, deletion);

    expectTombstone(await pullRecord(user, friend));
  });

  test('a tombstone for an unknown id stops a create that arrives afterwards', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    await pushChanges(user, buildDeletion(friend));

    await pushChanges(user, friend);

    expectTombstone(await pullRecord(user, friend));
  });

  test('the row of a tombstone keeps no content', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const connect = buildCreate('connect', { friendId: friend.record.id });
    await pushChanges(user, friend, connect, buildEdit(connect, { note: 'N' }));

    await pushChanges(user, buildDeletion(connect));

    const [row] = await server.dependencies.database
      .select()
      .from(connects)
      .where(eq(connects.ownerId, user.id));
    const filledColumns = Object.entries({ ...row })
      .filter(([, value]) => value !== null)
      .map(([column]) => column);
    expect(filledColumns).toEqual([
      'ownerId',
      'id',
      'cursor',
      'updatedAt',
      'deletedAt',
    ]);
  });

  test('a new child of a deleted friend is rejected', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    await pushChanges(user, friend, buildDeletion(friend));
    const connect = buildCreate('connect', { friendId: friend.record.id });

    expect(await pushForOutcomes(user, connect)).toEqual(['friend_deleted']);
  });

  test('a child cannot move to a deleted friend', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const deletion = buildDeletion(buildCreate('friend'));
    const connect = buildCreate('connect', { friendId: friend.record.id });
    await pushChanges(user, friend, deletion, connect);

    const move = buildEdit(connect, { friendId: deletion.record.id });

    expect(await pushForOutcomes(user, move)).toEqual(['friend_deleted']);
  });
});

describe('deleting a friend', () => {
  test.each(['connect', 'specialDate', 'borrowing', 'loveRec'] as const)(
    "deletes its %s records and no other friend's",
    async entity => {
      const user = await createTestUser(server);
      const friend = buildCreate('friend');
      const otherFriend = buildCreate('friend');
      const child = buildCreate(entity, { friendId: friend.record.id });
      const otherChild = buildCreate(entity, {
        friendId: otherFriend.record.id,
      });
      await pushChanges(user, friend, otherFriend, child, otherChild);

      await pushChanges(user, buildDeletion(friend));

      expectTombstone(await pullRecord(user, child));
      expect(await pullLiveChanges(user, entity)).toMatchObject([otherChild]);
    },
  );
});

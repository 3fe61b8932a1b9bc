import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '../../src/core/clock.js';
import { LIMITS } from '../../src/schemas/limits.js';
import { pullResponseSchema } from '../../src/schemas/sync.js';
import {
  createChangeBuilders,
  pullChanges,
  pullRecord,
  pushChanges,
} from '../support/changes.js';
import { useTestServer } from '../support/server.js';
import { createPhone, createTestUser, signIn } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);

describe('pages', () => {
  test('every entity is pulled with exactly the fields of the API', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const friendId = friend.record.id;
    await pushChanges(
      user,
      friend,
      buildCreate('connect', { friendId }),
      buildCreate('specialDate', { friendId }),
      buildCreate('borrowing', { friendId }),
      buildCreate('loveRec', { friendId }),
      buildDeletion(buildCreate('connect')),
    );

    const { body } = await user.get('/sync/pull');

    expect(body.changes).toHaveLength(7);
    expect(pullResponseSchema.parse(body)).toEqual(body);
  });

  test('text, large amounts and old dates return unchanged', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend', {
      name: 'NULL',
      archivedAt: '1900-01-01T00:00:00.001Z',
    });
    const borrowing = buildCreate('borrowing', {
      friendId: friend.record.id,
      kind: 'money',
      itemName: null,
      amountMinor: LIMITS.maxAmountMinor,
      currency: 'EUR',
      note: ' {"a",\\b} \'$1\' %_\r\nمرحبا 🎈 ',
    });
    await pushChanges(user, friend, borrowing);

    expect(await pullRecord(user, friend)).toMatchObject(friend.record);
    expect(await pullRecord(user, borrowing)).toMatchObject(borrowing.record);
  });

  test('pages of any size list each record once', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const friendId = friend.record.id;
    await pushChanges(user, friend, buildCreate('loveRec', { friendId }));
    await pushChanges(user, buildCreate('connect', { friendId }));

    const first = await user.get('/sync/pull?limit=2');
    const second = await user.get(
      `/sync/pull?limit=2&since=${first.body.cursor}`,
    );

    expect([first.body.hasMore, second.body.hasMore]).toEqual([true, false]);
    expect([...first.body.changes, ...second.body.changes]).toEqual(
      (await pullChanges(user)).changes,
    );
  });

  test("a new account's cursor is the server time in microseconds", async () => {
    const user = await signIn(server, createPhone());

    const { cursor } = await pullChanges(user);

    expect(cursor).toBe(String(server.clock.getNow().getTime() * 1_000));
  });

  test('an empty pull returns the same cursor', async () => {
    const user = await createTestUser(server);
    const { cursor } = await pullChanges(user);

    expect(await pullChanges(user, cursor)).toEqual({ changes: [], cursor });
  });

  test.each(['since=yesterday', 'since=-1', 'limit=0', 'limit=1001'])(
    'refuses %s',
    async query => {
      const user = await createTestUser(server);

      expect((await user.get(`/sync/pull?${query}`)).status).toBe(400);
    },
  );
});

describe('guarantee 2: pull misses nothing', () => {
  test('a device that pulls during 16 concurrent writers receives every record', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const friendId = friend.record.id;
    await pushChanges(user, friend);
    const changesByWriter = Array.from({ length: 16 }, () =>
      (['connect', 'loveRec', 'specialDate', 'connect'] as const).map(entity =>
        buildCreate(entity, { friendId }),
      ),
    );
    let { cursor } = await pullChanges(user);
    const pulledIds: string[] = [];
    const pullNewIds = async () => {
      const page = await pullChanges(user, cursor);
      pulledIds.push(...page.changes.map(change => change.record.id));
      cursor = page.cursor;
    };

    let isWriting = true;
    const writing = Promise.all(
      changesByWriter.map(async changes => {
        for (const change of changes) {
          await pushChanges(user, change);
        }
      }),
    ).finally(() => (isWriting = false));
    while (isWriting) {
      await pullNewIds();
    }
    await writing;
    await pullNewIds();

    const expectedIds = changesByWriter.flat().map(change => change.record.id);
    expect(pulledIds.toSorted()).toEqual(expectedIds.toSorted());
  });

  test('an offline edit that is uploaded late reaches a device that pulled meanwhile', async () => {
    const firstDevice = await createTestUser(server);
    const secondDevice = await signIn(server, firstDevice.phone);
    const friend = buildCreate('friend');
    await pushChanges(firstDevice, friend);
    const offlineEdit = buildEdit(friend, { name: 'Edited offline' });
    server.clock.advanceBy(HOUR_MS);
    await pushChanges(secondDevice, buildCreate('friend'));
    const { cursor } = await pullChanges(secondDevice);
    server.clock.advanceBy(HOUR_MS);

    await pushChanges(firstDevice, offlineEdit);

    const { changes } = await pullChanges(secondDevice, cursor);
    expect(changes).toMatchObject([{ record: { name: 'Edited offline' } }]);
  });

  test("a write is pulled after the server's clock moves back", async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    server.clock.advanceBy(HOUR_MS);
    await pushChanges(user, buildCreate('friend'));
    const { cursor } = await pullChanges(user);
    server.clock.advanceBy(-HOUR_MS);

    await pushChanges(user, friend);

    expect((await pullChanges(user, cursor)).changes).toMatchObject([friend]);
  });
});

describe('guarantee 10: replay is harmless', () => {
  test('pulling from the same cursor again gives the same page', async () => {
    const user = await createTestUser(server);
    const { cursor } = await pullChanges(user);
    await pushChanges(user, buildCreate('friend'), buildCreate('friend'));

    const firstPage = await pullChanges(user, cursor);

    expect(await pullChanges(user, cursor)).toEqual(firstPage);
  });
});

describe('guarantee 13: accounts never mix', () => {
  test("a change with another member's id leaves that member's record alone", async () => {
    const owner = await createTestUser(server);
    const other = await createTestUser(server);
    const friend = buildCreate('friend');
    await pushChanges(owner, friend);
    const { cursor } = await pullChanges(owner);

    await pushChanges(
      other,
      buildEdit(friend, { name: 'Other', ownerId: owner.id }),
      buildDeletion(friend),
    );

    expect((await pullChanges(owner, cursor)).changes).toEqual([]);
  });

  test("a child cannot refer to another member's friend", async () => {
    const friend = buildCreate('friend');
    await pushChanges(await createTestUser(server), friend);

    const [result] = await pushChanges(
      await createTestUser(server),
      buildCreate('connect', { friendId: friend.record.id }),
    );

    expect(result?.error?.code).toBe('friend_not_found');
  });
});

import { describe, expect, test } from 'vitest';

import { addMilliseconds, HOUR_MS } from '../../src/core/clock.js';
import { hashPhone } from '../../src/core/hashing.js';
import { LIMITS } from '../../src/schemas/limits.js';
import {
  createChangeBuilders,
  pullChanges,
  pullRecord,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);

async function createUserWithFriend() {
  const user = await createTestUser(server);
  const friend = buildCreate('friend');
  await pushChanges(user, friend);
  return { user, friend, friendId: friend.record.id };
}

function getOffsetTime(offsetMs: number) {
  return addMilliseconds(server.clock.getNow(), offsetMs).toISOString();
}

describe('server-owned fields', () => {
  test('are ignored in a push', async () => {
    const { user, friend } = await createUserWithFriend();

    await pushChanges(user, buildEdit(friend, { linkedUserId: user.id }));

    expect(await pullRecord(user, friend)).toMatchObject({
      linkedUserId: null,
    });
  });

  test('phoneHash is the hash of the phone', async () => {
    const { user, friend } = await createUserWithFriend();
    const phone = '+12025550188';

    await pushChanges(user, buildEdit(friend, { phone }));

    const { discoverySalt } = server.dependencies.config;
    expect(await pullRecord(user, friend)).toMatchObject({
      phoneHash: hashPhone(discoverySalt, phone),
    });
  });

  test('phoneHash is cleared with the phone', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend', { phone: '+12025550188' });
    await pushChanges(user, friend);

    await pushChanges(user, buildEdit(friend, { phone: null }));

    expect(await pullRecord(user, friend)).toMatchObject({ phoneHash: null });
  });
});

describe('a timestamp', () => {
  test('with the offset +00:00 is stored with Z', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend', {
      archivedAt: '2027-02-01T10:00:00.123456+00:00',
    });

    await pushChanges(user, friend);

    expect(await pullRecord(user, friend)).toMatchObject({
      archivedAt: '2027-02-01T10:00:00.123Z',
    });
  });

  test('with another offset is rejected', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend', {
      archivedAt: '2027-02-01T10:00:00+01:00',
    });

    expect(await pushForOutcomes(user, friend)).toEqual(['validation_failed']);
  });
});

describe('guarantee 4: the later updatedAt wins, field by field', () => {
  test('an older edit of another field is merged', async () => {
    const { user, friend } = await createUserWithFriend();
    const olderEdit = buildEdit(friend, { intervalDays: 7 });
    const laterEdit = buildEdit(friend, { name: 'Grace' });

    await pushChanges(user, laterEdit);
    await pushChanges(user, olderEdit);

    expect(await pullRecord(user, friend)).toMatchObject({
      name: 'Grace',
      intervalDays: 7,
      updatedAt: laterEdit.record.updatedAt,
    });
  });

  test('month and day move together, so two valid edits cannot make 31 February', async () => {
    const { user, friendId } = await createUserWithFriend();
    const date = buildCreate('specialDate', { friendId, month: 1, day: 10 });

    await pushChanges(
      user,
      date,
      buildEdit(date, { day: 31 }),
      buildEdit(date, { month: 2 }),
    );

    expect(await pullRecord(user, date)).toMatchObject({ month: 2, day: 10 });
  });
});

describe('guarantee 5: each change has an outcome', () => {
  test('a change that loses to a different value is superseded, with the stored record', async () => {
    const { user, friend, friendId } = await createUserWithFriend();
    const olderEdit = buildEdit(friend, { name: 'Older' });
    await pushChanges(user, buildEdit(friend, { name: 'Later' }));

    const results = await pushChanges(user, olderEdit);

    const record = await pullRecord(user, friend);
    expect(results).toEqual([{ id: friendId, outcome: 'superseded', record }]);
  });

  test('a rejected edit carries the field and the stored record', async () => {
    const { user, friend } = await createUserWithFriend();

    const [result] = await pushChanges(
      user,
      buildEdit(friend, { intervalDays: 0 }),
    );

    expect(result).toMatchObject({
      outcome: 'rejected',
      error: { details: [{ field: 'intervalDays' }] },
      record: { intervalDays: 30 },
    });
  });

  test('a retried batch with several changes to one record is applied and writes nothing', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const connect = buildCreate('connect', { friendId: friend.record.id });
    const changes = [
      friend,
      buildEdit(friend, { name: 'First' }),
      buildEdit(friend, { name: 'Second' }),
      connect,
      buildDeletion(connect),
    ];
    await pushChanges(user, ...changes);
    const { cursor } = await pullChanges(user);

    const outcomes = await pushForOutcomes(user, ...changes);

    expect(outcomes).toEqual(changes.map(() => 'applied'));
    expect((await pullChanges(user, cursor)).changes).toEqual([]);
  });

  test('a retry is applied when its timestamps have another precision', async () => {
    const { user, friendId } = await createUserWithFriend();
    const connect = buildCreate('connect', {
      friendId,
      at: '2027-02-01T10:00:00Z',
      updatedAt: '2027-02-01T10:00:00.123999Z',
    });
    await pushChanges(user, connect);

    expect(await pushForOutcomes(user, connect)).toEqual(['applied']);
  });
});

describe('guarantee 6: one bad change blocks no other', () => {
  test.each<[string, unknown]>([
    ['null', null],
    ['a number', 7],
    ['no record', { entity: 'friend' }],
    ['an unknown entity', { entity: 'constructor', record: {} }],
    ['a pull-only entity', { entity: 'gesture', record: {} }],
    ['an invalid id', { entity: 'friend', record: { id: 'one' } }],
  ])('a change of %s', async (_name, badChange) => {
    const user = await createTestUser(server);

    expect(
      await pushForOutcomes(user, badChange, buildCreate('friend')),
    ).toEqual(['validation_failed', 'applied']);
  });

  test.each([
    ['connect', { note: 'a\0b' }],
    ['connect', { note: '\ud83c' }],
    ['connect', { note: 'n'.repeat(LIMITS.noteLength + 1) }],
    ['connect', { localDate: '0000-01-01' }],
    ['specialDate', { month: 2, day: 30 }],
    ['specialDate', { month: 2, day: 29, year: 2001 }],
    ['borrowing', { dueDate: '2027-01-31' }],
    [
      'borrowing',
      { kind: 'money', itemName: null, currency: 'EUR', amountMinor: 0 },
    ],
  ] as const)('an invalid %s (case %#)', async (entity, fields) => {
    const { user, friendId } = await createUserWithFriend();

    const outcomes = await pushForOutcomes(
      user,
      buildCreate(entity, { friendId, ...fields }),
      buildCreate(entity, { friendId }),
    );

    expect(outcomes).toEqual(['validation_failed', 'applied']);
  });

  test('a child may precede its friend, and results stay in request order', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const connect = buildCreate('connect', { friendId: friend.record.id });

    expect(await pushChanges(user, connect, friend)).toEqual([
      { id: connect.record.id, outcome: 'applied' },
      { id: friend.record.id, outcome: 'applied' },
    ]);
  });
});

describe('guarantee 8: a wrong clock neither wins forever nor loses edits', () => {
  test('updatedAt may be at most 5 minutes ahead', async () => {
    const user = await createTestUser(server);
    const { entity, record } = buildCreate('friend');
    const changes = [LIMITS.clockSkewMs + 1, LIMITS.clockSkewMs].map(
      offsetMs => ({
        entity,
        record: { ...record, updatedAt: getOffsetTime(offsetMs) },
      }),
    );

    expect(await pushForOutcomes(user, ...changes)).toEqual([
      'clock_skew',
      'applied',
    ]);
  });

  test('an edit from a slow clock persists when it is later than the version that it edited', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const edit = buildEdit(friend, { name: 'Slow clock' });
    server.clock.advanceBy(HOUR_MS);
    await pushChanges(user, friend);

    await pushChanges(user, edit);

    expect(await pullRecord(user, friend)).toMatchObject(edit.record);
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '../../src/schemas/limits.js';
import { RECORD_SCHEMAS } from '../../src/schemas/sync.js';
import { PROPERTY_OPTIONS, valueArbitrary } from '../support/arbitraries.js';
import { createChangeBuilders, pushChanges } from '../support/changes.js';
import { createFriend } from '../support/records.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildDeletion, buildEdit } = createChangeBuilders(server);

describe('a pushed change', () => {
  test.each([
    'friend',
    'connect',
    'specialDate',
    'borrowing',
    'loveRec',
  ] as const)(
    'with a generated value in any %s field gets a result of its own',
    async entity => {
      const user = await createTestUser(server);
      const { id: friendId } = await createFriend(server, user);
      const fields = Object.keys(RECORD_SCHEMAS[entity].shape);
      const overridesArbitrary = fc.array(
        fc.tuple(fc.constantFrom(...fields), valueArbitrary),
        { minLength: 50, maxLength: 50 },
      );

      await fc.assert(
        fc.asyncProperty(overridesArbitrary, async overrides => {
          const changes = overrides.map(([field, value]) =>
            buildCreate(entity, { friendId, [field]: value }),
          );
          expect(await pushChanges(user, ...changes)).toHaveLength(
            changes.length,
          );
        }),
        { ...PROPERTY_OPTIONS, numRuns: 20 },
      );
    },
  );

  test('of any shape gets a result of its own', async () => {
    const user = await createTestUser(server);
    const friend = buildCreate('friend');
    const edit = buildEdit(friend, { name: 'Grace' });
    const { record: tombstone } = buildDeletion(buildCreate('friend'));
    await pushChanges(user, friend);

    await fc.assert(
      fc.asyncProperty(valueArbitrary, async value => {
        const changes = [
          value,
          { ...edit, entity: value },
          { ...edit, record: value },
          { ...edit, changedFields: value },
          { ...edit, changedFields: [value] },
          { entity: 'friend', record: { ...tombstone, deletedAt: value } },
        ];
        expect(await pushChanges(user, ...changes)).toHaveLength(
          changes.length,
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});

describe('a pushed field one past its limit', () => {
  const longText = 'x'.repeat(LIMITS.shortTextLength + 1);
  const longNote = 'x'.repeat(LIMITS.noteLength + 1);

  test.each([
    ['friend', 'name', longText],
    ['friend', 'intervalDays', LIMITS.minIntervalDays - 1],
    ['friend', 'intervalDays', LIMITS.maxIntervalDays + 1],
    ['connect', 'note', longNote],
    ['connect', 'mood', 6],
    ['specialDate', 'label', longText],
    ['specialDate', 'year', LIMITS.minYear - 1],
    ['specialDate', 'year', LIMITS.maxYear + 1],
    ['borrowing', 'itemName', longText],
    ['borrowing', 'note', longNote],
    ['borrowing', 'amountMinor', 0],
    ['borrowing', 'amountMinor', LIMITS.maxAmountMinor + 1],
    ['loveRec', 'title', longText],
    ['loveRec', 'note', longNote],
  ] as const)(
    'is named in the rejection: %s %s (case %#)',
    async (entity, field, value) => {
      const user = await createTestUser(server);
      const { id: friendId } = await createFriend(server, user);
      const moneyFields =
        field === 'amountMinor'
          ? { kind: 'money', currency: 'USD', itemName: null }
          : {};

      const results = await pushChanges(
        user,
        buildCreate(entity, { friendId, ...moneyFields, [field]: value }),
      );

      expect(results).toMatchObject([
        { error: { code: 'validation_failed', details: [{ field }] } },
      ]);
    },
  );
});

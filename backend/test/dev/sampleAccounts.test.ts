import { beforeAll, describe, expect, test } from 'vitest';

import { addSampleAccounts } from '../../dev/samples/sampleAccounts.js';
import { syncStateSchema } from '../../src/schemas/records/common.js';
import { dumpTables } from '../support/catalogue.js';
import { pullRecords } from '../support/records.js';
import { useTestServer } from '../support/server.js';
import { signIn } from '../support/users.js';

const server = useTestServer();

describe('the sample accounts', () => {
  beforeAll(() => addSampleAccounts(server.dependencies));

  test('give the main login 24 active friends, 6 of them linked', async () => {
    const friends = await pullRecords(
      await signIn(server, '+12025550123'),
      'friend',
    );

    expect(friends.filter(friend => friend.archivedAt === null)).toHaveLength(
      24,
    );
    expect(friends.filter(friend => friend.linkedUserId !== null)).toHaveLength(
      6,
    );
  });

  test('give the main login a borrowing in every sync state', async () => {
    const borrowings = await pullRecords(
      await signIn(server, '+12025550123'),
      'borrowing',
    );

    expect(new Set(borrowings.map(borrowing => borrowing.syncState))).toEqual(
      new Set(syncStateSchema.options),
    );
  });

  test('are not added twice', async () => {
    const expectedRows = await dumpTables(server);

    await addSampleAccounts(server.dependencies);

    expect(await dumpTables(server)).toEqual(expectedRows);
  });
});

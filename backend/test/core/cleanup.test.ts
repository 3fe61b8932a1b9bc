import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/core/clock.js';
import { dumpTables } from '../support/catalogue.js';
import {
  createLinkedUsers,
  createPendingRequest,
  sendLinkRequest,
} from '../support/links.js';
import { pullRecords } from '../support/records.js';
import { useTestServer } from '../support/server.js';
import { createPhone, requestCode } from '../support/users.js';

const server = useTestServer();

async function runMaintenanceAfter(dayCount: number) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.runMaintenance();
}

describe('maintenance', () => {
  test('deletes expired codes, sessions and counters', async () => {
    await createPendingRequest(server);
    await requestCode(server, createPhone());

    await runMaintenanceAfter(180);

    expect(await dumpTables(server)).toMatchObject({
      verification_codes: [],
      sessions: [],
      rate_limit_entries: [],
    });
  });

  test('keeps every row that has not expired', async () => {
    await createPendingRequest(server);
    await requestCode(server, createPhone());
    const expectedRows = await dumpTables(server);

    await runMaintenanceAfter(0);

    expect(await dumpTables(server)).toEqual(expectedRows);
  });

  test('deletes both copies of an expired link request', async () => {
    const { sender, recipient } = await createPendingRequest(server);

    await runMaintenanceAfter(30);

    expect(await pullRecords(sender, 'linkRequest')).toEqual([]);
    expect(await pullRecords(recipient, 'linkRequest')).toEqual([]);
  });

  test('keeps a decline in effect after its request has expired', async () => {
    const { sender, recipient, senderFriendId, requestId } =
      await createPendingRequest(server);
    server.clock.advanceBy(20 * DAY_MS);
    await recipient.post(`/links/${requestId}/decline`).expect(200);

    await runMaintenanceAfter(20);

    await sendLinkRequest(sender, senderFriendId);
    expect(await pullRecords(recipient, 'linkRequest')).toMatchObject([
      { status: 'declined' },
    ]);
  });

  test('keeps a link after deleting its accepted request', async () => {
    const { sender, recipient } = await createLinkedUsers(server);

    await runMaintenanceAfter(60);

    expect(await pullRecords(sender, 'linkRequest')).toEqual([]);
    expect(await pullRecords(sender, 'friend')).toMatchObject([
      { linkedUserId: recipient.id },
    ]);
  });
});

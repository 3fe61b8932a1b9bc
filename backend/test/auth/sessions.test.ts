import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/clock.js';
import type { SessionSummary } from '../../src/schemas/account.js';
import { findTablesContaining } from '../support/catalogue.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import {
  createClient,
  createPhone,
  createTestUser,
  signIn,
  type TestUser,
} from '../support/users.js';

const server = useTestServer();

async function listSessions(user: TestUser) {
  const { body } = await user.get('/account/sessions').expect(200);
  return body.sessions as SessionSummary[];
}

async function getSessionPath(user: TestUser) {
  const session = (await listSessions(user)).find(({ isCurrent }) => isCurrent);
  return `/account/sessions/${session?.id}`;
}

describe('a session token', () => {
  test('holds 256 bits', async () => {
    const { sessionToken } = await createTestUser(server);

    expect(Buffer.from(sessionToken, 'base64url')).toHaveLength(32);
  });

  test('is not stored in plain text', async () => {
    const { sessionToken } = await createTestUser(server);

    expect(await findTablesContaining(server, sessionToken)).toEqual([]);
  });

  test('is refused when unknown', async () => {
    expectError(
      await createClient(server, 'unknown').get('/account/sessions'),
      401,
      'unauthorized',
    );
  });

  test('is refused after logout', async () => {
    const user = await createTestUser(server);

    await user.post('/auth/logout').expect(200);

    expectError(await user.get('/account/sessions'), 401, 'unauthorized');
  });

  test('expires after 180 days unused', async () => {
    const user = await createTestUser(server);

    server.clock.advanceBy(180 * DAY_MS);

    expectError(await user.get('/account/sessions'), 401, 'unauthorized');
  });

  test('is extended by use', async () => {
    const user = await createTestUser(server);
    server.clock.advanceBy(179 * DAY_MS);
    await listSessions(user);

    server.clock.advanceBy(179 * DAY_MS);

    expect(await listSessions(user)).toHaveLength(1);
  });

  test('does not write lastUsedAt twice within an hour', async () => {
    const user = await createTestUser(server);
    const lastUsedAt = server.clock.getNow().toISOString();

    server.clock.advanceBy(HOUR_MS - MINUTE_MS);

    expect(await listSessions(user)).toMatchObject([{ lastUsedAt }]);
  });
});

describe('the device list', () => {
  test('names each device, most recently used first, and marks the current one', async () => {
    const firstDevice = await signIn(server, createPhone(), 'Pixel');
    server.clock.advanceBy(MINUTE_MS);
    await signIn(server, firstDevice.phone, 'iPad');

    expect(await listSessions(firstDevice)).toMatchObject([
      { deviceName: 'iPad', isCurrent: false },
      { deviceName: 'Pixel', isCurrent: true },
    ]);
  });

  test('signs out only the revoked device', async () => {
    const user = await createTestUser(server);
    const otherDevice = await signIn(server, user.phone);

    await user.delete(await getSessionPath(otherDevice)).expect(200);

    expectError(
      await otherDevice.get('/account/sessions'),
      401,
      'unauthorized',
    );
    expect(await listSessions(user)).toMatchObject([{ isCurrent: true }]);
  });

  test('accepts a repeated revocation', async () => {
    const user = await createTestUser(server);
    const path = await getSessionPath(await signIn(server, user.phone));
    await user.delete(path).expect(200);

    expect((await user.delete(path)).status).toBe(200);
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/core/clock.js';
import { computeSha256 } from '../../src/core/hashing.js';
import { createFriend } from '../support/records.js';
import { countConcurrentOutcomes, expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import {
  createPhone,
  createTestUser,
  deleteAccount,
  signIn,
  type TestUser,
} from '../support/users.js';

const server = useTestServer();

function createHashes(count: number) {
  return Array.from({ length: count }, () => computeSha256(randomUUID()));
}

function postMatch(user: TestUser, phoneHashes: string[]) {
  return user.post('/discovery/match', { phoneHashes });
}

async function hashAsClient(user: TestUser, phone: string) {
  const { body } = await user.get('/discovery/salt').expect(200);
  return computeSha256(`${body.salt}${phone}`);
}

async function createUserWithLookups(lookupCount: number) {
  const user = await createTestUser(server);
  const hashes = createHashes(lookupCount);
  await postMatch(user, hashes).expect(200);
  return { user, hashes };
}

describe('discovery', () => {
  test("returns the members' hashes and nothing else", async () => {
    const [user, member] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const memberHash = await hashAsClient(user, member.phone);

    const { body } = await postMatch(user, [
      memberHash,
      memberHash,
      ...createHashes(3),
    ]);

    expect(body).toEqual({ matchedPhoneHashes: [memberHash] });
  });

  test('omits an undiscoverable member', async () => {
    const user = await createTestUser(server);
    const member = await createTestUser(server, { isDiscoverable: false });

    const { body } = await postMatch(user, [
      await hashAsClient(user, member.phone),
    ]);

    expect(body).toEqual({ matchedPhoneHashes: [] });
  });

  test('omits the caller', async () => {
    const user = await createTestUser(server);

    const { body } = await postMatch(user, [
      await hashAsClient(user, user.phone),
    ]);

    expect(body).toEqual({ matchedPhoneHashes: [] });
  });

  test('accepts an empty list', async () => {
    const { body } = await postMatch(await createTestUser(server), []);

    expect(body).toEqual({ matchedPhoneHashes: [] });
  });
});

describe('the discovery limit', () => {
  test('refuses number 2,501 until the window has passed', async () => {
    const { user } = await createUserWithLookups(2_500);
    server.clock.advanceBy(29 * DAY_MS);

    const response = await postMatch(user, createHashes(1));

    expectError(response, 429, 'discovery_limit_reached');
    expect(response.get('Retry-After')).toBe('86400');
  });

  test('does not count a repeated number', async () => {
    const { user, hashes } = await createUserWithLookups(2_500);

    expect((await postMatch(user, hashes)).status).toBe(200);
  });

  test('does not count a refused batch', async () => {
    const { user } = await createUserWithLookups(2_490);
    await postMatch(user, createHashes(11)).expect(429);

    expect((await postMatch(user, createHashes(10))).status).toBe(200);
  });

  test('frees a number after 30 days', async () => {
    const { user } = await createUserWithLookups(2_500);
    server.clock.advanceBy(30 * DAY_MS);

    expect((await postMatch(user, createHashes(1))).status).toBe(200);
  });

  test('counts a number again when it is repeated after 30 days', async () => {
    const { user, hashes } = await createUserWithLookups(2_500);
    server.clock.advanceBy(30 * DAY_MS);
    await postMatch(user, hashes).expect(200);

    expectError(
      await postMatch(user, createHashes(1)),
      429,
      'discovery_limit_reached',
    );
  });

  test('is exact under concurrent requests', async () => {
    const user = await createTestUser(server);

    const outcomes = await countConcurrentOutcomes(8, () =>
      postMatch(user, createHashes(500)),
    );

    expect(outcomes).toEqual({ ok: 5, discovery_limit_reached: 3 });
  });

  test('survives account deletion', async () => {
    const { user } = await createUserWithLookups(2_500);
    await deleteAccount(server, user);

    const response = await postMatch(
      await signIn(server, user.phone),
      createHashes(1),
    );

    expectError(response, 429, 'discovery_limit_reached');
  });

  test('counts a link request that finds no member', async () => {
    const { user } = await createUserWithLookups(2_499);
    const friend = await createFriend(server, user, { phone: createPhone() });
    await user.post('/links', { friendId: friend.id }).expect(404);

    expectError(
      await postMatch(user, createHashes(1)),
      429,
      'discovery_limit_reached',
    );
  });

  test('refuses a link request to a new number', async () => {
    const { user } = await createUserWithLookups(2_500);
    const friend = await createFriend(server, user, {
      phone: (await createTestUser(server)).phone,
    });

    expectError(
      await user.post('/links', { friendId: friend.id }),
      429,
      'discovery_limit_reached',
    );
  });
});

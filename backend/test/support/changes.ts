import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { SECOND_MS } from '../../src/core/clock.js';
import type { PushResult } from '../../src/schemas/sync.js';
import type { TestServer } from './server.js';
import type { TestClient } from './users.js';

type Fields = Record<string, unknown>;

export interface Change {
  entity: string;
  record: Fields & { id: string; updatedAt: string };
  changedFields?: string[];
}

const DEFAULT_FIELDS = {
  friend: { name: 'Ada', intervalDays: 30, createdDate: '2027-01-01' },
  connect: {
    at: '2027-02-01T10:00:00.000Z',
    localDate: '2027-02-01',
    type: 'call',
  },
  specialDate: { kind: 'birthday', month: 6, day: 20, leadDays: 3 },
  borrowing: {
    direction: 'lent',
    kind: 'item',
    itemName: 'Tent',
    date: '2027-02-01',
    status: 'open',
  },
  loveRec: {
    type: 'rec',
    about: 'me',
    title: 'Piranesi',
    category: 'book',
    direction: 'given',
    status: 'new',
    createdAt: '2027-02-01T10:00:00.000Z',
  },
};

/** Builds changes whose `updatedAt` values increase in the order in which they are built. */
export function createChangeBuilders(server: TestServer) {
  function advanceTime() {
    server.clock.advanceBy(SECOND_MS);
    return server.clock.getNow().toISOString();
  }

  return {
    buildCreate: (
      entity: keyof typeof DEFAULT_FIELDS,
      fields: Fields = {},
    ): Change => ({
      entity,
      record: {
        id: randomUUID(),
        updatedAt: advanceTime(),
        ...DEFAULT_FIELDS[entity],
        ...fields,
      },
    }),
    buildEdit: ({ entity, record }: Change, fields: Fields): Change => ({
      entity,
      record: { ...record, updatedAt: advanceTime(), ...fields },
      changedFields: Object.keys(fields),
    }),
    buildDeletion: ({ entity, record }: Change): Change => {
      const updatedAt = advanceTime();
      return {
        entity,
        record: { id: record.id, updatedAt, deletedAt: updatedAt },
      };
    },
  };
}

export async function pushChanges(
  client: TestClient,
  ...changes: unknown[]
): Promise<PushResult[]> {
  const { body } = await client.post('/sync/push', { changes }).expect(200);
  return body.results as PushResult[];
}

export async function pushForOutcomes(
  client: TestClient,
  ...changes: unknown[]
) {
  const results = await pushChanges(client, ...changes);
  return results.map(result => result.error?.code ?? result.outcome);
}

/** Pulls every page after `since`. */
export async function pullChanges(client: TestClient, since = '0') {
  const changes: Change[] = [];
  let cursor = since;
  for (let hasMore = true; hasMore;) {
    const { body } = await client.get(`/sync/pull?since=${cursor}`).expect(200);
    changes.push(...(body.changes as Change[]));
    ({ cursor, hasMore } = body);
  }
  return { changes, cursor };
}

export async function pullLiveChanges(client: TestClient, entity: string) {
  const { changes } = await pullChanges(client);
  return changes.filter(
    change => change.entity === entity && change.record.deletedAt === null,
  );
}

/** The stored version of the record that `change` names, which may be a tombstone. */
export async function pullRecord(client: TestClient, change: Change) {
  const { changes } = await pullChanges(client);
  return changes.find(
    ({ entity, record }) =>
      entity === change.entity && record.id === change.record.id,
  )?.record;
}

export function expectTombstone(record: unknown) {
  expect(record).toEqual({
    id: expect.any(String),
    updatedAt: expect.any(String),
    deletedAt: expect.any(String),
  });
}

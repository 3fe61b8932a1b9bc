import type { PublicRecord } from '../../src/db/publicRecords.js';
import type { Entity, WritableEntity } from '../../src/schemas/sync.js';
import {
  type Change,
  createChangeBuilders,
  pullLiveChanges,
  pushForOutcomes,
} from './changes.js';
import type { TestServer } from './server.js';
import type { TestClient } from './users.js';

type Fields = Record<string, unknown>;

async function applyChange(client: TestClient, change: Change) {
  const [outcome] = await pushForOutcomes(client, change);
  if (outcome !== 'applied') {
    throw new Error(
      `Expected the ${change.entity} change to be applied, received ${outcome}`,
    );
  }
  return change.record;
}

export async function pullRecords<E extends Entity>(
  client: TestClient,
  entity: E,
) {
  const changes = await pullLiveChanges(client, entity);
  return changes.map(change => change.record as PublicRecord<E>);
}

async function findFriend(client: TestClient, id: string): Promise<Change> {
  const change = (await pullLiveChanges(client, 'friend')).find(
    ({ record }) => record.id === id,
  );
  if (!change) {
    throw new Error(`No friend has id ${id}`);
  }
  return change;
}

export function createRecord(
  server: TestServer,
  client: TestClient,
  entity: WritableEntity,
  fields?: Fields,
) {
  return applyChange(
    client,
    createChangeBuilders(server).buildCreate(entity, fields),
  );
}

export function createFriend(
  server: TestServer,
  client: TestClient,
  fields?: Fields,
) {
  return createRecord(server, client, 'friend', fields);
}

export async function editFriend(
  server: TestServer,
  client: TestClient,
  id: string,
  fields: Fields,
) {
  const change = await findFriend(client, id);
  await applyChange(
    client,
    createChangeBuilders(server).buildEdit(change, fields),
  );
}

export async function deleteFriend(
  server: TestServer,
  client: TestClient,
  id: string,
) {
  const change = await findFriend(client, id);
  await applyChange(client, createChangeBuilders(server).buildDeletion(change));
}

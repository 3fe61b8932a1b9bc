import pg from 'pg';
import { describe, expect, inject, test, onTestFinished } from 'vitest';

import { pullChanges, pullLiveChanges } from '../support/changes.js';
import { startCluster } from '../support/cluster.js';
import { createTestDatabase } from '../support/databases.js';
import { startDevProcess } from '../support/processes.js';
import { buildBatch, PushLoad, signInToProcess } from '../support/pushLoad.js';
import type { TestClient } from '../support/users.js';

// Each test starts several processes.
const SUITE_OPTIONS = { timeout: 180_000 };
const KILL_COUNT = 2;

/** Checks both a new device's first pull and the device that pulled throughout. */
async function findLostIds(client: TestClient, load: PushLoad) {
  const { changes } = await pullChanges(client);
  const storedIds = new Set(changes.map(({ record }) => record.id));
  return load.acknowledgedIds.filter(
    id => !storedIds.has(id) || !load.pulledIds.has(id),
  );
}

describe('a server that is killed', SUITE_OPTIONS, () => {
  async function startServer() {
    const database = await createTestDatabase(inject('templateDatabaseName'));
    onTestFinished(database.drop);
    const server = await startDevProcess(database.url);
    return {
      databaseUrl: database.url,
      client: await signInToProcess(server),
      kill: () => server.stop('SIGKILL'),
      restart: async () =>
        Object.assign(server, await startDevProcess(database.url)),
    };
  }

  test('under load loses no acknowledged change', async () => {
    const { client, kill, restart } = await startServer();
    const load = new PushLoad(client);

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      await load.waitForAcknowledgements();
      await kill();
      await restart();
    }
    await load.waitForAcknowledgements();
    await load.stop();

    expect(await findLostIds(client, load)).toEqual([]);
  });

  test('halfway through a push stores none of it', async () => {
    const { databaseUrl, client, kill, restart } = await startServer();
    const lockHolder = new pg.Client(databaseUrl);
    await lockHolder.connect();
    // The push writes its friend, then waits to write its contacts.
    await lockHolder.query('begin; lock table connects in share mode');
    const push = client
      .post('/sync/push', { changes: buildBatch() })
      .catch(() => undefined);
    await expect
      .poll(() =>
        lockHolder.query(
          `select from pg_locks where relation = 'connects'::regclass and not granted
           and database = (select oid from pg_database where datname = current_database())`,
        ),
      )
      .toMatchObject({ rowCount: 1 });

    await kill();
    await Promise.all([push, lockHolder.end()]);
    await restart();

    expect(await pullLiveChanges(client, 'friend')).toEqual([]);
  });
});

describe('PostgreSQL restarted under load', SUITE_OPTIONS, () => {
  // An immediate shutdown is a crash: the next start replays the write-ahead log.
  test.each(['fast', 'immediate'])(
    'in %s mode loses no acknowledged change, and the server answers 503 until it recovers',
    async shutdownMode => {
      const cluster = await startCluster();
      const client = await signInToProcess(await startDevProcess(cluster.url));
      const load = new PushLoad(client);

      await load.waitForAcknowledgements();
      await cluster.stop(shutdownMode);
      await load.waitForFailure();
      await cluster.start();
      await load.waitForAcknowledgements();
      await load.stop();

      expect(await findLostIds(client, load)).toEqual([]);
      expect(new Set(load.failureStatuses)).toEqual(new Set([503]));
    },
  );
});

import { afterAll, beforeAll, inject } from 'vitest';

import { loadDevConfig } from '../../dev/config.js';
import { FakeClock } from '../../dev/fakeClock.js';
import { FakePushSender } from '../../dev/fakePushSender.js';
import { FakeSmsSender } from '../../dev/fakeSmsSender.js';
import type { Config } from '../../src/core/config.js';
import { createLogger } from '../../src/core/logger.js';
import { type RunningServer, startServer } from '../../src/server.js';
import { createTestDatabase, type TestDatabase } from './databases.js';

export interface TestServer extends RunningServer {
  clock: FakeClock;
  smsSender: FakeSmsSender;
  pushSender: FakePushSender;
  logLines: string[];
}

const START_TIME = new Date('2027-03-01T12:00:00Z');

export async function startTestServer(
  configOverrides: Partial<Config> & Pick<Config, 'databaseUrl'>,
  clock = new FakeClock(START_TIME),
): Promise<TestServer> {
  const smsSender = new FakeSmsSender();
  const pushSender = new FakePushSender();
  const logLines: string[] = [];
  const server = await startServer({
    config: { ...loadDevConfig({ PORT: '0' }), ...configOverrides },
    clock,
    logger: createLogger('info', { write: line => logLines.push(line) }),
    smsSender,
    createPushSender: pushSender.createPushSender,
  });
  return { ...server, clock, smsSender, pushSender, logLines };
}

/** Runs a server on a database of its own for the enclosing file or suite. Its fields are set in beforeAll. */
export function useTestServer(
  configOverrides: Partial<Config> = {},
): TestServer {
  const server = {} as TestServer;
  let database: TestDatabase;

  beforeAll(async () => {
    database = await createTestDatabase(inject('templateDatabaseName'));
    Object.assign(
      server,
      await startTestServer({ ...configOverrides, databaseUrl: database.url }),
    );
  });

  afterAll(async () => {
    await server.close();
    await database.drop();
  });

  return server;
}

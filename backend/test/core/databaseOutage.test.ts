import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { runAdminStatement } from '../../dev/databases.js';
import { createDatabase } from '../../src/db/client.js';
import { isDatabaseUnavailableError } from '../../src/db/errors.js';
import { expectError } from '../support/responses.js';
import { useTestServer } from '../support/server.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();

/** Does to this file's database what a PostgreSQL restart does to all of them. */
async function runDuringOutage<T>(work: () => PromiseLike<T>): Promise<T> {
  const { databaseUrl } = server.dependencies.config;
  const name = new URL(databaseUrl).pathname.slice(1);
  await runAdminStatement(
    databaseUrl,
    `alter database ${name} allow_connections false`,
  );
  await runAdminStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  try {
    return await work();
  } finally {
    await runAdminStatement(
      databaseUrl,
      `alter database ${name} allow_connections true`,
    );
  }
}

describe('a database outage', () => {
  test.each(['/health', '/sync/pull'])(
    'makes GET %s answer 503',
    async path => {
      const user = await createTestUser(server);

      const response = await runDuringOutage(() => user.get(path));

      expectError(response, 503, 'service_unavailable');
    },
  );

  test('ends without a restart of the server', async () => {
    const user = await createTestUser(server);

    await runDuringOutage(() => user.get('/health'));

    expect((await user.patch('/account', { displayName: 'Ada' })).status).toBe(
      200,
    );
  });

  test('fails an open transaction as unavailable', async () => {
    const error = await server.dependencies.database
      .transaction(transaction =>
        runDuringOutage(() => transaction.execute(sql`select 1`)),
      )
      .catch((caught: unknown) => caught);

    expect(isDatabaseUnavailableError(error)).toBe(true);
  });

  test('frees the pool slot of a client that its holder never releases', async () => {
    const { config, logger } = server.dependencies;
    const pool = createDatabase(config.databaseUrl, 1, logger).$client;
    await pool.connect();

    await runDuringOutage(() => expect.poll(() => pool.totalCount).toBe(0));

    expect((await pool.query('select 1')).rowCount).toBe(1);
    await pool.end();
  });
});

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

function handleConnectionErrors(pool: pg.Pool, logger: Logger): void {
  const checkedOutClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));

  // An 'error' event without a listener ends the process.
  pool.on('error', () => logger.debug('Removed a broken idle connection'));
  pool.on('connect', client => {
    client.on('error', error => {
      logger.warn({ err: error }, 'Database connection failed');
      // Drizzle (when BEGIN fails) and the Socket.IO adapter never release a broken
      // client, so every PostgreSQL restart would shrink the pool. A second release throws.
      if (checkedOutClients.has(client)) {
        client.release(error);
        client.release = () => undefined;
      }
    });
  });
}

export function createDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  handleConnectionErrors(pool, logger);
  return drizzle({ client: pool, casing: 'snake_case' });
}

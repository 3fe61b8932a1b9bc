import pg from 'pg';

import { ConfigError } from '../src/core/config.js';

const MISSING_DATABASE_SQL_STATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function createSetupError(databaseUrl: string, error: unknown): ConfigError {
  const { host } = new URL(databaseUrl);
  return new ConfigError(
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused the request (${error.message}): set DATABASE_URL to a role with LOGIN and CREATEDB.`
      : `PostgreSQL is not reachable at ${host}: start it, or set DATABASE_URL to a running server.`,
  );
}

/** Runs `statement` in the `postgres` database of the server at `databaseUrl`. */
export async function runAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw createSetupError(databaseUrl, error);
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError &&
      error.code === MISSING_DATABASE_SQL_STATE
    )) {
      throw createSetupError(databaseUrl, error);
    }
    const { database = '' } = new pg.Client(databaseUrl);
    await runAdminStatement(
      databaseUrl,
      `create database ${pg.escapeIdentifier(database)}`,
    );
  }
}

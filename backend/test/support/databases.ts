import { randomBytes } from 'node:crypto';

import { loadDevConfig } from '../../dev/config.js';
import { replaceDatabaseName, runAdminStatement } from '../../dev/databases.js';

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

const { databaseUrl } = loadDevConfig(process.env);

/** Reserves a unique name, so that test runs can share one PostgreSQL server. */
export function reserveTestDatabase(): TestDatabase {
  const name = `fondly_test_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: replaceDatabaseName(databaseUrl, name),
    drop: () =>
      runAdminStatement(databaseUrl, `drop database if exists ${name}`),
  };
}

export async function createTestDatabase(
  templateName: string,
): Promise<TestDatabase> {
  const database = reserveTestDatabase();
  await runAdminStatement(
    databaseUrl,
    `create database ${database.name} template ${templateName}`,
  );
  return database;
}

import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../dev/platform/createSqlJsConnection';
import type { SqliteConnection } from '../../src/platform/sqlite';

/** An empty in-memory database. */
export async function createSqlite(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database());
}

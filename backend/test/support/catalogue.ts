import pg from 'pg';

import type { TestServer } from './server.js';

export type Row = Record<string, unknown>;

/** Every row of every table in the catalogue, so that a new table is covered without a change here. */
export async function dumpTables(
  server: TestServer,
): Promise<Record<string, Row[]>> {
  const pool = server.dependencies.database.$client;
  const tables = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const rowsByTable: Record<string, Row[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await pool.query<Row>(
      `select * from ${pg.escapeIdentifier(name)} order by 1, 2`,
    );
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}

export async function findTablesContaining(
  server: TestServer,
  text: string,
): Promise<string[]> {
  return Object.entries(await dumpTables(server))
    .filter(([, rows]) => JSON.stringify(rows).includes(text))
    .map(([name]) => name);
}

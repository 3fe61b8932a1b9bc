import initSqlJs from 'sql.js';
import type { SqlValue } from '../../src/platform/sqlite';

/** A database with op-sqlite's result shape, which runs its statements on real SQLite. */
export async function createFakeOpSqlite() {
  const database = new (await initSqlJs()).Database();

  function executeSync(sql: string, parameters?: SqlValue[]) {
    const [result] = database.exec(sql, parameters);
    const rows = (result?.values ?? []).map(values =>
      Object.fromEntries(
        values.map((value, index) => [result?.columns[index], value]),
      ),
    );
    return { rows, rowsAffected: database.getRowsModified() };
  }

  return {
    executeSync,
    execute: async (sql: string, parameters?: SqlValue[]) =>
      executeSync(sql, parameters),
  };
}

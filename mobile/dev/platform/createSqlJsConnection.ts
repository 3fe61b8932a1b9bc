import type { Database } from 'sql.js';

import type { SqliteConnection, SqlRow } from '../../src/platform/sqlite';

/**
 * Adapts a sql.js database. `persist` receives the database file after each
 * COMMIT, because `export()` cannot run inside a transaction.
 */
export function createSqlJsConnection(
  database: Database,
  persist?: (fileContent: Uint8Array) => Promise<void>,
): SqliteConnection {
  return {
    async execute(sql, parameters = []) {
      const rows: SqlRow[] = [];
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        while (statement.step()) {
          rows.push(statement.getAsObject() as SqlRow);
        }
      } finally {
        statement.free();
      }
      if (sql === 'COMMIT') {
        await persist?.(database.export());
      }
      return rows;
    },
  };
}

import type { SqliteConnection } from '../../src/platform/sqlite';

/** Makes the next statement that contains `sqlFragment` fail, as on a full disk. */
export function failNextStatement(
  sqlite: SqliteConnection,
  sqlFragment: string,
): void {
  const { execute } = sqlite;
  sqlite.execute = (sql, parameters) => {
    if (!sql.includes(sqlFragment)) {
      return execute(sql, parameters);
    }
    sqlite.execute = execute;
    return Promise.reject(new Error('database or disk is full'));
  };
}

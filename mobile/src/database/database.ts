import { createTaskQueue } from '../domain/taskQueue';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';

type DatabaseTask<Result> = (connection: SqliteConnection) => Promise<Result>;

/** Tasks run one at a time. A task passes its `connection` down: a nested task would deadlock. */
export interface Database {
  runQuery<Result>(task: DatabaseTask<Result>): Promise<Result>;
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export function createDatabase(connection: SqliteConnection): Database {
  const enqueueTask = createTaskQueue();
  return {
    runQuery: task => enqueueTask(() => task(connection)),
    runTransaction: task =>
      enqueueTask(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/**
 * Runs a query whose `item` column is JSON text, and parses every item. One
 * string crosses the native bridge, which is much faster than many rows.
 */
export async function selectJsonItems<Item>(
  connection: SqliteConnection,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Item[]> {
  const [row] = await connection.execute(
    `SELECT group_concat(item) AS items FROM (${sql})`,
    parameters,
  );
  return JSON.parse(`[${row?.items ?? ''}]`);
}

/** Runs `sql` once, with `items` as its first parameter in JSON, for `json_each`. */
export async function executeForItems(
  connection: SqliteConnection,
  sql: string,
  items: readonly unknown[],
  otherParameters: readonly SqlValue[] = [],
): Promise<void> {
  if (items.length > 0) {
    await connection.execute(sql, [JSON.stringify(items), ...otherParameters]);
  }
}

import type { SqliteConnection } from '../platform/sqlite';
import type { FailedChange } from '../types/records';
import { executeForItems, selectJsonItems } from './database';

export function insertFailedChanges(
  connection: SqliteConnection,
  userId: string,
  failedChanges: readonly FailedChange[],
): Promise<void> {
  return executeForItems(
    connection,
    `INSERT INTO failed_changes (id, user_id, data)
      SELECT value ->> 'id', ?2, value FROM json_each(?1)`,
    failedChanges,
    [userId],
  );
}

/** Oldest first, so that a friend precedes its children. */
export async function readFailedChanges(
  connection: SqliteConnection,
  userId: string,
): Promise<FailedChange[]> {
  const failedChanges = await selectJsonItems<FailedChange>(
    connection,
    'SELECT data AS item FROM failed_changes WHERE user_id = ?',
    [userId],
  );
  return failedChanges.sort((first, second) => first.id - second.id);
}

/** Returns false when no failed change has this `id`. */
export async function deleteFailedChange(
  connection: SqliteConnection,
  id: number,
): Promise<boolean> {
  const rows = await connection.execute(
    'DELETE FROM failed_changes WHERE id = ? RETURNING id',
    [id],
  );
  return rows.length > 0;
}

export async function deleteFailedChangesOfUser(
  connection: SqliteConnection,
  userId: string,
): Promise<void> {
  await connection.execute('DELETE FROM failed_changes WHERE user_id = ?', [
    userId,
  ]);
}

import type { SqliteConnection } from '../platform/sqlite';
import type { Tombstone } from '../types/api';
import { executeForItems, selectJsonItems } from './database';

export function upsertTombstones(
  connection: SqliteConnection,
  tombstones: readonly Tombstone[],
): Promise<void> {
  return executeForItems(
    connection,
    `INSERT OR REPLACE INTO tombstones (id, name)
      SELECT value ->> 'id', value ->> 'name' FROM json_each(?)`,
    tombstones,
  );
}

export function deleteTombstones(
  connection: SqliteConnection,
  ids: readonly string[],
): Promise<void> {
  return executeForItems(
    connection,
    'DELETE FROM tombstones WHERE id IN (SELECT value FROM json_each(?))',
    ids,
  );
}

export function readDeletedIds(
  connection: SqliteConnection,
): Promise<string[]> {
  return selectJsonItems(
    connection,
    'SELECT json_quote(id) AS item FROM tombstones',
  );
}

export async function hasTombstone(
  connection: SqliteConnection,
  id: string,
): Promise<boolean> {
  const rows = await connection.execute(
    'SELECT 1 FROM tombstones WHERE id = ?',
    [id],
  );
  return rows.length > 0;
}

/** The names of deleted friends that copies of shared records still refer to, by friend id. */
export async function readDeletedFriendNames(
  connection: SqliteConnection,
): Promise<Record<string, string>> {
  return Object.fromEntries(
    await selectJsonItems<[string, string]>(
      connection,
      'SELECT json_array(id, name) AS item FROM tombstones WHERE name IS NOT NULL',
    ),
  );
}

import type { Database } from './database';

/**
 * Index + 1 is the schema version. Append a migration; never edit a released one.
 * No table has a foreign key, because a pulled page may hold a child before its friend.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    // Every entity except connect. The store loads all of these rows at launch.
    `CREATE TABLE records (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (entity, id)
    )`,
    `CREATE TABLE connects (
      id TEXT PRIMARY KEY,
      friend_id TEXT NOT NULL,
      local_date TEXT NOT NULL,
      at TEXT NOT NULL,
      type TEXT NOT NULL,
      folded_note TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    // Covers the latest contact, the contact count and the note search.
    `CREATE INDEX connects_by_friend
      ON connects (friend_id, local_date, at, type, folded_note)`,
    `CREATE TABLE tombstones (id TEXT PRIMARY KEY, name TEXT) WITHOUT ROWID`,
    `CREATE INDEX tombstones_with_name ON tombstones (name) WHERE name IS NOT NULL`,
    // AUTOINCREMENT, so that a late acknowledgement cannot match a newer entry.
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      user_id TEXT NOT NULL,
      record_id TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE TABLE failed_changes (
      id INTEGER PRIMARY KEY,
      user_id TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.runQuery(connection =>
    connection.execute('PRAGMA user_version'),
  );
  const version = Number(row?.user_version);
  if (version >= MIGRATIONS.length) {
    return;
  }
  await database.runTransaction(async connection => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await connection.execute(statement);
    }
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

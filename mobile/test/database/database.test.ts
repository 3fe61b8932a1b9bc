import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrations';
import { readDeletedIds } from '../../src/database/tombstones';
import { createSqlite } from '../support/createSqlite';
import { failNextStatement } from '../support/failStatement';

async function createMigratedDatabase() {
  const database = createDatabase(await createSqlite());
  await migrateDatabase(database);
  return database;
}

const INSERT_TOMBSTONE = "INSERT INTO tombstones (id) VALUES ('a')";

test('migrating again retains the data', async () => {
  const database = await createMigratedDatabase();
  await database.runTransaction(connection =>
    connection.execute(INSERT_TOMBSTONE),
  );

  await migrateDatabase(database);

  expect(await database.runQuery(readDeletedIds)).toEqual(['a']);
});

test('a migration that fails midway can run again', async () => {
  const sqlite = await createSqlite();
  const database = createDatabase(sqlite);
  failNextStatement(sqlite, 'CREATE TABLE outbox');
  await expect(migrateDatabase(database)).rejects.toThrow('disk is full');

  await migrateDatabase(database);

  expect(await database.runQuery(readDeletedIds)).toEqual([]);
});

test('a concurrent query does not read the rows of a transaction that rolls back', async () => {
  const database = await createMigratedDatabase();

  const transaction = database.runTransaction(async connection => {
    await connection.execute(INSERT_TOMBSTONE);
    throw new Error('Injected fault');
  });
  const query = database.runQuery(readDeletedIds);

  await expect(transaction).rejects.toThrow('Injected fault');
  expect(await query).toEqual([]);
});

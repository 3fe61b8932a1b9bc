import { open } from '@op-engineering/op-sqlite';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../dev/platform/createSqlJsConnection';
import { openSqliteConnection } from '../../src/platform/native/sqlite';
import { createFakeOpSqlite } from './createFakeOpSqlite';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const sqlJs = initSqlJs();

async function openSqlJsAdapter() {
  return createSqlJsConnection(new (await sqlJs).Database());
}

async function openOpSqliteAdapter() {
  (open as jest.Mock).mockReturnValue(await createFakeOpSqlite());
  return openSqliteConnection();
}

describe.each([
  ['op-sqlite', openOpSqliteAdapter],
  ['sql.js', openSqlJsAdapter],
])('the %s adapter', (_name, openAdapter) => {
  async function openWithTable() {
    const connection = await openAdapter();
    await connection.execute('CREATE TABLE item (value UNIQUE)');
    return connection;
  }

  test.each([
    "Bríd's 100% 🎂 مريم'); --",
    '',
    '007',
    0,
    1.5,
    1_000_000_000_000,
    null,
  ])('returns the bound value %p unchanged', async value => {
    const connection = await openWithTable();

    await connection.execute('INSERT INTO item VALUES (?)', [value]);

    expect(await connection.execute('SELECT * FROM item')).toEqual([{ value }]);
  });

  test('returns no rows for a write', async () => {
    const connection = await openWithTable();

    expect(await connection.execute('INSERT INTO item VALUES (1)')).toEqual([]);
  });

  test.each([
    ['COMMIT', [{ value: 1 }]],
    ['ROLLBACK', []],
  ])('ends a transaction of several calls with %s', async (sql, expected) => {
    const connection = await openWithTable();

    await connection.execute('BEGIN');
    await connection.execute('INSERT INTO item VALUES (1)');
    await connection.execute(sql);

    expect(await connection.execute('SELECT * FROM item')).toEqual(expected);
  });

  test('rejects a statement that violates a constraint', async () => {
    const connection = await openWithTable();

    await expect(
      connection.execute('INSERT INTO item VALUES (1), (1)'),
    ).rejects.toThrow('UNIQUE');
  });
});

test('the op-sqlite adapter flushes every commit to storage', async () => {
  const connection = await openOpSqliteAdapter();

  expect([
    ...(await connection.execute('PRAGMA synchronous')),
    ...(await connection.execute('PRAGMA fullfsync')),
  ]).toEqual([{ synchronous: 2 }, { fullfsync: 1 }]);
});

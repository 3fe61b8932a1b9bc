import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqliteConnection } from '../../src/platform/sqlite';
import { createSqlJsConnection } from '../platform/createSqlJsConnection';

const DATABASE_KEY = 'fondly.sqlite';

/** Opens a sql.js database that is saved to IndexedDB after each commit, so that it survives a reload. */
export async function openBrowserSqlite(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  return createSqlJsConnection(database, fileContent =>
    set(DATABASE_KEY, fileContent),
  );
}

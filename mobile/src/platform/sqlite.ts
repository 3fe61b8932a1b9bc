export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/**
 * One open SQLite connection. It runs single statements, BEGIN and COMMIT
 * included; `database/` serializes access and owns the transactions.
 */
export interface SqliteConnection {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

/** The settings of a connection to a file. */
export const SQLITE_PRAGMAS = [
  'journal_mode = WAL',
  // A committed edit must survive a power loss. On iOS, only F_FULLFSYNC flushes the drive's cache.
  'synchronous = FULL',
  'fullfsync = ON',
  // Android gives SQLite no writable directory for temporary files.
  'temp_store = MEMORY',
];

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/**
 * One open SQLite connection. It runs single statements, BEGIN and COMMIT
 * included; `database/` serializes access and owns the transactions.
 */
export interface SqliteConnection {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}

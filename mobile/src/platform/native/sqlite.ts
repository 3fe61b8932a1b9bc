import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqliteConnection, SqlRow } from '../sqlite';

const PRAGMAS = [
  'journal_mode = WAL',
  // A committed edit must survive a power loss. On iOS, only F_FULLFSYNC flushes the drive's cache.
  'synchronous = FULL',
  'fullfsync = ON',
  // Android gives SQLite no writable directory for temporary files.
  'temp_store = MEMORY',
];

export function openSqliteConnection(): SqliteConnection {
  const database = open({
    name: 'fondly.sqlite',
    // Relative to Library/. AppDelegate excludes this directory from backups.
    ...(Platform.OS === 'ios' && { location: 'Application Support' }),
  });
  for (const pragma of PRAGMAS) {
    database.executeSync(`PRAGMA ${pragma}`);
  }

  return {
    async execute(sql, parameters = []) {
      const { rows } = await database.execute(sql, [...parameters]);
      // The schema has no BLOB column, so every value is a SqlValue.
      return rows as SqlRow[];
    },
  };
}

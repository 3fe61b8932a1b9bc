import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { SQLITE_PRAGMAS, type SqliteConnection, type SqlRow } from '../sqlite';

export function openSqliteConnection(): SqliteConnection {
  const database = open({
    name: 'fondly.sqlite',
    // Relative to Library/. AppDelegate excludes this directory from backups.
    ...(Platform.OS === 'ios' && { location: 'Application Support' }),
  });
  for (const pragma of SQLITE_PRAGMAS) {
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

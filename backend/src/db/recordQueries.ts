import { type Column, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './client.js';
import {
  type OwnedEntity,
  RECORD_TABLES,
  type RecordKey,
  type StoredRecord,
} from './records.js';

/** `column = any(ids)` with one array parameter; `inArray` binds one parameter an id. */
export function isAnyOf(column: Column, ids: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...ids])}::uuid[])`;
}

export function hasAnyKey(entity: OwnedEntity, keys: RecordKey[]): SQL {
  const table = RECORD_TABLES[entity];
  const ownerIds = sql.param(keys.map(key => key.ownerId));
  const ids = sql.param(keys.map(key => key.id));
  return sql`(${table.ownerId}, ${table.id}) in (select * from unnest(${ownerIds}::uuid[], ${ids}::uuid[]))`;
}

export async function selectRecords<E extends OwnedEntity>(
  database: Queryable,
  entity: E,
  condition: SQL | undefined,
): Promise<StoredRecord<E>[]> {
  const table: PgTable = RECORD_TABLES[entity];
  const rows: unknown = await database.select().from(table).where(condition);
  // The columns are nullable only for tombstones; every live row was validated before its write.
  return rows as StoredRecord<E>[];
}

/**
 * Inserts or replaces `records` with one statement and one array parameter a column.
 * `cursors` is parallel to `records`. A field that a record omits becomes null.
 */
export async function upsertRecords(
  database: Queryable,
  entity: OwnedEntity,
  records: StoredRecord<OwnedEntity>[],
  cursors: number[],
): Promise<void> {
  const table = RECORD_TABLES[entity];
  const columns = Object.entries<Column>(getTableColumns(table));
  const arrays = columns.map(([field, column]) => {
    const values =
      field === 'cursor'
        ? cursors
        : records.map(record => record[field as keyof typeof record]);
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  const names = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const assignments = names.map(name => `${name} = excluded.${name}`);
  await database.execute(sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from unnest(${sql.join(arrays, sql`, `)})
    on conflict (owner_id, id) do update set ${sql.raw(assignments.join())}`);
}

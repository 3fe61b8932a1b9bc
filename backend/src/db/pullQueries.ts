import { type Column, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';

import { tombstoneSchema } from '../schemas/records/common.js';
import type { Entity } from '../schemas/sync.js';
import type { Database } from './client.js';
import { TIMESTAMP_SQL_TYPE } from './columns.js';
import { getPublicFields } from './publicRecords.js';
import { OWNED_ENTITIES, RECORD_TABLES } from './records.js';
import { users } from './schema/users.js';

export interface ChangeRow {
  entity: Entity;
  cursor: string;
  record: unknown;
}

/** The SQL for a JSON object of `fields`. A field that has no column in `table` is null. */
function buildJsonObject(table: PgTable, fields: string[]): string {
  const columns: Record<string, Column> = getTableColumns(table);
  const values = fields.map(field => {
    const column = columns[field];
    const name = column ? `"${toSnakeCase(field)}"` : 'null';
    return column?.getSQLType() === TIMESTAMP_SQL_TYPE
      ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
      : `${name} as "${field}"`;
  });
  return `(select to_json(fields) from (select ${values.join()}) fields)`;
}

const USER_BRANCH = `
  select 'user' as entity, cursor, ${buildJsonObject(users, getPublicFields('user'))} as record
  from users where id = $1 and cursor > $2`;

const RECORD_BRANCHES = OWNED_ENTITIES.map(entity => {
  const table = RECORD_TABLES[entity];
  const liveRecord = buildJsonObject(table, getPublicFields(entity));
  const tombstone = buildJsonObject(table, Object.keys(tombstoneSchema.shape));
  return `
    (select '${entity}', cursor,
       case when deleted_at is null then ${liveRecord} else json_strip_nulls(${tombstone}) end
     from ${getTableConfig(table).name} where owner_id = $1 and cursor > $2
     order by cursor limit $3)`;
});

// One statement reads every table in one snapshot. Each branch is in index order,
// so PostgreSQL merges them and reads only the rows of the page.
const CHANGES_QUERY = `${[USER_BRANCH, ...RECORD_BRANCHES].join(' union all ')} order by cursor limit $3`;

export async function selectChanges(
  database: Database,
  userId: string,
  since: string,
  limit: number,
): Promise<ChangeRow[]> {
  const { rows } = await database.$client.query<ChangeRow>(CHANGES_QUERY, [
    userId,
    since,
    limit,
  ]);
  return rows;
}

export async function hasChanges(
  database: Database,
  userId: string,
  since: string,
): Promise<boolean> {
  const [user] = await database
    .select({ hasChanges: sql<boolean>`${users.lastCursor} > ${since}` })
    .from(users)
    .where(eq(users.id, userId));
  return user?.hasChanges ?? false;
}

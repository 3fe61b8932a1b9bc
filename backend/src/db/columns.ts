import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

export const TIMESTAMP_SQL_TYPE = 'timestamp(3) with time zone';

const parseTimestamp = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
) as (text: string) => Date;

/** A timestamp that is read and written as an ISO 8601 string in UTC, as the API sends it. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => TIMESTAMP_SQL_TYPE,
  fromDriver: text => parseTimestamp(text).toISOString(),
});

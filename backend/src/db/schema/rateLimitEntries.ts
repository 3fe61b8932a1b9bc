import {
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

/** One row for each item counted against a rate limit. Both keys are HMACs. */
export const rateLimitEntries = pgTable(
  'rate_limit_entries',
  {
    counterKey: text().notNull(),
    itemKey: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.counterKey, table.itemKey] }),
    index('rate_limit_entries_expiry_index').on(
      table.counterKey,
      table.expiresAt,
    ),
  ],
);

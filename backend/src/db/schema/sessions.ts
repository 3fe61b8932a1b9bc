import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from './users.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    pushToken: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
    // A revoked row is stored until it expires, so that repeating the revocation succeeds.
    revokedAt: timestamp({ withTimezone: true }),
  },
  table => [
    index('sessions_user_id_index').on(table.userId),
    index('sessions_push_token_index').on(table.pushToken),
  ],
);

import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns.js';
import { users } from './users.js';

export const blocks = pgTable(
  'blocks',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The name that the owner knew when blocking. */
    displayName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);

import {
  bigint,
  boolean,
  date,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  phone: text().notNull().unique(),
  phoneHash: text().notNull().unique(),
  displayName: text(),
  birthday: date(),
  shareBirthday: boolean().notNull().default(false),
  isDiscoverable: boolean().notNull().default(true),
  remindersPausedUntil: date(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),

  /** The position of this row in the user's own pull. */
  cursor: bigint({ mode: 'number' }).notNull().default(1),
  /** The highest cursor of any row that the user owns. */
  lastCursor: bigint({ mode: 'number' }).notNull().default(1),
  /** Live rows, counted on write so that a limit check needs no scan. */
  friendCount: integer().notNull().default(0),
  recordCount: integer().notNull().default(0),
});

export type UserRow = typeof users.$inferSelect;

import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The unused one-time code of each phone number. */
export const verificationCodes = pgTable('verification_codes', {
  phoneHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  failedAttemptCount: integer().notNull(),
  sentAt: timestamp({ withTimezone: true }).notNull(),
});

import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  jsonb,
  type PgColumn,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns.js';
import { users } from './users.js';

// Every content column is nullable because a tombstone keeps no content.

const recordColumns = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  cursor: bigint({ mode: 'number' }).notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
};

const writableColumns = { ...recordColumns, fieldUpdatedAt: jsonb() };

const sharingColumns = {
  sharedWithUserId: uuid(),
  sharedId: uuid(),
  isIncoming: boolean(),
  syncState: text(),
  counterpartId: uuid(),
  originId: uuid(),
  sharingEndedAt: isoTimestamp(),
  hasPrivateEdits: boolean(),
};

function createRecordIndexes(
  table: Record<'ownerId' | 'id' | 'cursor', PgColumn>,
) {
  return [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.cursor),
  ];
}

export const friends = pgTable(
  'friends',
  {
    ...writableColumns,
    name: text(),
    phone: text(),
    intervalDays: smallint(),
    showZodiac: boolean(),
    createdDate: date(),
    isReachOutEnabled: boolean(),
    dueDateOverride: date(),
    archivedAt: isoTimestamp(),
    linkedBirthdayLeadDays: smallint(),
    phoneHash: text(),
    linkedUserId: uuid(),
    linkedBirthday: date(),
  },
  table => [
    ...createRecordIndexes(table),
    uniqueIndex()
      .on(table.linkedUserId, table.ownerId)
      .where(isNotNull(table.linkedUserId)),
  ],
);

export const connects = pgTable(
  'connects',
  {
    ...writableColumns,
    friendId: uuid(),
    at: isoTimestamp(),
    localDate: date(),
    type: text(),
    mood: smallint(),
    note: text(),
  },
  createRecordIndexes,
);

export const specialDates = pgTable(
  'special_dates',
  {
    ...writableColumns,
    friendId: uuid(),
    kind: text(),
    label: text(),
    month: smallint(),
    day: smallint(),
    year: smallint(),
    leadDays: smallint(),
  },
  createRecordIndexes,
);

export const borrowings = pgTable(
  'borrowings',
  {
    ...writableColumns,
    friendId: uuid(),
    direction: text(),
    kind: text(),
    amountMinor: bigint({ mode: 'number' }),
    currency: text(),
    itemName: text(),
    note: text(),
    date: date(),
    dueDate: date(),
    status: text(),
    ...sharingColumns,
  },
  createRecordIndexes,
);

export const loveRecs = pgTable(
  'love_recs',
  {
    ...writableColumns,
    friendId: uuid(),
    type: text(),
    about: text(),
    title: text(),
    category: text(),
    note: text(),
    direction: text(),
    status: text(),
    createdAt: isoTimestamp(),
    ...sharingColumns,
  },
  createRecordIndexes,
);

export const linkRequests = pgTable(
  'link_requests',
  {
    ...recordColumns,
    fromUserId: uuid(),
    toUserId: uuid(),
    fromFriendId: uuid(),
    fromDisplayName: text(),
    fromPhone: text(),
    status: text(),
    createdAt: isoTimestamp(),
    expiresAt: isoTimestamp(),
  },
  table => [
    ...createRecordIndexes(table),
    index().on(table.fromUserId),
    index().on(table.toUserId),
  ],
);

export const gestures = pgTable(
  'gestures',
  {
    ...recordColumns,
    fromUserId: uuid(),
    toUserId: uuid(),
    friendId: uuid(),
    kind: text(),
    sentAt: isoTimestamp(),
  },
  table => [
    ...createRecordIndexes(table),
    index().on(table.fromUserId, table.sentAt),
  ],
);

export const inboxNotifications = pgTable(
  'inbox_notifications',
  {
    ...recordColumns,
    kind: text(),
    fromUserId: uuid(),
    friendId: uuid(),
    recordId: uuid(),
    title: text(),
    terms: jsonb(),
    previousTerms: jsonb(),
    createdAt: isoTimestamp(),
  },
  table => [...createRecordIndexes(table), index().on(table.fromUserId)],
);

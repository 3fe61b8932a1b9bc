import type { NumberSeparators } from '../platform/device';
import type {
  Borrowing,
  Connect,
  Friend,
  LoveRec,
  SpecialDate,
} from '../types/api';
import type { LiveChange, WritableEntity } from '../types/records';
import { formatBorrowingParty, formatBorrowingTitle } from './borrowings';
import type { CalendarDate } from './calendarDate';
import { CONTACT_TYPE_LABELS, MOOD_LABELS } from './contacts';
import { formatLongDate, formatMonthDay } from './dateText';
import { formatInterval } from './intervals';
import { formatLoveRecSource } from './loveRecs';
import { getFirstName } from './names';
import { formatPhone } from './phone';
import { DATE_KIND_LABELS, formatLeadDays } from './specialDateText';
import { capitalizeText } from './text';

/** One labelled line of a record. */
export interface RecordDetail<Field extends string = string> {
  label: string;
  /** null when the record has no value for it. */
  text: string | null;
  /** The record fields that `text` is built from. */
  fields: Field[];
}

export interface RecordTextContext {
  today: CalendarDate;
  separators: NumberSeparators;
  getFriendName: (friendId: string) => string;
}

type Details<Source> = RecordDetail<keyof Source & string>[];

function formatSwitch(isOn: boolean): string {
  return isOn ? 'On' : 'Off';
}

function formatSharing(sharedWithUserId: string | null): string {
  return sharedWithUserId === null ? 'Private' : 'Shared';
}

function getFriendDetails(
  friend: Friend,
  { today }: RecordTextContext,
): Details<Friend> {
  const { phone, dueDateOverride, linkedBirthdayLeadDays: leadDays } = friend;
  return [
    { label: 'Name', fields: ['name'], text: friend.name },
    { label: 'Phone', fields: ['phone'], text: phone && formatPhone(phone) },
    {
      label: 'How often',
      fields: ['intervalDays'],
      text: capitalizeText(formatInterval(friend.intervalDays)),
    },
    {
      label: 'Reminders',
      fields: ['isReachOutEnabled'],
      text: formatSwitch(friend.isReachOutEnabled),
    },
    {
      label: 'Snoozed until',
      fields: ['dueDateOverride'],
      text: dueDateOverride && formatLongDate(dueDateOverride, today),
    },
    {
      label: 'Zodiac',
      fields: ['showZodiac'],
      text: formatSwitch(friend.showZodiac),
    },
    {
      label: 'Birthday reminder',
      fields: ['linkedBirthdayLeadDays'],
      text: leadDays === null ? null : capitalizeText(formatLeadDays(leadDays)),
    },
    {
      label: 'Archived',
      fields: ['archivedAt'],
      text: friend.archivedAt === null ? 'No' : 'Yes',
    },
  ];
}

function getConnectDetails(
  connect: Connect,
  { today }: RecordTextContext,
): Details<Connect> {
  return [
    {
      label: 'Date',
      fields: ['at', 'localDate'],
      text: formatLongDate(connect.localDate, today),
    },
    { label: 'How', fields: ['type'], text: CONTACT_TYPE_LABELS[connect.type] },
    {
      label: 'Mood',
      fields: ['mood'],
      text:
        connect.mood === null ? null : (MOOD_LABELS[connect.mood - 1] ?? null),
    },
    { label: 'Note', fields: ['note'], text: connect.note || null },
  ];
}

function getSpecialDateDetails(date: SpecialDate): Details<SpecialDate> {
  return [
    { label: 'Occasion', fields: ['kind'], text: DATE_KIND_LABELS[date.kind] },
    { label: 'Label', fields: ['label'], text: date.label || null },
    {
      label: 'Date',
      fields: ['month', 'day', 'year'],
      text: formatMonthDay(date, date.year),
    },
    {
      label: 'Reminder',
      fields: ['leadDays'],
      text: capitalizeText(formatLeadDays(date.leadDays)),
    },
  ];
}

function getBorrowingDetails(
  borrowing: Borrowing,
  { today, separators, getFriendName }: RecordTextContext,
): Details<Borrowing> {
  const { direction, dueDate } = borrowing;
  return [
    {
      label: 'What',
      fields: ['kind', 'amountMinor', 'currency', 'itemName'],
      text: formatBorrowingTitle(borrowing, separators),
    },
    {
      label: 'Who',
      fields: ['direction', 'friendId'],
      text: formatBorrowingParty(direction, getFriendName(borrowing.friendId)),
    },
    {
      label: 'Date',
      fields: ['date'],
      text: formatLongDate(borrowing.date, today),
    },
    {
      label: 'Due back',
      fields: ['dueDate'],
      text: dueDate && formatLongDate(dueDate, today),
    },
    {
      label: 'Status',
      fields: ['status'],
      text: capitalizeText(borrowing.status),
    },
    {
      label: 'Sharing',
      fields: ['sharedWithUserId'],
      text: formatSharing(borrowing.sharedWithUserId),
    },
    { label: 'Note', fields: ['note'], text: borrowing.note || null },
  ];
}

function getLoveRecDetails(
  loveRec: LoveRec,
  { getFriendName }: RecordTextContext,
): Details<LoveRec> {
  return [
    { label: 'Title', fields: ['title'], text: loveRec.title },
    {
      label: 'Who',
      fields: ['type', 'about', 'direction', 'friendId'],
      text: formatLoveRecSource(
        loveRec,
        getFirstName(getFriendName(loveRec.friendId)),
      ),
    },
    {
      label: 'Category',
      fields: ['category'],
      text: capitalizeText(loveRec.category),
    },
    {
      label: 'Status',
      fields: ['status'],
      text: capitalizeText(loveRec.status),
    },
    {
      label: 'Sharing',
      fields: ['sharedWithUserId'],
      text: formatSharing(loveRec.sharedWithUserId),
    },
    { label: 'Note', fields: ['note'], text: loveRec.note || null },
  ];
}

/** Two records of one entity have the same labels in the same order. */
export function getRecordDetails(
  change: LiveChange<WritableEntity>,
  context: RecordTextContext,
): RecordDetail[] {
  switch (change.entity) {
    case 'friend':
      return getFriendDetails(change.record, context);
    case 'connect':
      return getConnectDetails(change.record, context);
    case 'specialDate':
      return getSpecialDateDetails(change.record);
    case 'borrowing':
      return getBorrowingDetails(change.record, context);
    case 'loveRec':
      return getLoveRecDetails(change.record, context);
  }
}

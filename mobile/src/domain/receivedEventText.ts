import type { NumberSeparators } from '../platform/device';
import type {
  BorrowingTerms,
  GestureKind,
  InboxNotification,
} from '../types/api';
import { formatBorrowingSubject } from './borrowings';
import type { CalendarDate } from './calendarDate';
import { formatShortDate } from './dateText';
import { formatLeadingName, getFirstName, UNKNOWN_FRIEND_NAME } from './names';
import { formatPhone } from './phone';
import type { ReceivedEvent } from './receivedEvents';

export interface EventText {
  title: string;
  body: string;
}

export interface EventTextContext {
  getFriendName(friendId: string): string | undefined;
  separators: NumberSeparators;
  today: CalendarDate;
}

const GESTURE_PHRASES: Record<GestureKind, string> = {
  hug: 'sent you a hug',
  love_surge: 'sent a love surge',
  thinking_of_you: 'is thinking of you',
};

function formatDates(terms: BorrowingTerms, today: CalendarDate): string {
  const date = formatShortDate(terms.date, today);
  return terms.dueDate
    ? `${date} · due back ${formatShortDate(terms.dueDate, today)}`
    : date;
}

/** "Amount: €42.00 → €45.00 · Due back: none → 7 Feb". A note is named but never quoted. */
function formatChanges(
  previousTerms: BorrowingTerms,
  terms: BorrowingTerms,
  { separators, today }: EventTextContext,
): string {
  const formatterByLabel: Record<string, (value: BorrowingTerms) => string> = {
    [terms.kind === 'money' ? 'Amount' : 'Item']: value =>
      formatBorrowingSubject(value, separators),
    Direction: ({ direction }) => `you ${direction}`,
    Date: ({ date }) => formatShortDate(date, today),
    'Due back': ({ dueDate }) =>
      dueDate ? formatShortDate(dueDate, today) : 'none',
    Status: ({ status }) => status,
  };
  const changes = Object.entries(formatterByLabel)
    .filter(([, format]) => format(previousTerms) !== format(terms))
    .map(
      ([label, format]) =>
        `${label}: ${format(previousTerms)} → ${format(terms)}`,
    );
  if (previousTerms.note !== terms.note) {
    changes.push('Note updated');
  }
  return changes.join(' · ');
}

function describeInboxNotification(
  { kind, title, terms, previousTerms }: InboxNotification,
  name: string,
  context: EventTextContext,
): EventText {
  const subject = terms
    ? formatBorrowingSubject(terms, context.separators)
    : '';
  switch (kind) {
    case 'link_accepted':
      return {
        title: `${name} is now linked with you`,
        body: 'You can now send hugs and share borrowings.',
      };
    case 'love_rec_shared':
      return {
        title: `${name} shared “${title}”`,
        body: 'It’s in your loves and recs.',
      };
    case 'borrowing_confirmed':
      return {
        title: `${name} confirmed ${subject}`,
        body: 'It’s on both your lists now.',
      };
    case 'borrowing_declined':
      return {
        title: `${name} declined ${subject}`,
        body: 'It stays on your list only.',
      };
    case 'borrowing_edited':
      return {
        title: `${name} changed ${subject}`,
        body:
          terms && previousTerms
            ? formatChanges(previousTerms, terms, context)
            : '',
      };
    case 'borrowing_returned':
      return {
        title: `${name} marked ${subject} returned`,
        body: 'All settled.',
      };
    case 'borrowing_reopened':
      return {
        title: `${name} reopened ${subject}`,
        body: 'It’s back among your open borrowings.',
      };
    case 'borrowing_deleted':
      return {
        title: `${name} removed ${subject}`,
        body: 'Your copy stays, and is no longer shared.',
      };
  }
}

/** The text of an Inbox row and of its phone notification. It never contains a note. */
export function describeEvent(
  { entity, record }: ReceivedEvent,
  context: EventTextContext,
): EventText {
  if (entity === 'linkRequest') {
    return {
      title: `${formatLeadingName(record.fromDisplayName)} wants to link`,
      body: formatPhone(record.fromPhone),
    };
  }
  const friendName = context.getFriendName(record.friendId);
  const name = friendName
    ? formatLeadingName(getFirstName(friendName))
    : UNKNOWN_FRIEND_NAME;
  switch (entity) {
    case 'gesture':
      return {
        title: `${name} ${GESTURE_PHRASES[record.kind]}`,
        body: 'No reply needed.',
      };
    case 'borrowing': {
      const subject = formatBorrowingSubject(record, context.separators);
      return {
        title:
          record.direction === 'borrowed'
            ? `${name} lent you ${subject}`
            : `${name} borrowed ${subject} from you`,
        body: formatDates(record, context.today),
      };
    }
    case 'inboxNotification':
      return describeInboxNotification(record, name, context);
  }
}

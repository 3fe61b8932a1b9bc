import type {
  NotificationCategory,
  NotificationTarget,
} from '../platform/notifications';
import type {
  Borrowing,
  Gesture,
  InboxNotification,
  LinkRequest,
} from '../types/api';
import { isIncomingProposal } from './borrowings';

export type ReceivedEvent =
  | { entity: 'linkRequest'; record: LinkRequest }
  | { entity: 'gesture'; record: Gesture }
  | { entity: 'borrowing'; record: Borrowing }
  | { entity: 'inboxNotification'; record: InboxNotification };

export function isPendingRequest(request: LinkRequest, now: Date): boolean {
  return (
    request.status === 'pending' &&
    Date.parse(request.expiresAt) > now.getTime()
  );
}

/** False for the member's own requests and borrowings, and for those that need no answer any more. */
export function isIncomingEvent(
  { entity, record }: ReceivedEvent,
  userId: string,
  now: Date,
): boolean {
  switch (entity) {
    case 'linkRequest':
      return record.toUserId === userId && isPendingRequest(record, now);
    case 'borrowing':
      return isIncomingProposal(record);
    case 'gesture':
    case 'inboxNotification':
      return true;
  }
}

const CATEGORY_BY_KIND: Record<
  InboxNotification['kind'],
  NotificationCategory
> = {
  link_accepted: 'requests',
  love_rec_shared: 'gestures',
  borrowing_confirmed: 'borrowings',
  borrowing_declined: 'borrowings',
  borrowing_edited: 'borrowings',
  borrowing_returned: 'borrowings',
  borrowing_reopened: 'borrowings',
  borrowing_deleted: 'borrowings',
};

export function getEventCategory({
  entity,
  record,
}: ReceivedEvent): NotificationCategory {
  switch (entity) {
    case 'linkRequest':
      return 'requests';
    case 'gesture':
      return 'gestures';
    case 'borrowing':
      return 'borrowings';
    case 'inboxNotification':
      return CATEGORY_BY_KIND[record.kind];
  }
}

export function getEventTarget({
  entity,
  record,
}: ReceivedEvent): NotificationTarget {
  if (entity !== 'inboxNotification') {
    return { screen: 'Inbox' };
  }
  return record.terms && record.recordId
    ? { screen: 'BorrowingEdit', borrowingId: record.recordId }
    : { screen: 'Friend', friendId: record.friendId };
}

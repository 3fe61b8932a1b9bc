import { DEFAULT_NOTIFICATION_TOGGLES } from '../../src/domain/notificationToggles';
import type { ReminderInput } from '../../src/domain/reminders/reminderInput';
import type {
  Borrowing,
  Friend,
  Gesture,
  InboxNotification,
  LinkRequest,
  SpecialDate,
} from '../../src/types/api';

export const US_SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };

const CREATED_AT = '2027-01-01T12:00:00.000Z';
const LIVE_RECORD = { updatedAt: CREATED_AT, deletedAt: null };

export function buildFriend(overrides: Partial<Friend> = {}): Friend {
  return {
    ...LIVE_RECORD,
    id: 'friend-1',
    name: 'Jun Lee',
    phone: null,
    intervalDays: 30,
    showZodiac: false,
    createdDate: '2027-01-01',
    isReachOutEnabled: true,
    dueDateOverride: null,
    archivedAt: null,
    linkedBirthdayLeadDays: null,
    phoneHash: null,
    linkedUserId: null,
    linkedBirthday: null,
    ...overrides,
  };
}

export function buildSpecialDate(
  overrides: Partial<SpecialDate> = {},
): SpecialDate {
  return {
    ...LIVE_RECORD,
    id: 'date-1',
    friendId: 'friend-1',
    kind: 'birthday',
    label: '',
    month: 6,
    day: 20,
    year: null,
    leadDays: 3,
    ...overrides,
  };
}

export function buildBorrowing(overrides: Partial<Borrowing> = {}): Borrowing {
  return {
    ...LIVE_RECORD,
    id: 'borrowing-1',
    friendId: 'friend-1',
    direction: 'lent',
    kind: 'money',
    amountMinor: 4200,
    currency: 'EUR',
    itemName: null,
    note: '',
    date: '2027-01-10',
    dueDate: null,
    status: 'open',
    sharedWithUserId: null,
    sharedId: null,
    isIncoming: false,
    syncState: 'local',
    ...overrides,
  };
}

export function buildItemBorrowing(
  overrides: Partial<Borrowing> = {},
): Borrowing {
  return buildBorrowing({
    kind: 'item',
    amountMinor: null,
    currency: null,
    itemName: 'Catan',
    ...overrides,
  });
}

export function buildGesture(overrides: Partial<Gesture> = {}): Gesture {
  return {
    ...LIVE_RECORD,
    id: 'gesture-1',
    fromUserId: 'user-2',
    toUserId: 'user-1',
    friendId: 'friend-1',
    kind: 'hug',
    sentAt: CREATED_AT,
    ...overrides,
  };
}

export function buildLinkRequest(
  overrides: Partial<LinkRequest> = {},
): LinkRequest {
  return {
    ...LIVE_RECORD,
    id: 'request-1',
    fromUserId: 'user-2',
    toUserId: 'user-1',
    fromFriendId: null,
    fromDisplayName: 'Noor Haddad',
    fromPhone: '+12025550147',
    status: 'pending',
    createdAt: CREATED_AT,
    expiresAt: '2027-01-31T12:00:00.000Z',
    ...overrides,
  };
}

export function buildInboxNotification(
  overrides: Partial<InboxNotification> = {},
): InboxNotification {
  return {
    ...LIVE_RECORD,
    id: 'notification-1',
    kind: 'link_accepted',
    fromUserId: 'user-2',
    friendId: 'friend-1',
    recordId: null,
    title: null,
    terms: null,
    previousTerms: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildReminderInput(
  overrides: Partial<ReminderInput> = {},
): ReminderInput {
  return {
    friends: [],
    deletedFriendNames: {},
    lastContactDateByFriendId: {},
    specialDates: [],
    borrowings: [],
    remindersPausedUntil: null,
    toggles: DEFAULT_NOTIFICATION_TOGGLES,
    separators: US_SEPARATORS,
    ...overrides,
  };
}

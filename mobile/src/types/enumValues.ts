import type { Borrowing, Connect, LoveRec, SpecialDate } from './api';

// The values of the API's enums, for the schemas of forms and backups.

export const CONTACT_TYPES: readonly Connect['type'][] = [
  'call',
  'message',
  'meet',
  'other',
];

export const DATE_KINDS: readonly SpecialDate['kind'][] = [
  'birthday',
  'friendiversary',
  'other',
];

export const BORROWING_DIRECTIONS: readonly Borrowing['direction'][] = [
  'lent',
  'borrowed',
];

export const BORROWING_KINDS: readonly Borrowing['kind'][] = ['money', 'item'];

export const LOVE_REC_TYPES: readonly LoveRec['type'][] = ['love', 'rec'];

export const LOVE_REC_DIRECTIONS: readonly LoveRec['direction'][] = [
  'given',
  'received',
];

export const LOVE_REC_CATEGORIES: readonly LoveRec['category'][] = [
  'book',
  'film',
  'music',
  'place',
  'other',
];

export const LOVE_REC_STATUSES: readonly LoveRec['status'][] = [
  'new',
  'tried',
  'liked',
];

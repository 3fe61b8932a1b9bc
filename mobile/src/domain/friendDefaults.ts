import type { RecordFields } from '../types/records';
import { DEFAULT_INTERVAL_DAYS } from './intervals';

export const DEFAULT_FRIEND_FIELDS: Omit<
  RecordFields<'friend'>,
  'name' | 'createdDate'
> = {
  phone: null,
  intervalDays: DEFAULT_INTERVAL_DAYS,
  isReachOutEnabled: true,
  showZodiac: false,
  dueDateOverride: null,
  archivedAt: null,
  linkedBirthdayLeadDays: null,
};

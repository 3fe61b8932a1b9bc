import type { NumberSeparators } from '../../platform/device';
import type { Borrowing, Friend, SpecialDate } from '../../types/api';
import type { CalendarDate } from '../calendarDate';
import type { NotificationToggles } from '../notificationToggles';

export interface ReminderInput {
  friends: readonly Friend[];
  /** A formerly shared borrowing outlives its friend. */
  deletedFriendNames: Readonly<Record<string, string | undefined>>;
  lastContactDateByFriendId: Readonly<Record<string, CalendarDate | undefined>>;
  specialDates: readonly SpecialDate[];
  borrowings: readonly Borrowing[];
  remindersPausedUntil: CalendarDate | null;
  toggles: NotificationToggles;
  separators: NumberSeparators;
}

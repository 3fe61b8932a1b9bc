import type { ScheduledNotification } from '../../platform/notifications';
import {
  formatBorrowingParty,
  formatBorrowingSubject,
  isOutstanding,
} from '../borrowings';
import type { ReminderInput } from './reminderInput';
import { getFirstTriggerDate, getTriggerAtMs } from './triggers';

const BORROWING_REMINDER_HOUR = 10;

export function getBorrowingReminders(
  input: ReminderInput,
  now: Date,
): ScheduledNotification[] {
  const firstDate = getFirstTriggerDate(now, BORROWING_REMINDER_HOUR);
  const friendById = new Map(input.friends.map(friend => [friend.id, friend]));

  return input.borrowings.filter(isOutstanding).flatMap(borrowing => {
    const { id, dueDate, direction, friendId } = borrowing;
    const friend = friendById.get(friendId);
    const friendName = friend?.name ?? input.deletedFriendNames[friendId];
    if (!dueDate || dueDate < firstDate || !friendName || friend?.archivedAt) {
      return [];
    }
    return {
      id: `borrowing:${id}:${dueDate}`,
      category: 'borrowings',
      title: `${formatBorrowingSubject(borrowing, input.separators)} is due back today`,
      body: formatBorrowingParty(direction, friendName),
      target: { screen: 'BorrowingEdit', borrowingId: id },
      triggerAtMs: getTriggerAtMs(dueDate, BORROWING_REMINDER_HOUR),
    };
  });
}

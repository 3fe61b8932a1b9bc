import type {
  NotificationTarget,
  ScheduledNotification,
} from '../../platform/notifications';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getLaterDate,
  toMoment,
} from '../calendarDate';
import { compareStrings, groupBy } from '../collections';
import { getNextDueDate, hasReachOuts } from '../dueDates';
import { formatFirstNames } from '../names';
import type { ReminderInput } from './reminderInput';
import {
  CANDIDATE_COUNT,
  getFirstTriggerDate,
  getTriggerAtMs,
} from './triggers';

interface DueFriend {
  id: string;
  name: string;
  /** The due date, or the end of the break if that is later. */
  reminderDate: CalendarDate;
}

const REACH_OUT_HOUR = 10;
// Saturday. With a fixed weekday, no edit can cause two follow-ups in one week.
const FOLLOW_UP_WEEKDAY = 6;
const MIN_DAYS_BEFORE_FOLLOW_UP = 4;

/** Earliest first. The id breaks ties, so that the text does not depend on the order of `friends`. */
function getDueFriends(input: ReminderInput): DueFriend[] {
  return input.friends
    .filter(hasReachOuts)
    .map(friend => {
      const dueDate = getNextDueDate(
        friend,
        input.lastContactDateByFriendId[friend.id] ?? null,
      );
      const resumeDate = input.remindersPausedUntil ?? dueDate;
      const reminderDate = getLaterDate(dueDate, resumeDate);
      return { id: friend.id, name: friend.name, reminderDate };
    })
    .sort(
      (left, right) =>
        compareStrings(left.reminderDate, right.reminderDate) ||
        compareStrings(left.id, right.id),
    );
}

function getFollowUpDates(fromDate: CalendarDate): CalendarDate[] {
  const weekday = toMoment(fromDate).day();
  const dayOffset =
    (FOLLOW_UP_WEEKDAY - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: CANDIDATE_COUNT }, (_, weekIndex) =>
    addDays(fromDate, dayOffset + weekIndex * DAYS_PER_WEEK),
  );
}

function getTarget(friends: readonly DueFriend[]): NotificationTarget {
  const [friend] = friends;
  return friend && friends.length === 1
    ? { screen: 'Friend', friendId: friend.id }
    : { screen: 'Home' };
}

/** One notification covers both the friends due on `date` and that date's follow-up. */
function createReminder(
  date: CalendarDate,
  dueFriends: readonly DueFriend[],
  overdueFriends: readonly DueFriend[],
): ScheduledNotification {
  return {
    id: `reachOut:${date}`,
    category: 'reachOuts',
    title:
      dueFriends.length > 0
        ? `Time to reach out to ${formatFirstNames(dueFriends)}`
        : 'A good day to say hello',
    body:
      overdueFriends.length > 0
        ? `${formatFirstNames(overdueFriends)} would love to hear from you, whenever you’re ready.`
        : 'A quick hello is plenty.',
    target: getTarget(dueFriends.concat(overdueFriends)),
    triggerAtMs: getTriggerAtMs(date, REACH_OUT_HOUR),
  };
}

/** Follow-ups assume that no contact is logged: logging one recomputes the schedule. */
export function getReachOutReminders(
  input: ReminderInput,
  now: Date,
): ScheduledNotification[] {
  const friends = getDueFriends(input);
  const [earliestFriend] = friends;
  if (!earliestFriend) {
    return [];
  }
  const firstDate = getFirstTriggerDate(now, REACH_OUT_HOUR);
  const friendsByDate = groupBy(friends, friend => friend.reminderDate);
  const followUpDates = getFollowUpDates(
    getLaterDate(
      firstDate,
      addDays(earliestFriend.reminderDate, MIN_DAYS_BEFORE_FOLLOW_UP),
    ),
  );

  return Array.from(new Set([...friendsByDate.keys(), ...followUpDates]))
    .filter(date => date >= firstDate)
    .sort()
    .slice(0, CANDIDATE_COUNT)
    .map(date => {
      const overdueFriends = followUpDates.includes(date)
        ? friends.filter(friend => friend.reminderDate < date)
        : [];
      const dueFriends = friendsByDate.get(date) ?? [];
      return createReminder(date, dueFriends, overdueFriends);
    });
}

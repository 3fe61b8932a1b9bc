import type { ScheduledNotification } from '../../platform/notifications';
import { addDays, type CalendarDate, getDateParts } from '../calendarDate';
import { formatMonthDay } from '../dateText';
import {
  getNextOccurrence,
  getOccurrenceInYear,
  getVisibleDates,
  LEAD_DAYS_OPTIONS,
  type Occurrence,
  type VisibleDate,
} from '../specialDates';
import {
  formatOccurrenceSubtitle,
  formatOccurrenceTitle,
} from '../specialDateText';
import type { ReminderInput } from './reminderInput';
import {
  CANDIDATE_COUNT,
  getFirstTriggerDate,
  getTriggerAtMs,
} from './triggers';

export const DATE_REMINDER_HOUR = 9;
const MAX_LEAD_DAYS = Math.max(...LEAD_DAYS_OPTIONS);

/** Every occurrence that can have one of the nearest reminders. `dates` must not be empty. */
function getNearestOccurrences(
  dates: readonly VisibleDate[],
  firstDate: CalendarDate,
): Occurrence[] {
  let occurrences: Occurrence[] = [];
  for (let { year } = getDateParts(firstDate); ; year += 1) {
    occurrences = occurrences.concat(
      dates
        .filter(date => date.year === null || date.year <= year)
        .map(date => getOccurrenceInYear(date, year))
        .filter(({ date }) => date >= firstDate),
    );
    const sortedDates = occurrences.map(({ date }) => date).sort();
    const lastCandidateDate = sortedDates[CANDIDATE_COUNT - 1];
    // A later occurrence can still have an earlier reminder, by up to its lead time.
    const lastDate =
      lastCandidateDate && addDays(lastCandidateDate, MAX_LEAD_DAYS);
    if (lastDate && getDateParts(lastDate).year <= year) {
      return occurrences.filter(({ date }) => date <= lastDate);
    }
  }
}

/** The lead date, or the occurrence's own date when the lead date is earlier than `firstDate`. */
function getFirstReminderDate(
  { date, visibleDate }: Occurrence,
  firstDate: CalendarDate,
): CalendarDate {
  const leadDate = addDays(date, -visibleDate.leadDays);
  return leadDate >= firstDate ? leadDate : date;
}

function createReminder(
  occurrence: Occurrence,
  triggerDate: CalendarDate,
): ScheduledNotification {
  const { visibleDate, date } = occurrence;
  const subtitle = formatOccurrenceSubtitle(occurrence, triggerDate);
  return {
    id: `date:${visibleDate.id}:${triggerDate}`,
    category: 'dates',
    title: formatOccurrenceTitle(occurrence),
    body: `${subtitle}, ${formatMonthDay(getDateParts(date), null)}`,
    target: { screen: 'Friend', friendId: visibleDate.friend.id },
    triggerAtMs: getTriggerAtMs(triggerDate, DATE_REMINDER_HOUR),
  };
}

export function getDateReminders(
  input: ReminderInput,
  now: Date,
): ScheduledNotification[] {
  const dates = getVisibleDates(input.friends, input.specialDates);
  if (dates.length === 0) {
    return [];
  }
  const firstDate = getFirstTriggerDate(now, DATE_REMINDER_HOUR);
  return getNearestOccurrences(dates, firstDate).flatMap(occurrence =>
    Array.from(
      new Set([getFirstReminderDate(occurrence, firstDate), occurrence.date]),
      triggerDate => createReminder(occurrence, triggerDate),
    ),
  );
}

export function getNextReminderDate(
  visibleDate: VisibleDate,
  now: Date,
): CalendarDate {
  const firstDate = getFirstTriggerDate(now, DATE_REMINDER_HOUR);
  return getFirstReminderDate(
    getNextOccurrence(visibleDate, firstDate),
    firstDate,
  );
}

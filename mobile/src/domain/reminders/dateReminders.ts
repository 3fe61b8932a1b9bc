import type { ScheduledNotification } from '../../platform/notifications';
import { addDays, type CalendarDate, getDateParts } from '../calendarDate';
import { formatMonthDay } from '../dateText';
import {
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

const DATE_REMINDER_HOUR = 9;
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
  return getNearestOccurrences(dates, firstDate).flatMap(occurrence => {
    const leadDate = addDays(occurrence.date, -occurrence.visibleDate.leadDays);
    return Array.from(new Set([leadDate, occurrence.date]))
      .filter(triggerDate => triggerDate >= firstDate)
      .map(triggerDate => createReminder(occurrence, triggerDate));
  });
}

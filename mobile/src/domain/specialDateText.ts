import type { LeadDays, SpecialDate } from '../types/api';
import { type CalendarDate, getDaysBetween } from './calendarDate';
import { formatDayOffset } from './dateText';
import { formatLeadingName, getFirstName } from './names';
import { isUnlabelledBirthday, type Occurrence } from './specialDates';
import { formatCount } from './text';

export const DATE_KIND_LABELS: Record<SpecialDate['kind'], string> = {
  birthday: 'Birthday',
  friendiversary: 'Friendiversary',
  other: 'Special date',
};

const LEAD_DAYS_LABELS: Record<LeadDays, string> = {
  0: 'on the day',
  1: '1 day before',
  3: '3 days before',
  7: '1 week before',
  14: '2 weeks before',
};

export function formatLeadDays(leadDays: LeadDays): string {
  return LEAD_DAYS_LABELS[leadDays];
}

/** For a friend's own page: "Birthday · turns 32", "Friendiversary · 10 years", "Name day". */
export function formatOccurrenceLabel({
  visibleDate: { kind, label },
  yearCount,
}: Occurrence): string {
  const name = label || DATE_KIND_LABELS[kind];
  if (yearCount === null) {
    return name;
  }
  return kind === 'birthday'
    ? `${name} · turns ${yearCount}`
    : `${name} · ${formatCount(yearCount, 'year')}`;
}

/** For lists of several friends: "Jun turns 32", "10 years with Sam", "Maya: Name day". */
export function formatOccurrenceTitle(occurrence: Occurrence): string {
  const { visibleDate, yearCount } = occurrence;
  const firstName = formatLeadingName(getFirstName(visibleDate.friend.name));
  if (visibleDate.kind === 'friendiversary') {
    return yearCount === null
      ? `Friendiversary with ${firstName}`
      : `${formatCount(yearCount, 'year')} with ${firstName}`;
  }
  if (isUnlabelledBirthday(visibleDate)) {
    return yearCount === null
      ? `${firstName}’s birthday`
      : `${firstName} turns ${yearCount}`;
  }
  return `${firstName}: ${formatOccurrenceLabel(occurrence)}`;
}

/** "Birthday · in 3 days". */
export function formatOccurrenceSubtitle(
  { visibleDate: { kind, label }, date }: Occurrence,
  today: CalendarDate,
): string {
  // The title shows the label of the other kinds.
  const name = (kind === 'friendiversary' && label) || DATE_KIND_LABELS[kind];
  return `${name} · ${formatDayOffset(getDaysBetween(today, date))}`;
}

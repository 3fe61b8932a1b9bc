import { z } from 'zod';

import {
  getDateParts,
  getDaysInMonth,
  isSupportedYear,
  isValidMonthDay,
} from '../../domain/calendarDate';
import { MONTH_NAMES } from '../../domain/dateText';
import { getFirstName } from '../../domain/names';
import { LEAD_DAYS_OPTIONS } from '../../domain/specialDates';
import { cleanNumericText } from '../../domain/text';
import { selectHasBirthday } from '../../store/dates/dateSelectors';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import type { RootState } from '../../store/store';
import { LIMITS, type SpecialDate } from '../../types/api';
import { DATE_KINDS } from '../../types/enumValues';
import type { RecordFields } from '../../types/records';
import { createFriendIdSchema, shortTextSchema } from '../records/fieldSchemas';

type DateFields = RecordFields<'specialDate'>;

export type DateValues = Omit<DateFields, 'year'> & { yearText: string };

interface DateIssue {
  path: [keyof DateValues];
  message: string;
}

/** Null for a blank text, and NaN for a text that is not four digits. */
function parseYear(yearText: string): number | null {
  const digits = cleanNumericText(yearText);
  if (digits === '') {
    return null;
  }
  return /^\d{4}$/.test(digits) ? Number(digits) : NaN;
}

export function toDateFields({ yearText, ...values }: DateValues): DateFields {
  return { ...values, year: parseYear(yearText) };
}

export function toDateValues(fields: DateFields): DateValues {
  const { friendId, kind, label, month, day, year, leadDays } = fields;
  const yearText = year === null ? '' : String(year);
  return { friendId, kind, label, month, day, yearText, leadDays };
}

/** Null when the month, day and year form a date. */
export function getCalendarIssue(fields: DateFields): DateIssue | null {
  const { month, year } = fields;
  if (!isValidMonthDay(fields, null)) {
    const dayCount = getDaysInMonth(month, null);
    return {
      path: ['day'],
      message: `${MONTH_NAMES[month - 1]} has no more than ${dayCount} days`,
    };
  }
  if (year !== null && !isSupportedYear(year)) {
    return {
      path: ['yearText'],
      message: `Enter all four digits, from ${LIMITS.minYear} to ${LIMITS.maxYear}`,
    };
  }
  if (!isValidMonthDay(fields, year)) {
    return {
      path: ['yearText'],
      message: `${year} has no 29 February`,
    };
  }
  return null;
}

function getBirthdayIssue(
  { friendId, kind, year }: DateFields,
  state: RootState,
  storedDate: SpecialDate | undefined,
): DateIssue | null {
  if (kind !== 'birthday') {
    return null;
  }
  // Two offline devices can each add a birthday, and both must stay editable.
  const isStoredBirthday =
    storedDate?.kind === 'birthday' && storedDate.friendId === friendId;
  if (!isStoredBirthday && selectHasBirthday(state, friendId)) {
    const firstName = getFirstName(selectFriendName(state, friendId));
    return {
      path: ['kind'],
      message: `${firstName} already has a birthday. For someone else’s, choose Other.`,
    };
  }
  if (year !== null && year > getDateParts(selectToday(state)).year) {
    return {
      path: ['yearText'],
      message: 'A year of birth can’t be in the future',
    };
  }
  return null;
}

export function createDateSchema(
  getState: () => RootState,
  storedDate: SpecialDate | undefined,
): z.ZodType<DateValues, DateValues> {
  return z
    .object({
      friendId: createFriendIdSchema(getState, storedDate?.friendId),
      kind: z.enum(DATE_KINDS),
      label: shortTextSchema,
      month: z.number(),
      day: z.number(),
      yearText: z.string(),
      leadDays: z.literal(LEAD_DAYS_OPTIONS),
    })
    .superRefine((values, context) => {
      const fields = toDateFields(values);
      const issues = [
        getCalendarIssue(fields),
        getBirthdayIssue(fields, getState(), storedDate),
      ];
      for (const issue of issues) {
        if (issue) {
          context.addIssue({ code: 'custom', ...issue });
        }
      }
    });
}

import { z } from 'zod';

import { LIMITS } from '../../types/api';
import {
  BORROWING_DIRECTIONS,
  BORROWING_KINDS,
  CONTACT_TYPES,
  DATE_KINDS,
  LOVE_REC_CATEGORIES,
  LOVE_REC_DIRECTIONS,
  LOVE_REC_STATUSES,
  LOVE_REC_TYPES,
} from '../../types/enumValues';
import { isSupportedYear, isValidMonthDay } from '../calendarDate';
import { LEAD_DAYS_OPTIONS } from '../specialDates';

// These schemas output exactly the values that the server accepts, and drop the fields that
// a restore does not read. Each message completes a sentence that starts with the field's name.

// PostgreSQL text cannot store U+0000 or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const YEAR_MESSAGE = `must be in the years ${LIMITS.minYear} to ${LIMITS.maxYear}`;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'has a character that can’t be saved',
    );
}

function hasSupportedYear(isoText: string): boolean {
  return isSupportedYear(Number(isoText.slice(0, 4)));
}

const idSchema = z.uuid('isn’t a valid id').toLowerCase();
const dateSchema = z.iso
  .date('must be a date like 2027-01-31')
  .refine(hasSupportedYear, YEAR_MESSAGE);
// JSON tools rewrite times in other RFC 3339 forms; the server accepts only UTC.
export const dateTimeSchema = z
  .string()
  .overwrite(text => text.replace(' ', 'T'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'must be a time like 2027-01-31T09:00:00Z',
    }),
  )
  .transform(text => new Date(text).toISOString())
  .refine(hasSupportedYear, YEAR_MESSAGE);
const shortTextSchema = createTextSchema(LIMITS.shortTextLength);
const requiredTextSchema = shortTextSchema.regex(/\S/, 'is empty');
const noteSchema = createTextSchema(LIMITS.noteLength);
const leadDaysSchema = z.literal(LEAD_DAYS_OPTIONS);
const childShape = { id: idSchema, friendId: idSchema };

const friendSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  phone: z.e164('must be a number like +442079460958').nullable(),
  intervalDays: z.int().min(LIMITS.minIntervalDays).max(LIMITS.maxIntervalDays),
  showZodiac: z.boolean(),
  createdDate: dateSchema,
  isReachOutEnabled: z.boolean(),
  dueDateOverride: dateSchema.nullable(),
  archivedAt: dateTimeSchema.nullable(),
  linkedBirthdayLeadDays: leadDaysSchema.nullable(),
});

const connectSchema = z.object({
  ...childShape,
  at: dateTimeSchema,
  localDate: dateSchema,
  type: z.enum(CONTACT_TYPES),
  mood: z.int().min(1).max(5).nullable(),
  note: noteSchema,
});

const specialDateSchema = z
  .object({
    ...childShape,
    kind: z.enum(DATE_KINDS),
    label: shortTextSchema,
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: z.int().min(LIMITS.minYear).max(LIMITS.maxYear).nullable(),
    leadDays: leadDaysSchema,
  })
  .refine(date => isValidMonthDay(date, date.year), {
    path: ['day'],
    error: 'doesn’t exist in that month',
  });

const KIND_BY_FIELD = [
  ['amountMinor', 'money'],
  ['currency', 'money'],
  ['itemName', 'item'],
] as const;

const borrowingSchema = z
  .object({
    ...childShape,
    direction: z.enum(BORROWING_DIRECTIONS),
    kind: z.enum(BORROWING_KINDS),
    amountMinor: z.int().min(1).max(LIMITS.maxAmountMinor).nullable(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/, 'must be a code like EUR')
      .nullable(),
    itemName: requiredTextSchema.nullable(),
    note: noteSchema,
    date: dateSchema,
    dueDate: dateSchema.nullable(),
    status: z.enum(['open', 'returned']),
    isIncoming: z.boolean(),
    syncState: z.enum([
      'local',
      'proposed',
      'confirmed',
      'declined',
      'unlinked',
    ]),
  })
  .superRefine((borrowing, context) => {
    for (const [field, kind] of KIND_BY_FIELD) {
      const isRequired = borrowing.kind === kind;
      if (isRequired === (borrowing[field] === null)) {
        const message = isRequired ? 'is missing' : `is only for “${kind}”`;
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  })
  .refine(({ date, dueDate }) => dueDate === null || dueDate >= date, {
    path: ['dueDate'],
    error: 'is earlier than “date”',
  });

const loveRecSchema = z.object({
  ...childShape,
  type: z.enum(LOVE_REC_TYPES),
  about: z.enum(['me', 'friend']),
  title: requiredTextSchema,
  category: z.enum(LOVE_REC_CATEGORIES),
  note: noteSchema,
  direction: z.enum(LOVE_REC_DIRECTIONS),
  status: z.enum(LOVE_REC_STATUSES),
  createdAt: dateTimeSchema,
});

export const RECORD_SCHEMAS = {
  friend: friendSchema,
  deletedFriend: friendSchema.pick({ id: true, name: true }),
  connect: connectSchema,
  specialDate: specialDateSchema,
  borrowing: borrowingSchema,
  loveRec: loveRecSchema,
};

export type ListName = keyof typeof RECORD_SCHEMAS;
export type BackupRecord<Name extends ListName> = z.output<
  (typeof RECORD_SCHEMAS)[Name]
>;

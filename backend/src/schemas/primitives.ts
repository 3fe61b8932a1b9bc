import { z } from 'zod';

import { LIMITS } from './limits.js';

// PostgreSQL text cannot store U+0000 or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const UTC_SUFFIX_PATTERN = /(Z|\+00:00)$/;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain U+0000 or an unpaired surrogate',
    );
}

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= LIMITS.minYear && year <= LIMITS.maxYear;
}

const YEAR_RANGE_MESSAGE = `year must be between ${LIMITS.minYear} and ${LIMITS.maxYear}`;

export const idSchema = z.uuid().toLowerCase();
export const calendarDateSchema = z.iso
  .date()
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(text => UTC_SUFFIX_PATTERN.test(text), 'must end with Z or +00:00')
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const phoneSchema = z.e164();
export const phoneHashSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const shortTextSchema = createTextSchema(LIMITS.shortTextLength);
export const requiredTextSchema = shortTextSchema.regex(
  /\S/,
  'must not be blank',
);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const leadDaysSchema = z.union(
  ([0, 1, 3, 7, 14] as const).map(days => z.literal(days)),
);
export const idParamsSchema = z.object({ id: idSchema });

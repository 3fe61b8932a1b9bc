import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { idSchema, leadDaysSchema, shortTextSchema } from '../primitives.js';
import { liveRecordShape } from './common.js';

// A date without a year is checked against a leap year, so that 29 February is valid.
const LEAP_YEAR = 2000;

function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export const specialDateSchema = z
  .object({
    ...liveRecordShape,
    friendId: idSchema,
    kind: z.enum(['birthday', 'friendiversary', 'other']),
    label: shortTextSchema.default(''),
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
    year: z
      .int()
      .min(LIMITS.minYear)
      .max(LIMITS.maxYear)
      .nullable()
      .default(null),
    leadDays: leadDaysSchema,
  })
  .refine(
    ({ year, month, day }) => day <= getDaysInMonth(year ?? LEAP_YEAR, month),
    { path: ['day'], error: 'day does not exist in this month and year' },
  )
  .meta({ id: 'SpecialDate' });

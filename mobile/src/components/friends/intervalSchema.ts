import { z } from 'zod';

import { LIMITS } from '../../types/api';

const RANGE_MESSAGE = `Pick between ${LIMITS.minIntervalDays} and ${LIMITS.maxIntervalDays} days`;

/** Validates the value of an `IntervalField`. */
export const intervalSchema = z
  .number('Enter a whole number of days')
  .min(LIMITS.minIntervalDays, RANGE_MESSAGE)
  .max(LIMITS.maxIntervalDays, RANGE_MESSAGE);

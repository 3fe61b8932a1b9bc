import { z } from 'zod';

import { LIMITS } from '../limits.js';
import {
  calendarDateSchema,
  dateTimeSchema,
  idSchema,
  leadDaysSchema,
  phoneHashSchema,
  phoneSchema,
  requiredTextSchema,
} from '../primitives.js';
import { liveRecordShape } from './common.js';

export const friendInputSchema = z.object({
  ...liveRecordShape,
  name: requiredTextSchema,
  phone: phoneSchema.nullable().default(null),
  intervalDays: z.int().min(LIMITS.minIntervalDays).max(LIMITS.maxIntervalDays),
  showZodiac: z.boolean().default(false),
  createdDate: calendarDateSchema,
  isReachOutEnabled: z.boolean().default(true),
  dueDateOverride: calendarDateSchema.nullable().default(null),
  archivedAt: dateTimeSchema.nullable().default(null),
  linkedBirthdayLeadDays: leadDaysSchema.nullable().default(null),
});

export const friendSchema = friendInputSchema
  .extend({
    phoneHash: phoneHashSchema.nullable(),
    linkedUserId: idSchema.nullable(),
    linkedBirthday: calendarDateSchema.nullable(),
  })
  .meta({ id: 'Friend' });

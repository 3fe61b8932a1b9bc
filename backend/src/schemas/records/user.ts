import { z } from 'zod';

import {
  calendarDateSchema,
  dateTimeSchema,
  phoneSchema,
  requiredTextSchema,
} from '../primitives.js';
import { liveRecordShape } from './common.js';

export const userSchema = z
  .object({
    ...liveRecordShape,
    phone: phoneSchema,
    displayName: requiredTextSchema
      .nullable()
      .meta({ description: 'null until profile setup is complete.' }),
    birthday: calendarDateSchema.nullable(),
    shareBirthday: z.boolean(),
    isDiscoverable: z.boolean(),
    remindersPausedUntil: calendarDateSchema
      .nullable()
      .meta({ description: 'The date on which reach-out reminders resume.' }),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

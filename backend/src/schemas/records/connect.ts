import { z } from 'zod';

import {
  calendarDateSchema,
  dateTimeSchema,
  idSchema,
  noteSchema,
} from '../primitives.js';
import { liveRecordShape } from './common.js';

export const connectSchema = z
  .object({
    ...liveRecordShape,
    friendId: idSchema,
    at: dateTimeSchema,
    localDate: calendarDateSchema,
    type: z.enum(['call', 'message', 'meet', 'other']),
    mood: z.int().min(1).max(5).nullable().default(null),
    note: noteSchema.default(''),
  })
  .meta({ id: 'Connect' });

export type Connect = z.infer<typeof connectSchema>;

import { z } from 'zod';

import {
  dateTimeSchema,
  idSchema,
  noteSchema,
  requiredTextSchema,
} from '../primitives.js';
import { liveRecordShape, sharingShape } from './common.js';

export const loveRecInputSchema = z.object({
  ...liveRecordShape,
  friendId: idSchema,
  type: z.enum(['love', 'rec']),
  about: z.enum(['me', 'friend']),
  title: requiredTextSchema,
  category: z.enum(['book', 'film', 'music', 'place', 'other']),
  note: noteSchema.default(''),
  direction: z.enum(['given', 'received']),
  status: z.enum(['new', 'tried', 'liked']),
  sharedWithUserId: idSchema.nullable().default(null),
  createdAt: dateTimeSchema,
});

export const loveRecSchema = loveRecInputSchema.extend(sharingShape).meta({
  id: 'LoveRec',
  description:
    'Sharing needs no confirmation: both copies of a shared record have syncState confirmed.',
});

export type LoveRec = z.infer<typeof loveRecSchema>;

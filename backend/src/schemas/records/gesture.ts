import { z } from 'zod';

import { dateTimeSchema, idSchema } from '../primitives.js';
import { liveRecordShape } from './common.js';

export const gestureKindSchema = z
  .enum(['hug', 'love_surge', 'thinking_of_you'])
  .meta({ id: 'GestureKind' });

export const gestureSchema = z
  .object({
    ...liveRecordShape,
    fromUserId: idSchema,
    toUserId: idSchema,
    friendId: idSchema.meta({
      description: "The recipient's friend record of the sender.",
    }),
    kind: gestureKindSchema,
    sentAt: dateTimeSchema,
  })
  .meta({ id: 'Gesture', description: 'Only the recipient pulls a gesture.' });

import { z } from 'zod';

import {
  dateTimeSchema,
  idSchema,
  phoneSchema,
  shortTextSchema,
} from '../primitives.js';
import { liveRecordShape } from './common.js';

export const linkRequestSchema = z
  .object({
    ...liveRecordShape,
    fromUserId: idSchema,
    toUserId: idSchema,
    fromFriendId: idSchema
      .nullable()
      .meta({ description: "Set only on the sender's copy." }),
    fromDisplayName: shortTextSchema,
    fromPhone: phoneSchema,
    status: z.enum(['pending', 'accepted', 'declined']).meta({
      description: "The sender's copy stays pending after a decline or block.",
    }),
    createdAt: dateTimeSchema,
    expiresAt: dateTimeSchema,
  })
  .meta({
    id: 'LinkRequest',
    description: 'Sender and recipient each own a copy with the same id.',
  });

export type LinkRequest = z.infer<typeof linkRequestSchema>;

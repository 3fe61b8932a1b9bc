import { z } from 'zod';

import { dateTimeSchema, idSchema, shortTextSchema } from '../primitives.js';
import { borrowingTermsSchema } from './borrowing.js';
import { liveRecordShape } from './common.js';

export const inboxNotificationSchema = z
  .object({
    ...liveRecordShape,
    kind: z.enum([
      'link_accepted',
      'borrowing_confirmed',
      'borrowing_declined',
      'borrowing_edited',
      'borrowing_returned',
      'borrowing_reopened',
      'borrowing_deleted',
      'love_rec_shared',
    ]),
    fromUserId: idSchema,
    friendId: idSchema.meta({
      description: "The recipient's friend record of the member who acted.",
    }),
    recordId: idSchema.nullable().meta({
      description: "The recipient's copy of the borrowing or loveRec.",
    }),
    title: shortTextSchema
      .nullable()
      .meta({ description: 'Set for love_rec_shared.' }),
    terms: z.union([borrowingTermsSchema, z.null()]),
    previousTerms: z.union([borrowingTermsSchema, z.null()]),
    createdAt: dateTimeSchema,
  })
  .meta({
    id: 'InboxNotification',
    description:
      "terms is set for every borrowing kind and previousTerms for borrowing_edited, both from the recipient's side.",
  });

export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

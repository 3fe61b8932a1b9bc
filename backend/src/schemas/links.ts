import { z } from 'zod';

import { calendarDateSchema, dateTimeSchema, idSchema } from './primitives.js';

export const linkCreationSchema = z
  .object({
    friendId: idSchema,
    shouldUnblock: z.boolean().optional().meta({
      description:
        "Lifts the caller's block of that member. Without it, a request to a blocked member fails with member_blocked.",
    }),
  })
  .meta({ id: 'LinkCreation' });

export const linkAcceptanceSchema = z
  .object({
    friendId: idSchema.optional(),
    localDate: calendarDateSchema.optional().meta({
      description:
        "The recipient's calendar date, used as createdDate of a new friend record. Default: the UTC date.",
    }),
  })
  .meta({ id: 'LinkAcceptance' });

export const blockCreationSchema = z
  .object({
    userId: idSchema.meta({
      description: 'A linked friend, or the sender of a link request.',
    }),
  })
  .meta({ id: 'BlockCreation' });

export const blockSchema = z
  .object({
    userId: idSchema,
    displayName: z
      .string()
      .meta({ description: 'The name that the caller knew when blocking.' }),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Block' });

export const blockListSchema = z
  .object({ blocks: z.array(blockSchema) })
  .meta({ id: 'BlockList' });

export type LinkCreation = z.infer<typeof linkCreationSchema>;
export type LinkAcceptance = z.infer<typeof linkAcceptanceSchema>;
export type Block = z.infer<typeof blockSchema>;

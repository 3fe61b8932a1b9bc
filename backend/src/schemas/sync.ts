import { z } from 'zod';

import { errorBodySchema } from './errors.js';
import { LIMITS } from './limits.js';
import { dateTimeSchema } from './primitives.js';
import { borrowingInputSchema, borrowingSchema } from './records/borrowing.js';
import { tombstoneSchema } from './records/common.js';
import { connectSchema } from './records/connect.js';
import { friendInputSchema, friendSchema } from './records/friend.js';
import { gestureSchema } from './records/gesture.js';
import { inboxNotificationSchema } from './records/inboxNotification.js';
import { linkRequestSchema } from './records/linkRequest.js';
import { loveRecInputSchema, loveRecSchema } from './records/loveRec.js';
import { specialDateSchema } from './records/specialDate.js';
import { userSchema } from './records/user.js';

/** What a client may push, by entity. */
export const INPUT_SCHEMAS = {
  friend: friendInputSchema,
  connect: connectSchema,
  specialDate: specialDateSchema,
  borrowing: borrowingInputSchema,
  loveRec: loveRecInputSchema,
} as const;

/** What a client pulls, by entity. */
export const RECORD_SCHEMAS = {
  user: userSchema,
  friend: friendSchema,
  connect: connectSchema,
  specialDate: specialDateSchema,
  borrowing: borrowingSchema,
  loveRec: loveRecSchema,
  linkRequest: linkRequestSchema,
  gesture: gestureSchema,
  inboxNotification: inboxNotificationSchema,
} as const;

export type WritableEntity = keyof typeof INPUT_SCHEMAS;
export type Entity = keyof typeof RECORD_SCHEMAS;

function createChangeSchema(
  schemasByEntity: Record<string, z.ZodType>,
  extraShape: z.ZodRawShape = {},
): z.ZodType {
  return z.union(
    Object.entries(schemasByEntity).map(([entity, recordSchema]) =>
      z.object({
        entity: z.literal(entity),
        record: z.union([recordSchema, tombstoneSchema]),
        ...extraShape,
      }),
    ),
  );
}

export const changedFieldsSchema = z
  .array(z.string())
  .optional()
  .meta({ description: 'The fields that the edit changed. Default: all.' });

/** Each change is validated separately, so that an invalid change blocks no other. */
export const pushEnvelopeSchema = z.object({
  changes: z.array(z.unknown()).max(LIMITS.pushChangeCount),
});

export const pushRequestSchema = z
  .object({
    changes: z
      .array(
        createChangeSchema(INPUT_SCHEMAS, {
          changedFields: changedFieldsSchema,
        }).meta({ id: 'PushChange' }),
      )
      .max(LIMITS.pushChangeCount),
  })
  .meta({ id: 'PushRequest' });

export const pushResultSchema = z
  .object({
    id: z
      .string()
      .nullable()
      .meta({ description: 'null when the change has no string id.' }),
    outcome: z.enum(['applied', 'superseded', 'rejected']),
    record: z
      .union([
        friendSchema,
        connectSchema,
        specialDateSchema,
        borrowingSchema,
        loveRecSchema,
        tombstoneSchema,
      ])
      .optional(),
    error: errorBodySchema.optional(),
  })
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({ results: z.array(pushResultSchema), serverTime: dateTimeSchema })
  .meta({ id: 'PushResponse' });

const cursorSchema = z.string().regex(/^[0-9]{1,18}$/);

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.pullPageSize)
    .default(LIMITS.pullPageSize),
});

export const pullResponseSchema = z
  .object({
    changes: z.array(
      createChangeSchema(RECORD_SCHEMAS).meta({ id: 'PulledChange' }),
    ),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    serverTime: dateTimeSchema,
  })
  .meta({ id: 'PullResponse' });

export type PushResult = z.infer<typeof pushResultSchema>;

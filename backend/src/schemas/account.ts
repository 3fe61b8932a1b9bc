import { z } from 'zod';

import { codeSchema } from './auth.js';
import {
  dateTimeSchema,
  idSchema,
  phoneSchema,
  requiredTextSchema,
} from './primitives.js';
import { userSchema } from './records/user.js';

export const accountUpdateSchema = userSchema
  .pick({
    birthday: true,
    shareBirthday: true,
    isDiscoverable: true,
    remindersPausedUntil: true,
  })
  .extend({ displayName: requiredTextSchema.trim() })
  .partial()
  .meta({ id: 'AccountUpdate' });

export const pushTokenRequestSchema = z
  .object({ pushToken: z.string().regex(/^[\x21-\x7e]{1,512}$/) })
  .meta({ id: 'PushTokenRequest' });

export const phoneChangeRequestSchema = z
  .object({ phone: phoneSchema, code: codeSchema })
  .meta({ id: 'PhoneChangeRequest' });

export const accountDeletionRequestSchema = z
  .object({ code: codeSchema })
  .meta({ id: 'AccountDeletionRequest' });

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: dateTimeSchema,
    lastUsedAt: dateTimeSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Session' });

export const sessionListSchema = z
  .object({ sessions: z.array(sessionSchema) })
  .meta({ id: 'SessionList' });

export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
export type SessionSummary = z.infer<typeof sessionSchema>;

import { z } from 'zod';

import { LIMITS } from './limits.js';
import { phoneSchema, requiredTextSchema } from './primitives.js';
import { userSchema } from './records/user.js';

export const codeSchema = z
  .string()
  .regex(new RegExp(`^[0-9]{${LIMITS.codeLength}}$`));

export const codeRequestSchema = z
  .object({ phone: phoneSchema })
  .meta({ id: 'CodeRequest' });

export const codeResponseSchema = z
  .object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() })
  .meta({ id: 'CodeResponse' });

export const verifyRequestSchema = z
  .object({
    phone: phoneSchema,
    code: codeSchema,
    deviceName: requiredTextSchema,
  })
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .object({ sessionToken: z.string(), user: userSchema })
  .meta({ id: 'VerifyResponse' });

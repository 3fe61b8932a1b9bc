import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'validation_failed',
    'payload_too_large',
    'unauthorized',
    'not_found',
    'rate_limited',
    'service_unavailable',
    'internal_error',
    'wrong_code',
    'code_expired',
    'too_many_attempts',
    'country_not_supported',
    'sms_unavailable',
    'phone_in_use',
    'clock_skew',
    'friend_deleted',
    'friend_not_found',
    'field_not_writable',
    'account_limit_reached',
    'discovery_limit_reached',
    'gesture_limit_reached',
    'already_linked',
    'member_blocked',
    'not_linked',
    'not_pending',
    'version_conflict',
  ])
  .meta({ id: 'ErrorCode' });

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    details: z
      .array(z.object({ field: z.string(), reason: z.string() }))
      .optional(),
    remainingAttempts: z
      .int()
      .optional()
      .meta({ description: 'Set when code is wrong_code.' }),
  })
  .meta({ id: 'ErrorBody' });

export const errorResponseSchema = z
  .object({ error: errorBodySchema })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;

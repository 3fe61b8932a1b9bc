import type { z } from 'zod';

import type { ErrorBody, ErrorCode } from '../schemas/errors.js';
import { SECOND_MS } from './clock.js';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  validation_failed: 400,
  wrong_code: 400,
  code_expired: 400,
  too_many_attempts: 400,
  country_not_supported: 400,
  clock_skew: 400,
  field_not_writable: 400,
  unauthorized: 401,
  not_found: 404,
  friend_not_found: 404,
  phone_in_use: 409,
  friend_deleted: 409,
  account_limit_reached: 409,
  already_linked: 409,
  member_blocked: 409,
  not_linked: 409,
  not_pending: 409,
  version_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  discovery_limit_reached: 429,
  gesture_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
  sms_unavailable: 503,
};

const MAX_DETAIL_COUNT = 20;

interface ApiErrorOptions extends Pick<
  ErrorBody,
  'details' | 'remainingAttempts'
> {
  retryAfterMs?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    { retryAfterMs, ...bodyFields }: ApiErrorOptions = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message, ...bodyFields };
    this.retryAfterSeconds =
      retryAfterMs === undefined
        ? undefined
        : Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
  }
}

export function createFieldError(
  code: ErrorCode,
  field: string,
  reason: string,
): ApiError {
  return new ApiError(code, `${field}: ${reason}`, {
    details: [{ field, reason }],
  });
}

/** `rootField` names the value itself, for an issue that has no path. */
export function createValidationError(
  error: z.ZodError,
  rootField: string,
): ApiError {
  const details = error.issues.slice(0, MAX_DETAIL_COUNT).map(issue => ({
    field: issue.path.join('.') || rootField,
    reason: issue.message,
  }));
  const message = details
    .map(({ field, reason }) => `${field}: ${reason}`)
    .join('; ');
  return new ApiError('validation_failed', message, { details });
}

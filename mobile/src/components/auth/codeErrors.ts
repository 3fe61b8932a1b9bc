import { ApiError, getErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { formatCount } from '../../domain/text';
import type { ErrorCode } from '../../types/api';

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries. Ask for a new code.',
  country_not_supported: 'We can’t send texts to that country yet',
  sms_unavailable: 'We couldn’t send the text. Try again.',
  phone_in_use: 'Another account uses that number',
  validation_failed: 'Check that number and try again',
};

/** The last wrong attempt has the same effect as `too_many_attempts`. */
function getEffectiveErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError && error.remainingAttempts === 0
    ? 'too_many_attempts'
    : getErrorCode(error);
}

/** Returns true when no further attempt can succeed without a new code. */
export function needsNewCode(error: unknown): boolean {
  const errorCode = getEffectiveErrorCode(error);
  return errorCode === 'code_expired' || errorCode === 'too_many_attempts';
}

/** Returns the member's text for a failure to send or to verify a code. */
export function getCodeErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.remainingAttempts) {
    return `That code isn’t right. ${formatCount(error.remainingAttempts, 'try', 'tries')} left.`;
  }
  const errorCode = getEffectiveErrorCode(error);
  return (
    (errorCode && MESSAGE_BY_ERROR_CODE[errorCode]) ?? getErrorMessage(error)
  );
}

import { ApiError, getErrorCode } from '../../api/ApiError';
import {
  getErrorMessage,
  type MessageByErrorCode,
} from '../../api/errorMessages';
import { formatCount } from '../../domain/text';

const NO_ATTEMPTS_MESSAGE = 'Too many wrong tries. Ask for a new code.';

const MESSAGE_BY_ERROR_CODE: MessageByErrorCode = {
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: NO_ATTEMPTS_MESSAGE,
  country_not_supported: 'We can’t send texts to that country yet',
  sms_unavailable: 'We couldn’t send the text. Try again.',
  phone_in_use: 'Another account uses that number',
  validation_failed: 'Check that number and try again',
};

/** The last wrong attempt has code `wrong_code`, and the same effect as `too_many_attempts`. */
function isLastAttemptUsed(error: unknown): boolean {
  return error instanceof ApiError && error.remainingAttempts === 0;
}

/** Returns true when no further attempt can succeed without a new code. */
export function needsNewCode(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return (
    isLastAttemptUsed(error) ||
    errorCode === 'code_expired' ||
    errorCode === 'too_many_attempts'
  );
}

/** Returns the member's text for a failure to send or to verify a code. */
export function getCodeErrorMessage(error: unknown): string {
  if (isLastAttemptUsed(error)) {
    return NO_ATTEMPTS_MESSAGE;
  }
  if (error instanceof ApiError && error.remainingAttempts) {
    return `That code isn’t right. ${formatCount(error.remainingAttempts, 'try', 'tries')} left.`;
  }
  return getErrorMessage(error, MESSAGE_BY_ERROR_CODE);
}

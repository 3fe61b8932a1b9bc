import { formatCount } from '../domain/text';
import type { ErrorCode } from '../types/api';
import { ApiError } from './ApiError';

export type MessageByErrorCode = Partial<Record<ErrorCode, string>>;

export const OFFLINE_MESSAGE = 'Needs a connection';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** "1 minute", "3 hours". Rounds up, so that a retry at that time succeeds. */
function formatWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Returns the member's text for a failed call. `messageByCode` holds the texts of a feature's own error codes. */
export function getErrorMessage(
  error: unknown,
  messageByCode: MessageByErrorCode = {},
): string {
  if (error instanceof ApiError) {
    const codeMessage = error.code && messageByCode[error.code];
    if (codeMessage) {
      return codeMessage;
    }
    if (error.kind === 'offline') {
      return OFFLINE_MESSAGE;
    }
    if (error.kind === 'unreachable') {
      return 'Can’t reach Fondly right now. Try again.';
    }
    if (error.kind === 'timeout') {
      return 'That took too long. Try again.';
    }
    if (error.code === 'rate_limited') {
      return `Too many tries. Try again in ${formatWait(error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS)}.`;
    }
  }
  return 'Something went wrong. Try again.';
}

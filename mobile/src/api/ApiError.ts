import type { ErrorBody, ErrorCode } from '../types/api';

/**
 * - `offline`: the device has no connection, so no request was sent.
 * - `unreachable`: the device has a connection, but no response of the server arrived.
 * - `timeout`: the server, or a gateway in front of it, did not answer in time.
 * - `response`: the server answered with an error; see `status` and `code`.
 * - `noSession`: the session ended first, or the keychain is locked.
 */
export type ApiErrorKind =
  'offline' | 'unreachable' | 'timeout' | 'response' | 'noSession';

interface ErrorResponse {
  status: number;
  /** Missing when a proxy answered in place of the server. */
  body?: ErrorBody;
  retryAfterSeconds?: number;
}

/** Holds no request body, token or server message, so it is safe to report. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: ErrorCode | null;
  readonly details: NonNullable<ErrorBody['details']>;
  readonly retryAfterSeconds: number | null;
  readonly remainingAttempts: number | null;

  constructor(kind: ApiErrorKind, response?: ErrorResponse) {
    const status = response?.status ?? null;
    const code = response?.body?.code ?? null;
    super(`API request failed: kind ${kind}, status ${status}, code ${code}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.details = response?.body?.details ?? [];
    this.retryAfterSeconds = response?.retryAfterSeconds ?? null;
    this.remainingAttempts = response?.body?.remainingAttempts ?? null;
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

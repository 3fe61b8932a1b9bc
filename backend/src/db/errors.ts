import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE: connection exception, too many connections, shutdown or startup,
// and a database that is missing or refuses connections.
const UNAVAILABLE_SQL_STATE_PATTERN = /^(08|53300|57P0|3D000|55000)/;
// pg gives its own connection errors no code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** Returns the driver's error: Drizzle's wrapper holds the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQL_STATE_PATTERN.test(cause.code ?? '');
  }
  return (
    cause instanceof Error &&
    (CONNECTION_MESSAGE_PATTERN.test(cause.message) ||
      ('code' in cause && NETWORK_ERROR_CODES.has(String(cause.code))))
  );
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === '23505';
}

import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

import { unwrapQueryError } from '../db/errors.js';

/** Copies only the properties that cannot hold a phone number, note, code or token. */
export function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(error instanceof Error && cause instanceof Error)) {
    return { type: typeof cause };
  }
  // A stack starts with the message, which is cut off here.
  const stackFrames = error.message
    ? error.stack?.split(error.message).at(-1)
    : error.stack;
  // PostgreSQL quotes row values in `message` and `detail`.
  if (cause instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = cause;
    const type = 'DatabaseError';
    return { type, code, table, column, constraint, routine, stackFrames };
  }
  return { type: cause.name, message: cause.message, stackFrames };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

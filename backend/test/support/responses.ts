import type { Response } from 'supertest';
import { expect } from 'vitest';

import type { ErrorCode } from '../../src/schemas/errors.js';

export function expectError(
  response: Response,
  status: number,
  code: ErrorCode,
  field?: string,
) {
  expect({ status: response.status, error: response.body.error }).toMatchObject(
    {
      status,
      error: { code, ...(field && { details: [{ field }] }) },
    },
  );
}

/** Sends `count` requests at once, and counts the responses by error code, or as `ok`. */
export async function countConcurrentOutcomes(
  count: number,
  sendRequest: (index: number) => PromiseLike<Response>,
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const counts: Record<string, number> = {};
  for (const { body } of responses) {
    const outcome: string = body.error?.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

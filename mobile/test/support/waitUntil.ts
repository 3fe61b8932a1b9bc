import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 5;

/** Polls in real time, also under Jest's fake timers. */
export async function waitUntil(
  predicate: () => boolean | Promise<boolean>,
): Promise<void> {
  for (let waitedMs = 0; !(await predicate()); waitedMs += POLL_INTERVAL_MS) {
    if (waitedMs > TIMEOUT_MS) {
      throw new Error(`${predicate} was still false after ${TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

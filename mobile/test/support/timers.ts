const MIN_LONG_DELAY_MS = 500;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

type Timer = ReturnType<typeof setTimeout>;

const { setTimeout: setRealTimeout, clearTimeout: clearRealTimeout } =
  globalThis;
const longTimers = new Map<Timer, { run: () => void; remainingMs: number }>();

function setSuspendedTimeout(run: () => void, delayMs = 0): Timer {
  if (delayMs < MIN_LONG_DELAY_MS) {
    return setRealTimeout(run, delayMs);
  }
  const timer = setRealTimeout(run, MAX_TIMER_DELAY_MS);
  longTimers.set(timer, { run, remainingMs: delayMs });
  return timer;
}

function clearSuspendedTimeout(timer: Timer): void {
  longTimers.delete(timer);
  clearRealTimeout(timer);
}

/**
 * Stops real time for timeouts of 500 ms or more, so that no toast hides and no request times out
 * or is retried on a slow machine. Jest's fake timers do not fit: under them `waitFor` advances
 * the time without waiting for the server.
 */
export function suspendLongTimers(): void {
  Object.assign(globalThis, {
    setTimeout: (
      callback: (...values: unknown[]) => void,
      delayMs?: number,
      ...values: unknown[]
    ) => setSuspendedTimeout(() => callback(...values), delayMs),
    clearTimeout: clearSuspendedTimeout,
  });
}

/** Runs the suspended timeouts that expire within `durationMs`. */
export function advanceLongTimers(durationMs: number): void {
  for (const [timer, longTimer] of [...longTimers]) {
    longTimer.remainingMs -= durationMs;
    if (longTimer.remainingMs <= 0 && longTimers.has(timer)) {
      clearSuspendedTimeout(timer);
      longTimer.run();
    }
  }
}

export function discardLongTimers(): void {
  [...longTimers.keys()].forEach(clearSuspendedTimeout);
}

/** Installs Jest's fake timers, except those that real sockets depend on. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

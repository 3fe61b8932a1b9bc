import { useEffect, useReducer } from 'react';

import { usePlatform } from '../../store/hooks';

const SECOND_MS = 1_000;

/** Returns the whole seconds until `endMs`. It reads the clock, because timers pause in the background. */
export function useCountdown(endMs: number): number {
  const { clock } = usePlatform();
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  const remainingSeconds = Math.max(
    0,
    Math.ceil((endMs - clock.getNow().getTime()) / SECOND_MS),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(rerender, SECOND_MS);
      return () => clearInterval(interval);
    }
  }, [isRunning]);

  return remainingSeconds;
}

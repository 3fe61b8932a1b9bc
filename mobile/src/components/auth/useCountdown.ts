import { useEffect, useReducer } from 'react';

import { usePlatform } from '../../hooks/usePlatform';

const MS_PER_SECOND = 1_000;

/** Returns the whole seconds until `endMs`. It reads the clock, because timers pause in the background. */
export function useCountdown(endMs: number): number {
  const { clock } = usePlatform();
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  const remainingSeconds = Math.max(
    0,
    Math.ceil((endMs - clock.getNow().getTime()) / MS_PER_SECOND),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(forceRender, MS_PER_SECOND);
      return () => clearInterval(interval);
    }
  }, [isRunning]);

  return remainingSeconds;
}

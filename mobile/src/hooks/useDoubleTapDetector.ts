import { useCallback, useRef } from 'react';

import { usePlatform } from './usePlatform';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function to call on each press, which returns true for the second tap of a double tap.
 * `useAsyncPress` does not ignore that tap when the action ends between the two.
 */
export function useDoubleTapDetector(): () => boolean {
  const { clock } = usePlatform();
  const firstTapAtMsRef = useRef(0);

  return useCallback(() => {
    const nowMs = clock.getNow().getTime();
    // The absolute value covers a clock that was set back.
    if (Math.abs(nowMs - firstTapAtMsRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return true;
    }
    firstTapAtMsRef.current = nowMs;
    return false;
  }, [clock]);
}

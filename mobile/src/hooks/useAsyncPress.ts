import { useRef, useState } from 'react';

interface AsyncPress {
  isPending: boolean;
  handlePress: () => Promise<void>;
}

/** Ignores presses while a promise returned by `onPress` is pending. */
export function useAsyncPress(onPress: () => unknown): AsyncPress {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}

import { useCallback, useState } from 'react';

interface SheetTarget<Target> {
  /** null until the sheet first opens. It remains after closing, for the exit animation. */
  target: Target | null;
  isVisible: boolean;
  openSheet: (target: Target) => void;
  closeSheet: () => void;
}

/** The state of one sheet that several rows open, each for its own record. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openSheet = useCallback((nextTarget: Target) => {
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);
  const closeSheet = useCallback(() => setIsVisible(false), []);

  return { target, isVisible, openSheet, closeSheet };
}

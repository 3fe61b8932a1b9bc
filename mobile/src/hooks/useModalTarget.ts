import { useCallback, useState } from 'react';

interface ModalTarget<Target> {
  /** null until the modal first opens. It remains after closing, for the exit animation. */
  target: Target | null;
  isVisible: boolean;
  openModal: (target: Target) => void;
  closeModal: () => void;
}

/** The state of one sheet or dialog that several rows open, each for its own record. */
export function useModalTarget<Target>(): ModalTarget<Target> {
  const [target, setTarget] = useState<Target | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openModal = useCallback((nextTarget: Target) => {
    setTarget(nextTarget);
    setIsVisible(true);
  }, []);
  const closeModal = useCallback(() => setIsVisible(false), []);

  return { target, isVisible, openModal, closeModal };
}

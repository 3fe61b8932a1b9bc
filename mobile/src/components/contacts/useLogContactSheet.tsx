import type { ReactNode } from 'react';

import { useModalTarget } from '../../hooks/useModalTarget';
import LogContactSheet from './LogContactSheet';
import type { ContactTarget } from './useContactForm';

interface LogContactSheetControl {
  openLogSheet: (target: ContactTarget) => void;
  logSheet: ReactNode;
}

export function useLogContactSheet(): LogContactSheetControl {
  const { target, isVisible, openModal, closeModal } =
    useModalTarget<ContactTarget>();

  return {
    openLogSheet: openModal,
    logSheet: target && (
      <LogContactSheet {...target} isVisible={isVisible} onClose={closeModal} />
    ),
  };
}

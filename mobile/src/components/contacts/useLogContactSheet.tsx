import type { ReactNode } from 'react';

import { useSheetTarget } from '../../hooks/useSheetTarget';
import LogContactSheet from './LogContactSheet';
import type { ContactTarget } from './useContactForm';

interface LogContactSheetControl {
  openLogSheet: (target: ContactTarget) => void;
  logSheet: ReactNode;
}

export function useLogContactSheet(): LogContactSheetControl {
  const { target, isVisible, openSheet, closeSheet } =
    useSheetTarget<ContactTarget>();

  return {
    openLogSheet: openSheet,
    logSheet: target && (
      <LogContactSheet {...target} isVisible={isVisible} onClose={closeSheet} />
    ),
  };
}

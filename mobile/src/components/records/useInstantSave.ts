import { useState } from 'react';

import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { SAVE_FAILED_MESSAGE } from './useSaveEdit';

interface InstantSave {
  /** Never rejects: a failure sets `errorMessage`. */
  saveEdit: (edit: AppThunk) => Promise<void>;
  errorMessage: string | null;
}

/** For a field that saves on change and shows its own error. `operation` names a failure in the crash report. */
export function useInstantSave(operation: string): InstantSave {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveEdit(edit: AppThunk): Promise<void> {
    setErrorMessage(null);
    try {
      await dispatch(edit);
    } catch (error) {
      crashReporter.reportError(error, operation);
      setErrorMessage(SAVE_FAILED_MESSAGE);
    }
  }

  return { saveEdit, errorMessage };
}

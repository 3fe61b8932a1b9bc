import { useCallback } from 'react';

import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { showErrorToast, showToast } from '../common/showToast';
import type { Action } from '../common/types';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Try again.';

interface EditToasts {
  /** Without it, a success shows no toast. */
  successMessage?: string;
  successActions?: readonly Action[];
  failureMessage?: string;
}

/** Never rejects. */
type SaveEdit = (edit: AppThunk, toasts?: EditToasts) => Promise<void>;

/** Dispatches a local edit and shows its outcome in a toast. `operation` names a failure in the crash report. */
export function useSaveEdit(operation: string): SaveEdit {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();

  return useCallback(
    async (edit, toasts = {}) => {
      try {
        await dispatch(edit);
      } catch (error) {
        crashReporter.reportError(error, operation);
        showErrorToast(toasts.failureMessage ?? SAVE_FAILED_MESSAGE);
        return;
      }
      if (toasts.successMessage) {
        showToast(toasts.successMessage, toasts.successActions);
      }
    },
    [crashReporter, dispatch, operation],
  );
}

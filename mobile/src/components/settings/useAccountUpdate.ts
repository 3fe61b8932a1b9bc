import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useAppDispatch } from '../../store/hooks';
import { updateAccount } from '../../store/session/sessionThunks';
import type { AccountUpdate } from '../../types/api';
import { showErrorToast, showToast } from '../common/showToast';

interface AccountUpdater {
  /** The update that awaits the server's response, or null. */
  pendingUpdate: AccountUpdate | null;
  /** Never rejects: a failure is shown as a toast. */
  saveUpdate: (update: AccountUpdate, successMessage?: string) => Promise<void>;
}

export function useAccountUpdate(): AccountUpdater {
  const dispatch = useAppDispatch();
  const [pendingUpdate, setPendingUpdate] = useState<AccountUpdate | null>(
    null,
  );

  async function saveUpdate(
    update: AccountUpdate,
    successMessage?: string,
  ): Promise<void> {
    setPendingUpdate(update);
    try {
      await dispatch(updateAccount(update));
      if (successMessage) {
        showToast(successMessage);
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setPendingUpdate(null);
    }
  }

  return { pendingUpdate, saveUpdate };
}

import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useAppDispatch } from '../../store/hooks';
import { revokeSession } from '../../store/session/deviceSessionThunks';
import type { Session } from '../../types/api';
import ConfirmDialog from '../common/ConfirmDialog';
import { showToast } from '../common/showToast';

interface RevokeSessionDialogProps {
  session: Session;
  isVisible: boolean;
  onRevoked: () => void;
  onClose: () => void;
}

export default function RevokeSessionDialog({
  session,
  isVisible,
  onRevoked,
  onClose,
}: RevokeSessionDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleClose(): void {
    setErrorMessage(null);
    onClose();
  }

  async function handleConfirm(): Promise<void> {
    try {
      await dispatch(revokeSession(session.id));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    handleClose();
    onRevoked();
    showToast('That device is signed out');
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Sign out ${session.deviceName}?`}
      message="It loses access now. Your friends and notes are removed from it when it next connects."
      confirmLabel="Sign it out"
      isDestructive
      error={errorMessage}
      onConfirm={handleConfirm}
      onCancel={handleClose}
    />
  );
}

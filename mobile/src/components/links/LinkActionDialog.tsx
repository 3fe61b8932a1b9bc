import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import ConfirmDialog from '../common/ConfirmDialog';
import type { LinkConfirmation } from './linkConfirmations';
import { runLinkAction } from './runLinkAction';

interface LinkActionDialogProps {
  confirmation: LinkConfirmation;
  isVisible: boolean;
  onClose: () => void;
}

export default function LinkActionDialog({
  confirmation: { thunk, successMessage, ...texts },
  isVisible,
  onClose,
}: LinkActionDialogProps): ReactElement {
  const dispatch = useAppDispatch();

  async function handleConfirm(): Promise<void> {
    await runLinkAction(async () => {
      await dispatch(thunk);
      return successMessage;
    });
    onClose();
  }

  return (
    <ConfirmDialog
      {...texts}
      isVisible={isVisible}
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

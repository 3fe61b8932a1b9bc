import type { ReactElement } from 'react';
import ConfirmDialog from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export default function DiscardDialog({
  isVisible,
  onDiscard,
  onCancel,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import {
  getSharingState,
  type SharingState,
} from '../../domain/borrowingSharing';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { deleteRecord } from '../../store/records/recordThunks';
import type { Borrowing } from '../../types/api';
import ConfirmDialog from '../common/ConfirmDialog';
import IconButton from '../common/IconButton';
import { showErrorToast, showToast } from '../common/showToast';
import { useFirstName } from './useFirstName';

interface DeleteBorrowingButtonProps {
  borrowing: Borrowing;
  /** Called before the deletion, so that the screen never shows its record as deleted elsewhere. */
  onConfirmed: () => void;
}

function getConsequence(sharingState: SharingState, name: string): string {
  switch (sharingState) {
    case 'proposed':
      return `It leaves ${name}’s Inbox and your list. This can’t be undone.`;
    case 'confirmed':
      return `Only your copy goes. ${name} keeps theirs, marked unlinked, and gets a notification.`;
    default:
      return 'It’s only on your list, so nobody is notified. This can’t be undone.';
  }
}

export default function DeleteBorrowingButton({
  borrowing,
  onConfirmed,
}: DeleteBorrowingButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const firstName = useFirstName(borrowing.friendId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const sharingState = getSharingState(borrowing);
  const isProposal = sharingState === 'proposed';
  const verb = isProposal ? 'Withdraw' : 'Delete';

  async function deleteBorrowing(): Promise<void> {
    setIsDialogVisible(false);
    onConfirmed();
    try {
      await dispatch(deleteRecord('borrowing', borrowing.id));
      showToast(isProposal ? 'Borrowing withdrawn' : 'Borrowing deleted');
    } catch (error) {
      crashReporter.reportError(error, 'deleteBorrowing');
      showErrorToast('Couldn’t delete that. Try again.');
    }
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={`${verb} borrowing`}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={`${verb} this borrowing?`}
        message={getConsequence(sharingState, firstName)}
        confirmLabel={verb}
        isDestructive
        onConfirm={deleteBorrowing}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

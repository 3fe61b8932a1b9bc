import type { ReactElement } from 'react';

import { useFirstName } from '../../hooks/useFirstName';
import type { Borrowing, SyncState } from '../../types/api';
import DeleteRecordButton from '../records/DeleteRecordButton';

interface DeleteBorrowingButtonProps {
  borrowing: Borrowing;
  onConfirmed: () => void;
}

function getConsequence(syncState: SyncState, name: string): string {
  switch (syncState) {
    case 'proposed':
      return `It leaves ${name}’s Inbox and your list. This can’t be undone.`;
    case 'confirmed':
      return `Only your copy goes. ${name} keeps theirs, marked unlinked, and gets a notification.`;
    default:
      return 'It’s only on your list, so nobody is notified. This can’t be undone.';
  }
}

export default function DeleteBorrowingButton({
  borrowing: { id, friendId, syncState },
  onConfirmed,
}: DeleteBorrowingButtonProps): ReactElement {
  const firstName = useFirstName(friendId);

  return (
    <DeleteRecordButton
      entity="borrowing"
      id={id}
      noun="borrowing"
      verb={syncState === 'proposed' ? 'Withdraw' : 'Delete'}
      message={getConsequence(syncState, firstName)}
      onConfirmed={onConfirmed}
    />
  );
}

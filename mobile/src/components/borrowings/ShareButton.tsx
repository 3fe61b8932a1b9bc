import type { ReactElement } from 'react';

import { formatBorrowingTitle } from '../../domain/borrowings';
import { formatLeadingName, getFirstName } from '../../domain/names';
import { usePlatform } from '../../hooks/usePlatform';
import { updateRecord } from '../../store/records/recordThunks';
import type { Borrowing, Friend } from '../../types/api';
import Button from '../common/Button';
import { useSaveEdit } from '../records/useSaveEdit';

interface ShareButtonProps {
  borrowing: Borrowing;
  friend: Friend;
}

export default function ShareButton({
  borrowing,
  friend,
}: ShareButtonProps): ReactElement {
  const saveEdit = useSaveEdit('shareBorrowing');
  const { locale } = usePlatform();

  function shareBorrowing(): Promise<void> {
    return saveEdit(
      updateRecord('borrowing', borrowing.id, {
        sharedWithUserId: friend.linkedUserId,
      }),
      {
        successMessage: `${formatLeadingName(getFirstName(friend.name))} will be asked to confirm`,
        failureMessage: 'Couldn’t share that. Try again.',
      },
    );
  }

  return (
    <Button
      label="Share"
      accessibilityLabel={`Share ${formatBorrowingTitle(borrowing, locale.getNumberSeparators())}`}
      variant="secondary"
      size="small"
      onPress={shareBorrowing}
    />
  );
}

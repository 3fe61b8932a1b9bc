import type { ReactElement } from 'react';

import { formatBorrowingTitle } from '../../domain/borrowings';
import { formatLeadingName, getFirstName } from '../../domain/names';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import type { Borrowing, Friend } from '../../types/api';
import Button from '../common/Button';
import { showErrorToast, showToast } from '../common/showToast';

interface ShareButtonProps {
  borrowing: Borrowing;
  friend: Friend;
}

export default function ShareButton({
  borrowing,
  friend,
}: ShareButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter, locale } = usePlatform();

  async function shareBorrowing(): Promise<void> {
    try {
      await dispatch(
        updateRecord('borrowing', borrowing.id, {
          sharedWithUserId: friend.linkedUserId,
        }),
      );
      showToast(
        `${formatLeadingName(getFirstName(friend.name))} will be asked to confirm`,
      );
    } catch (error) {
      crashReporter.reportError(error, 'shareBorrowing');
      showErrorToast('Couldn’t share that. Try again.');
    }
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

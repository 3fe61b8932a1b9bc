import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  canShare,
  getSharingState,
  isShared,
} from '../../domain/borrowingSharing';
import { formatLeadingName } from '../../domain/names';
import { useFirstName } from '../../hooks/useFirstName';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import { spacing } from '../../theme/metrics';
import type { Borrowing } from '../../types/api';
import Hint from '../common/Hint';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import { showToast } from '../common/showToast';
import type { Action } from '../common/types';
import SaveFooter from '../records/SaveFooter';
import { useUndoAction } from '../records/useUndoAction';
import BorrowingDetailRows from './BorrowingDetailRows';
import BorrowingNoteField from './BorrowingNoteField';
import BorrowingSubjectFields from './BorrowingSubjectFields';
import DeleteBorrowingButton from './DeleteBorrowingButton';
import SharingBanner from './SharingBanner';
import { useBorrowingForm } from './useBorrowingForm';

const TITLE_BY_STATUS = {
  open: 'Edit borrowing',
  returned: 'Settled borrowing',
};

const STATUS_CHANGES = {
  open: {
    label: 'Mark returned',
    nextStatus: 'returned',
    message: 'Marked returned',
  },
  returned: { label: 'Reopen', nextStatus: 'open', message: 'Reopened' },
} as const;

interface BorrowingFormProps {
  /** Without it, the form adds a borrowing. */
  borrowing?: Borrowing;
  initialFriendId?: string;
  /** A sync has deleted `borrowing`. The inputs stay, so that typed text can be copied. */
  isDeleted?: boolean;
}

export default function BorrowingForm({
  borrowing,
  initialFriendId,
  isDeleted = false,
}: BorrowingFormProps): ReactElement {
  const { form, discardDialog, submitForm, submitAction, closeScreen } =
    useBorrowingForm(borrowing, initialFriendId);
  const { control, formState } = form;
  const friendId = useWatch({ control, name: 'friendId' });
  const friend = useAppSelector(state => selectFriendById(state, friendId));
  const firstName = useFirstName(friendId);
  const createUndoAction = useUndoAction();

  function shareBorrowing(): Promise<void> {
    return submitAction({ sharedWithUserId: friend?.linkedUserId }, () =>
      showToast(`${formatLeadingName(firstName)} will be asked to confirm`),
    );
  }

  function createStatusAction({ id, status }: Borrowing): Action {
    const { label, nextStatus, message } = STATUS_CHANGES[status];
    const undoAction = createUndoAction(
      updateRecord('borrowing', id, { status }),
    );
    return {
      label,
      onPress: () =>
        submitAction({ status: nextStatus }, () =>
          showToast(message, [undoAction]),
        ),
    };
  }

  const storedBorrowing = isDeleted ? undefined : borrowing;
  const isSharedOnSave = borrowing
    ? isShared(borrowing)
    : Boolean(friend?.linkedUserId);

  const header = (
    <NavigationHeader
      variant="close"
      title={borrowing ? TITLE_BY_STATUS[borrowing.status] : 'New borrowing'}
      actions={
        storedBorrowing && (
          <DeleteBorrowingButton
            borrowing={storedBorrowing}
            onConfirmed={closeScreen}
          />
        )
      }
    />
  );

  const footer = (
    <SaveFooter
      noun="borrowing"
      isDeleted={isDeleted}
      error={formState.errors.root?.message}
      secondaryAction={borrowing && createStatusAction(borrowing)}
      onSave={submitForm}
    />
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      {storedBorrowing && (
        <SharingBanner
          sharingState={
            friendId === storedBorrowing.friendId
              ? getSharingState(storedBorrowing)
              : 'local'
          }
          firstName={firstName}
          onShare={
            friend && canShare(storedBorrowing, friend)
              ? shareBorrowing
              : undefined
          }
        />
      )}
      <BorrowingSubjectFields control={control} autoFocus={!borrowing} />
      <View style={styles.details}>
        <BorrowingDetailRows
          control={control}
          isFriendLocked={borrowing !== undefined && isShared(borrowing)}
        />
        {!borrowing && isSharedOnSave && (
          <View style={styles.hint}>
            <Hint
              icon={Link2}
              iconColor="success"
              text={`You’re linked, so ${firstName} will be asked to confirm.`}
            />
          </View>
        )}
      </View>
      <BorrowingNoteField
        control={control}
        recipientName={isSharedOnSave ? firstName : null}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  details: { marginBottom: spacing.xs },
  hint: { marginTop: 6 },
});

import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  canShare,
  getSharingState,
  isShared,
} from '../../domain/borrowingSharing';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Borrowing } from '../../types/api';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import Hint from '../common/Hint';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import { showToast } from '../common/showToast';
import DeleteBorrowingButton from './DeleteBorrowingButton';
import DetailRows from './DetailRows';
import NoteField from './NoteField';
import SharingBanner from './SharingBanner';
import StatusButton from './StatusButton';
import SubjectFields from './SubjectFields';
import { useBorrowingForm } from './useBorrowingForm';
import { useBorrowingSubmit } from './useBorrowingSubmit';
import { useFirstName } from './useFirstName';

const TITLE_BY_STATUS = { open: 'Borrowing', returned: 'Settled borrowing' };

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
  const navigation = useNavigation();
  const form = useBorrowingForm(borrowing, initialFriendId);
  const { control, formState } = form;
  const friendId = useWatch({ control, name: 'friendId' });
  const friend = useAppSelector(state => selectFriendById(state, friendId));
  const firstName = useFirstName(friendId);
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);
  const submitBorrowing = useBorrowingSubmit(form, borrowing, closeScreen);

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  async function shareBorrowing(): Promise<void> {
    if (await submitBorrowing({ sharedWithUserId: friend?.linkedUserId })) {
      showToast(`${firstName} will be asked to confirm`);
    }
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

  const footer = isDeleted ? (
    <Banner
      icon={Trash2}
      tone="danger"
      title="This borrowing was deleted"
      message="That happened on another device, so it can’t be saved."
    />
  ) : (
    <>
      <FieldError message={formState.errors.root?.message} isCentered />
      <View style={styles.buttons}>
        {borrowing && (
          <StatusButton
            borrowing={borrowing}
            style={styles.button}
            onChange={status => submitBorrowing({ status })}
          />
        )}
        <Button
          label="Save"
          style={styles.button}
          onPress={() => submitBorrowing()}
        />
      </View>
    </>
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
      <SubjectFields control={control} autoFocus={!borrowing} />
      <View style={styles.details}>
        <DetailRows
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
      <NoteField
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

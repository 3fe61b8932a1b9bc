import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import SaveFooter from '../records/SaveFooter';
import DeleteFriendButton from './DeleteFriendButton';
import FriendIdentityFields from './FriendIdentityFields';
import FriendReminderFields from './FriendReminderFields';
import { useFriendForm } from './useFriendForm';

interface FriendFormProps {
  /** Undefined for a new friend. */
  friend: Friend | undefined;
  /** Prefills the name of a new friend. */
  initialName: string | undefined;
  /** True when a sync deleted `friend` while the form was open. */
  isDeleted: boolean;
}

export default function FriendForm({
  friend,
  initialName,
  isDeleted,
}: FriendFormProps): ReactElement {
  const {
    form,
    friendId,
    phoneContext,
    discardDialog,
    submitForm,
    disableGuard,
  } = useFriendForm(friend, isDeleted, initialName);

  return (
    <Screen
      header={
        <NavigationHeader
          variant="close"
          title={friend ? 'Edit friend' : 'New friend'}
          actions={
            friend &&
            !isDeleted && (
              <DeleteFriendButton
                friend={friend}
                onBeforeDelete={disableGuard}
              />
            )
          }
        />
      }
      footer={
        <SaveFooter
          noun="friend"
          isDeleted={isDeleted}
          error={form.formState.errors.root?.message}
          onSave={submitForm}
        />
      }
      contentStyle={styles.content}
    >
      <FormProvider {...form}>
        <FriendIdentityFields
          friendId={friendId}
          friend={friend}
          phoneContext={phoneContext}
        />
        <FriendReminderFields otherFriends={phoneContext.otherFriends} />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

import { zodResolver } from '@hookform/resolvers/zod';
import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getDefaultCountry } from '../../domain/phone';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  createFriend,
  type FriendDetails,
} from '../../store/friends/friendThunks';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { selectFriends } from '../../store/records/recordSelectors';
import { createRecordId, updateRecord } from '../../store/records/recordThunks';
import { selectUser } from '../../store/session/sessionSelectors';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import SaveFooter from '../records/SaveFooter';
import DeleteFriendButton from './DeleteFriendButton';
import FriendIdentityFields from './FriendIdentityFields';
import FriendReminderFields from './FriendReminderFields';
import {
  createFriendSchema,
  getChangedDetails,
  getInitialValues,
} from './friendSchema';

interface FriendFormProps {
  /** Undefined for a new friend. */
  friend: Friend | undefined;
  /** True when a sync deleted `friend` while the form was open. */
  isDeleted: boolean;
}

export default function FriendForm({
  friend,
  isDeleted,
}: FriendFormProps): ReactElement {
  const navigation = useNavigation();
  const isOpenedFromTab = useNavigationState(
    ({ routes, index }) => routes[index - 1]?.name === 'Tabs',
  );
  const dispatch = useAppDispatch();
  const { crashReporter, haptics, locale } = usePlatform();
  const ownPhone = useAppSelector(selectUser)?.phone;
  const friends = useAppSelector(selectFriends);
  const [initialFriend] = useState(friend);
  const [friendId] = useState(() => friend?.id ?? createRecordId());

  const otherFriends = friends.filter(({ id }) => id !== friendId);
  const phoneContext = {
    otherFriends,
    ownPhone,
    initialPhone: initialFriend?.phone ?? null,
  };
  const defaultCountry = getDefaultCountry(ownPhone, locale.getCountryCode());
  const form = useForm({
    resolver: zodResolver(createFriendSchema(phoneContext)),
    defaultValues: getInitialValues(initialFriend, defaultCountry),
  });
  const { isDirty, errors } = form.formState;
  const { discardDialog, disableGuard } = useDiscardGuard(
    isDirty && !isDeleted,
  );

  async function handleSave(details: FriendDetails): Promise<void> {
    try {
      await dispatch(
        initialFriend
          ? updateRecord(
              'friend',
              friendId,
              getChangedDetails(details, initialFriend),
            )
          : createFriend(friendId, details),
      );
    } catch (error) {
      crashReporter.reportError(error, 'saveFriend');
      form.setError('root', { message: 'Couldn’t save. Try again.' });
      return;
    }
    haptics.trigger('success');
    disableGuard();
    // A new friend's page comes next, unless another form is waiting for that friend.
    if (!initialFriend && isOpenedFromTab) {
      navigation.dispatch(StackActions.replace('Friend', { friendId }));
    } else {
      navigation.goBack();
    }
  }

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
          error={errors.root?.message}
          onSave={form.handleSubmit(handleSave)}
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
        <FriendReminderFields otherFriends={otherFriends} />
      </FormProvider>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

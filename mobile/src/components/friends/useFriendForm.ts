import { zodResolver } from '@hookform/resolvers/zod';
import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { useState } from 'react';

import { getDefaultCountry } from '../../domain/phone';
import { usePlatform } from '../../hooks/usePlatform';
import {
  createFriend,
  type FriendDetails,
} from '../../store/friends/friendThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFriends } from '../../store/records/recordSelectors';
import { createRecordId, updateRecord } from '../../store/records/recordThunks';
import { selectUser } from '../../store/session/sessionSelectors';
import type { Friend } from '../../types/api';
import { useRecordForm, type RecordForm } from '../records/useRecordForm';
import {
  createFriendSchema,
  getChangedDetails,
  getInitialValues,
  type FriendFormValues,
  type PhoneContext,
} from './friendSchema';

interface FriendForm extends RecordForm<FriendFormValues, FriendDetails> {
  /** A new friend has an id before the save, because the id decides the avatar's gradient. */
  friendId: string;
  phoneContext: PhoneContext;
}

export function useFriendForm(
  friend: Friend | undefined,
  isDeleted: boolean,
  initialName?: string,
): FriendForm {
  const navigation = useNavigation();
  const isOpenedFromTab = useNavigationState(
    ({ routes, index }) => routes[index - 1]?.name === 'Tabs',
  );
  const dispatch = useAppDispatch();
  const { locale } = usePlatform();
  const ownPhone = useAppSelector(selectUser)?.phone;
  const friends = useAppSelector(selectFriends);
  const [initialFriend] = useState(friend);
  const [friendId] = useState(() => friend?.id ?? createRecordId());
  const [initialValues] = useState(() => ({
    ...getInitialValues(
      friend,
      getDefaultCountry(ownPhone, locale.getCountryCode()),
    ),
    ...(initialName && { name: initialName }),
  }));

  const phoneContext = {
    otherFriends: friends.filter(({ id }) => id !== friendId),
    ownPhone,
    initialPhone: initialFriend?.phone ?? null,
  };

  function saveValues(details: FriendDetails): Promise<void> {
    return dispatch(
      initialFriend
        ? updateRecord(
            'friend',
            friendId,
            getChangedDetails(details, initialFriend),
          )
        : createFriend(friendId, details),
    );
  }

  function navigateAfterSave(): void {
    // A new friend's page comes next, unless another form is waiting for that friend.
    if (!initialFriend && isOpenedFromTab) {
      navigation.dispatch(StackActions.replace('Friend', { friendId }));
    } else {
      navigation.goBack();
    }
  }

  const recordForm = useRecordForm({
    resolver: zodResolver(createFriendSchema(phoneContext)),
    values: initialValues,
    saveValues,
    isDeleted,
    navigateAfterSave,
  });

  return { ...recordForm, friendId, phoneContext };
}

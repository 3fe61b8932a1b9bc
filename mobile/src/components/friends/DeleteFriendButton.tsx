import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { Friend } from '../../types/api';
import IconButton from '../common/IconButton';
import { useFriendDeletion } from './useFriendDeletion';

interface DeleteFriendButtonProps {
  friend: Friend;
  onBeforeDelete: () => void;
}

export default function DeleteFriendButton({
  friend,
  onBeforeDelete,
}: DeleteFriendButtonProps): ReactElement {
  const navigation = useNavigation();
  const { openDeleteDialog, deleteDialog } = useFriendDeletion(friend, {
    onBeforeDelete,
    onArchived: navigation.goBack,
  });

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete friend"
        onPress={openDeleteDialog}
      />
      {deleteDialog}
    </>
  );
}

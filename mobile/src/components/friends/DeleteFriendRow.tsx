import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { Friend } from '../../types/api';
import GroupRow from '../common/GroupRow';
import RowGroup from '../common/RowGroup';
import { useFriendDeletion } from './useFriendDeletion';

interface DeleteFriendRowProps {
  friend: Friend;
  onBeforeDelete: () => void;
}

export default function DeleteFriendRow({
  friend,
  onBeforeDelete,
}: DeleteFriendRowProps): ReactElement {
  const navigation = useNavigation();
  const { openDeleteDialog, deleteDialog } = useFriendDeletion(friend, {
    onBeforeDelete,
    onArchived: navigation.goBack,
  });

  return (
    <>
      <RowGroup>
        <GroupRow
          icon={Trash}
          label="Delete friend"
          isDestructive
          onPress={openDeleteDialog}
        />
      </RowGroup>
      {deleteDialog}
    </>
  );
}

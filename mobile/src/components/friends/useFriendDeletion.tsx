import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getFirstName } from '../../domain/names';
import { usePlatform } from '../../hooks/usePlatform';
import {
  loadDeletionSummary,
  type DeletionSummary,
} from '../../store/friends/friendThunks';
import { useAppDispatch } from '../../store/hooks';
import { deleteRecord } from '../../store/records/recordThunks';
import type { Friend } from '../../types/api';
import ConfirmDialog from '../common/ConfirmDialog';
import { showErrorToast, showToast } from '../common/showToast';
import { formatDeletionMessage } from './formatDeletionMessage';
import { useFriendStatus } from './useFriendStatus';

interface FriendDeletionOptions {
  onBeforeDelete?: () => void;
  onArchived?: () => void;
}

interface FriendDeletion {
  openDeleteDialog: () => Promise<void>;
  deleteDialog: ReactElement | null;
}

export function useFriendDeletion(
  friend: Friend,
  { onBeforeDelete, onArchived }: FriendDeletionOptions = {},
): FriendDeletion {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const { archiveFriend } = useFriendStatus(friend);
  const [summary, setSummary] = useState<DeletionSummary | null>(null);

  const firstName = getFirstName(friend.name);

  function handleError(error: unknown): void {
    crashReporter.reportError(error, 'deleteFriend');
    showErrorToast(`${firstName} wasn’t deleted. Try again.`);
  }

  function openDeleteDialog(): Promise<void> {
    Keyboard.dismiss();
    return dispatch(loadDeletionSummary(friend)).then(setSummary, handleError);
  }

  function handleDelete(): Promise<void> {
    setSummary(null);
    onBeforeDelete?.();
    // Leave first, or the open screens would show FriendNotFound during the transition.
    navigation.dispatch(StackActions.popToTop());
    return dispatch(deleteRecord('friend', friend.id)).then(
      () => showToast(`${firstName} was deleted`),
      handleError,
    );
  }

  async function handleArchive(): Promise<void> {
    await archiveFriend();
    setSummary(null);
    onArchived?.();
  }

  return {
    openDeleteDialog,
    deleteDialog: summary && (
      <ConfirmDialog
        isVisible
        isDestructive
        title={`Delete ${friend.name}?`}
        message={formatDeletionMessage(friend, summary)}
        confirmLabel="Delete"
        alternative={
          friend.archivedAt === null
            ? { label: 'Archive instead', onPress: handleArchive }
            : undefined
        }
        onConfirm={handleDelete}
        onCancel={() => setSummary(null)}
      />
    ),
  };
}

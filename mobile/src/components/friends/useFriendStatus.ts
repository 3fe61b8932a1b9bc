import { getFirstName } from '../../domain/names';
import { setFriendArchived } from '../../store/friends/friendThunks';
import { useAppDispatch, usePlatform } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import type { AppThunk } from '../../store/store';
import type { Friend } from '../../types/api';
import { showErrorToast, showToast } from '../common/showToast';
import type { Action } from '../common/types';

interface FriendStatusActions {
  archiveFriend: () => Promise<void>;
  unarchiveFriend: () => Promise<void>;
  endSnooze: () => Promise<void>;
}

/** Each action reports its result in a toast, and never rejects. */
export function useFriendStatus(friend: Friend): FriendStatusActions {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();

  const firstName = getFirstName(friend.name);

  async function saveStatus(
    edit: AppThunk,
    message: string,
    actions?: Action[],
  ): Promise<void> {
    try {
      await dispatch(edit);
      showToast(message, actions);
    } catch (error) {
      crashReporter.reportError(error, 'saveFriendStatus');
      showErrorToast('Couldn’t save. Try again.');
    }
  }

  const unarchiveFriend = () =>
    saveStatus(
      setFriendArchived(friend.id, false),
      `${firstName} is back on your list`,
    );

  return {
    unarchiveFriend,
    archiveFriend: () =>
      saveStatus(
        setFriendArchived(friend.id, true),
        `${firstName} is archived`,
        [{ label: 'Undo', onPress: unarchiveFriend }],
      ),
    endSnooze: () =>
      saveStatus(
        updateRecord('friend', friend.id, { dueDateOverride: null }),
        'Snooze ended',
      ),
  };
}

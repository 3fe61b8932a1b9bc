import { getFirstName } from '../../domain/names';
import { setFriendArchived } from '../../store/friends/friendThunks';
import { updateRecord } from '../../store/records/recordThunks';
import type { Friend } from '../../types/api';
import { useSaveEdit } from '../records/useSaveEdit';

interface FriendStatusActions {
  archiveFriend: () => Promise<void>;
  unarchiveFriend: () => Promise<void>;
  endSnooze: () => Promise<void>;
}

/** Each action reports its result in a toast, and never rejects. */
export function useFriendStatus(friend: Friend): FriendStatusActions {
  const saveEdit = useSaveEdit('saveFriendStatus');

  const firstName = getFirstName(friend.name);

  function unarchiveFriend(): Promise<void> {
    return saveEdit(setFriendArchived(friend.id, false), {
      successMessage: `${firstName} is back on your list`,
    });
  }

  function archiveFriend(): Promise<void> {
    return saveEdit(setFriendArchived(friend.id, true), {
      successMessage: `${firstName} is archived`,
      successActions: [{ label: 'Undo', onPress: unarchiveFriend }],
    });
  }

  function endSnooze(): Promise<void> {
    return saveEdit(
      updateRecord('friend', friend.id, { dueDateOverride: null }),
      { successMessage: 'Snooze ended' },
    );
  }

  return { archiveFriend, unarchiveFriend, endSnooze };
}

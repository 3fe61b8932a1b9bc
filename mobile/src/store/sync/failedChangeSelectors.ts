import { getRestoredId } from '../../domain/restoredId';
import type { FailedChange } from '../../types/records';
import { selectFriendById } from '../friends/friendSelectors';
import type { RootState } from '../store';

/** False when the change would fail again whatever the member does. */
export function selectCanReapply(
  state: RootState,
  { change, storedRecord, error }: FailedChange,
): boolean {
  if (error?.code === 'field_not_writable') {
    return false;
  }
  if (storedRecord || !('friendId' in change.record)) {
    return true;
  }
  const { friendId } = change.record;
  return [friendId, getRestoredId(friendId)].some(id =>
    selectFriendById(state, id),
  );
}

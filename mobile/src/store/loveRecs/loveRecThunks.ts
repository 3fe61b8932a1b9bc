import type { LoveRec } from '../../types/api';
import { selectFriendById } from '../friends/friendSelectors';
import { createRecord, updateRecord } from '../records/recordThunks';
import type { AppThunk } from '../store';

export interface LoveRecValues extends Pick<
  LoveRec,
  'friendId' | 'type' | 'direction' | 'title' | 'category' | 'note' | 'status'
> {
  /** Has no effect unless the friend is linked. */
  isShared: boolean;
}

/** Without `id`, it creates a record. */
export function saveLoveRec(
  { isShared, ...values }: LoveRecValues,
  id: string | undefined,
): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const friend = selectFriendById(getState(), values.friendId);
    const fields = {
      ...values,
      about: values.direction === 'given' ? 'me' : 'friend',
      sharedWithUserId: isShared ? (friend?.linkedUserId ?? null) : null,
    } as const;

    if (id) {
      await dispatch(updateRecord('loveRec', id, fields));
    } else {
      const createdAt = platform.clock.getNow().toISOString();
      await dispatch(createRecord('loveRec', { ...fields, createdAt }));
    }
  };
}

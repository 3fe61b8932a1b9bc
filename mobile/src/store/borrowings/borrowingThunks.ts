import type { Borrowing } from '../../types/api';
import type { RecordFields } from '../../types/records';
import { selectFriendById } from '../friends/friendSelectors';
import { updatePreferences } from '../preferences/preferenceThunks';
import { createRecord } from '../records/recordThunks';
import type { AppThunk } from '../store';
import { runOnlineAction } from '../sync/syncThunks';

export type BorrowingFields = Omit<
  RecordFields<'borrowing'>,
  'status' | 'sharedWithUserId'
>;

/** Shares the new borrowing if its friend is linked. */
export function addBorrowing(fields: BorrowingFields): AppThunk {
  return async (dispatch, getState) => {
    const friend = selectFriendById(getState(), fields.friendId);
    if (fields.currency) {
      await dispatch(updatePreferences({ lastUsedCurrency: fields.currency }));
    }
    await dispatch(
      createRecord('borrowing', {
        ...fields,
        status: 'open',
        sharedWithUserId: friend?.linkedUserId ?? null,
      }),
    );
  };
}

/** Rejects with `version_conflict` unless `proposal` is the latest version. */
export function confirmProposal({ id, updatedAt }: Borrowing): AppThunk {
  return runOnlineAction(api => api.confirmBorrowing(id, { updatedAt }));
}

export function declineProposal({ id }: Borrowing): AppThunk {
  return runOnlineAction(api => api.declineBorrowing(id));
}

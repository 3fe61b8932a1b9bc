import { deleteFailedChange } from '../../database/failedChanges';
import { createReapplyingEdit } from '../../sync/reapply';
import type { FailedChange } from '../../types/records';
import { saveComputedEdits } from '../records/recordThunks';
import type { AppThunk } from '../store';
import { failedChangeRemoved } from './syncSlice';

/** Saves the change again as a new edit. Rejects with RecordNotFoundError if its friend no longer exists. */
export function reapplyFailedChange(failedChange: FailedChange): AppThunk {
  return async dispatch => {
    await dispatch(
      saveComputedEdits(async connection =>
        (await deleteFailedChange(connection, failedChange.id))
          ? [await createReapplyingEdit(connection, failedChange)]
          : [],
      ),
    );
    dispatch(failedChangeRemoved(failedChange.id));
  };
}

export function discardFailedChange({ id }: FailedChange): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction(connection =>
      deleteFailedChange(connection, id),
    );
    dispatch(failedChangeRemoved(id));
  };
}

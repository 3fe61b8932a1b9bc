import countBy from 'es-toolkit/compat/countBy';

import { readDeletionCascade } from '../../sync/friendDeletion';
import type { Friend } from '../../types/api';
import type { WritableEntity } from '../../types/records';
import { selectToday } from '../device/deviceSelectors';
import { createRecord, updateRecord } from '../records/recordThunks';
import { requireUser } from '../session/sessionSelectors';
import type { AppThunk } from '../store';

export type FriendDetails = Pick<
  Friend,
  'name' | 'phone' | 'intervalDays' | 'isReachOutEnabled' | 'showZodiac'
>;

export interface DeletionSummary {
  deletedCountByEntity: Partial<Record<WritableEntity, number>>;
  /** The number of shared copies, which outlive the friend. */
  unlinkedCount: number;
}

export function createFriend(
  friendId: string,
  details: FriendDetails,
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      createRecord(
        'friend',
        {
          ...details,
          createdDate: selectToday(getState()),
          dueDateOverride: null,
          archivedAt: null,
          linkedBirthdayLeadDays: null,
        },
        friendId,
      ),
    );
  };
}

export function setFriendArchived(
  friendId: string,
  isArchived: boolean,
): AppThunk {
  return (dispatch, _getState, { platform }) =>
    dispatch(
      updateRecord('friend', friendId, {
        archivedAt: isArchived ? platform.clock.getNow().toISOString() : null,
      }),
    );
}

export function loadDeletionSummary(
  friendId: string,
): AppThunk<DeletionSummary> {
  return async (_dispatch, getState, { database }) => {
    const userId = requireUser(getState()).id;
    const cascade = await database.runQuery(connection =>
      readDeletionCascade(connection, userId, friendId),
    );
    return {
      deletedCountByEntity: countBy(
        cascade.deletedChildren,
        child => child.entity,
      ),
      unlinkedCount: cascade.unlinkedChildren.length,
    };
  };
}

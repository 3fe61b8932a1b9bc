import countBy from 'es-toolkit/compat/countBy';

import { DEFAULT_FRIEND_FIELDS } from '../../domain/friendDefaults';
import { readDeletionCascade } from '../../sync/friendDeletion';
import type { Friend } from '../../types/api';
import { isLiveChange, type Entity } from '../../types/records';
import { selectToday } from '../device/deviceSelectors';
import { createRecord, updateRecord } from '../records/recordThunks';
import { requireUser } from '../session/sessionSelectors';
import type { AppThunk } from '../store';

export type FriendDetails = Pick<
  Friend,
  'name' | 'phone' | 'intervalDays' | 'isReachOutEnabled' | 'showZodiac'
>;

export interface DeletionSummary {
  deletedCountByEntity: Partial<Record<Entity, number>>;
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
          ...DEFAULT_FRIEND_FIELDS,
          ...details,
          createdDate: selectToday(getState()),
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

/** Previews the deletion of `friend`, and changes nothing. */
export function loadDeletionSummary(friend: Friend): AppThunk<DeletionSummary> {
  return async (_dispatch, getState, { database, platform }) => {
    const userId = requireUser(getState()).id;
    const deletedAt = platform.clock.getNow().toISOString();
    const { changes } = await database.runQuery(connection =>
      readDeletionCascade(connection, userId, friend, deletedAt),
    );
    return {
      deletedCountByEntity: countBy(
        changes.filter(change => !isLiveChange(change)),
        change => change.entity,
      ),
      unlinkedCount: changes.filter(isLiveChange).length,
    };
  };
}

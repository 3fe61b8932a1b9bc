import { getErrorCode } from '../../api/ApiError';
import type { Block, Friend, LinkRequest } from '../../types/api';
import { selectToday } from '../device/deviceSelectors';
import { cacheNonMember } from '../discovery/discoveryThunks';
import type { AppThunk } from '../store';
import { runOnlineAction } from '../sync/syncThunks';

/** The result has status `accepted` when the friend had already sent a request. */
export function sendLinkRequest(
  { id, phone }: Friend,
  shouldUnblock = false,
): AppThunk<LinkRequest> {
  return async dispatch => {
    try {
      return await dispatch(
        runOnlineAction(api =>
          api.createLinkRequest({ friendId: id, shouldUnblock }),
        ),
      );
    } catch (error) {
      // The member left or disabled discovery after the last daily check.
      if (getErrorCode(error) === 'not_found' && phone !== null) {
        await dispatch(cacheNonMember(phone));
      }
      throw error;
    }
  };
}

export function cancelLinkRequest(requestId: string): AppThunk {
  return runOnlineAction(api => api.cancelLinkRequest(requestId));
}

/** Without `friendId` the server creates a friend record for the sender. */
export function acceptLinkRequest(
  requestId: string,
  friendId?: string,
): AppThunk {
  return (dispatch, getState) => {
    const localDate = selectToday(getState());
    return dispatch(
      runOnlineAction(api =>
        api.acceptLinkRequest(requestId, { friendId, localDate }),
      ),
    );
  };
}

export function declineLinkRequest(requestId: string): AppThunk {
  return runOnlineAction(api => api.declineLinkRequest(requestId));
}

export function unlinkFriend(friendId: string): AppThunk {
  return runOnlineAction(api => api.unlinkFriend(friendId));
}

export function blockMember(userId: string): AppThunk {
  return runOnlineAction(api => api.blockMember({ userId }));
}

export function unblockMember(userId: string): AppThunk {
  return (_dispatch, _getState, { api }) => api.unblockMember(userId);
}

export function fetchBlocks(): AppThunk<Block[]> {
  return async (_dispatch, _getState, { api }) =>
    (await api.listBlocks()).blocks;
}

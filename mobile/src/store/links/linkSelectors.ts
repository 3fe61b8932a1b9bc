import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'es-toolkit/compat/isEqual';

import { isPendingRequest } from '../../domain/receivedEvents';
import type { Friend, LinkRequest } from '../../types/api';
import { selectNowMs } from '../device/deviceSelectors';
import { selectIsMemberByPhone } from '../discovery/discoverySelectors';
import { selectFriendsByName } from '../friends/friendSelectors';
import { selectLinkRequests } from '../records/recordSelectors';
import { selectUserId } from '../session/sessionSelectors';
import type { RootState } from '../store';

/** Sent and received requests that have been neither answered nor left to expire. */
export const selectPendingLinkRequests = createSelector(
  [selectLinkRequests, selectNowMs],
  (linkRequests, nowMs) =>
    linkRequests.filter(request => isPendingRequest(request, new Date(nowMs))),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectIncomingLinkRequests = createSelector(
  [selectPendingLinkRequests, selectUserId],
  (linkRequests, userId) =>
    linkRequests.filter(({ toUserId }) => toUserId === userId),
);

export const selectSentLinkRequest = (
  state: RootState,
  friendId: string,
): LinkRequest | undefined =>
  selectPendingLinkRequests(state).find(
    request => request.fromFriendId === friendId,
  );

export const selectUnlinkedFriends = createSelector(
  [selectFriendsByName],
  friends => friends.filter(friend => friend.linkedUserId === null),
);

export const selectUnlinkedFriendByPhone = (
  state: RootState,
  phone: string,
): Friend | undefined =>
  selectUnlinkedFriends(state).find(friend => friend.phone === phone);

/** Unlinked friends who are members. A pending request proves membership even where discovery does not. */
export const selectOnAppFriendIds = createSelector(
  [
    selectUnlinkedFriends,
    selectIsMemberByPhone,
    selectPendingLinkRequests,
    selectIncomingLinkRequests,
  ],
  (
    friends,
    isMemberByPhone,
    pendingRequests,
    incomingRequests,
  ): ReadonlySet<string> => {
    const requestedIds = new Set(
      pendingRequests.map(request => request.fromFriendId),
    );
    const requesterPhones = new Set(
      incomingRequests.map(request => request.fromPhone),
    );
    return new Set(
      friends
        .filter(
          ({ id, phone }) =>
            requestedIds.has(id) ||
            (phone !== null &&
              (isMemberByPhone[phone] || requesterPhones.has(phone))),
        )
        .map(friend => friend.id),
    );
  },
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectIsOnApp = (state: RootState, friendId: string): boolean =>
  selectOnAppFriendIds(state).has(friendId);

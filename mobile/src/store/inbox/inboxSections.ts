import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../domain/collections';
import type { ReceivedEvent } from '../../domain/receivedEvents';
import { selectGesturesLatestFirst } from '../gestures/gestureSelectors';
import {
  selectFriends,
  selectInboxNotifications,
} from '../records/recordSelectors';
import {
  selectIncomingLinkRequests,
  selectIncomingProposals,
} from './inboxSelectors';

/** Link requests, then borrowing proposals, each latest first. */
export const selectWaitingEvents = createSelector(
  [selectIncomingLinkRequests, selectIncomingProposals],
  (linkRequests, proposals): ReceivedEvent[] => [
    ...[...linkRequests]
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
      .map(record => ({ entity: 'linkRequest' as const, record })),
    ...[...proposals]
      .sort((left, right) => compareStrings(right.date, left.date))
      .map(record => ({ entity: 'borrowing' as const, record })),
  ],
);

// The server deletes a friend's gestures and updates with the friend. Until that sync they are hidden.
const selectFriendIds = createSelector(
  [selectFriends],
  friends => new Set(friends.map(friend => friend.id)),
);

export const selectGestureEvents = createSelector(
  [selectGesturesLatestFirst, selectFriendIds],
  (gestures, friendIds) =>
    gestures
      .filter(({ friendId }) => friendIds.has(friendId))
      .map(record => ({ entity: 'gesture' as const, record })),
);

export const selectUpdateEvents = createSelector(
  [selectInboxNotifications, selectFriendIds],
  (notifications, friendIds): ReceivedEvent[] =>
    notifications
      .filter(({ friendId }) => friendIds.has(friendId))
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
      .map(record => ({ entity: 'inboxNotification', record })),
);

import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../domain/collections';
import type { ReceivedEvent } from '../../domain/receivedEvents';
import { selectIncomingProposals } from '../borrowings/borrowingSelectors';
import { selectGesturesLatestFirst } from '../gestures/gestureSelectors';
import { selectIncomingLinkRequests } from '../links/linkSelectors';
import { selectInboxReadUntilMs } from '../preferences/preferenceSelectors';
import {
  selectFriends,
  selectGestures,
  selectInboxNotifications,
} from '../records/recordSelectors';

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

/** The server times of the Inbox items that need no answer. */
export const selectInboxEventTimesMs = createSelector(
  [selectGestures, selectInboxNotifications],
  (gestures, notifications) => [
    ...gestures.map(({ sentAt }) => Date.parse(sentAt)),
    ...notifications.map(({ createdAt }) => Date.parse(createdAt)),
  ],
);

/** A request or a proposal counts until it is answered, and any other item until it is read. */
export const selectUnreadInboxCount = createSelector(
  [selectWaitingEvents, selectInboxEventTimesMs, selectInboxReadUntilMs],
  (waitingEvents, eventTimesMs, readUntilMs) =>
    waitingEvents.length +
    eventTimesMs.filter(timeMs => timeMs > readUntilMs).length,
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

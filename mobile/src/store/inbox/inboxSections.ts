import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../domain/collections';
import type { ReceivedEvent } from '../../domain/receivedEvents';
import { selectGesturesLatestFirst } from '../gestures/gestureSelectors';
import { selectInboxNotifications } from '../records/recordSelectors';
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

export const selectGestureEvents = createSelector(
  [selectGesturesLatestFirst],
  gestures => gestures.map(record => ({ entity: 'gesture' as const, record })),
);

export const selectUpdateEvents = createSelector(
  [selectInboxNotifications],
  (notifications): ReceivedEvent[] =>
    [...notifications]
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
      .map(record => ({ entity: 'inboxNotification', record })),
);
